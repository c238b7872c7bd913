import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState, type ReactNode } from 'react'
import { View, type LayoutChangeEvent } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { registerFooter } from '@/lib/toast'

type Props = {
  /** Receives the height above the safe area's bottom inset. */
  onHeightChange?: (height: number) => void
  children: ReactNode
}

/** Stays at the bottom of a screen, above the keyboard and below toasts. */
export function ScreenFooter({ onHeightChange, children }: Props) {
  const insets = useSafeAreaInsets()
  const [height, setHeight] = useState(0)
  useFocusEffect(useCallback(() => registerFooter(height), [height]))

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const newHeight = nativeEvent.layout.height - insets.bottom
    setHeight(newHeight)
    onHeightChange?.(newHeight)
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="gap-2 border-t border-border bg-background px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
        onLayout={handleLayout}
      >
        {children}
      </View>
    </KeyboardStickyView>
  )
}
