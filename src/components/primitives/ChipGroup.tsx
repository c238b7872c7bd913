import { useRef } from 'react'
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native'
import { Chip } from './Chip'
import type { ChoiceProps } from './option'

type Props<Value> = ChoiceProps<Value> & { label: string; layout?: 'scroll' | 'wrap' | 'grid' }

/** A single choice. `scroll` runs to the screen's edges, for filters. `grid` fills each row. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
}: Props<Value>) {
  const scrollView = useRef<ScrollView>(null)
  const { width } = useWindowDimensions()

  /** A screen can open with a choice already made, whose chip may be beyond the edge. */
  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.x + layout.width > width) {
      scrollView.current?.scrollTo({ x: layout.x - width / 3, animated: false })
    }
  }

  const chips = options.map((option) => (
    <View
      key={String(option.value)}
      className={layout === 'grid' ? 'min-w-28 grow' : ''}
      onLayout={option.value === value ? revealChip : undefined}
    >
      <Chip
        role="radio"
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    </View>
  ))
  if (layout !== 'scroll') {
    return (
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {chips}
      </View>
    )
  }
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {chips}
    </ScrollView>
  )
}
