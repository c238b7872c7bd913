import type { ReactNode } from 'react'
import { View, type AccessibilityActionEvent } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { playHaptic } from '@/lib/haptics'

/** A finger that first moves this far horizontally selects columns. Vertically, it scrolls. */
const PAN_THRESHOLD = 6
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

type Props = {
  label: string
  hint: string
  valueText: string
  width: number
  columnCount: number
  selectedIndex: number
  onSelect: (index: number) => void
  children: ReactNode
}

/** One touch target over equal columns, each of which would be too narrow for a target of its own. */
export function ColumnSlider({
  label,
  hint,
  valueText,
  width,
  columnCount,
  selectedIndex,
  onSelect,
  children,
}: Props) {
  function selectColumn(index: number): void {
    const clampedIndex = Math.min(columnCount - 1, Math.max(0, index))
    if (clampedIndex === selectedIndex) return
    playHaptic('selection')
    onSelect(clampedIndex)
  }

  function handleTouch({ x }: { x: number }): void {
    selectColumn(Math.floor((x / width) * columnCount))
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectColumn(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
      .failOffsetY([-PAN_THRESHOLD * 2, PAN_THRESHOLD * 2])
      .onUpdate(handleTouch),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(PAN_THRESHOLD * 2)
      .onStart(handleTouch),
  )

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityHint={hint}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
        style={{ width }}
      >
        {children}
      </View>
    </GestureDetector>
  )
}
