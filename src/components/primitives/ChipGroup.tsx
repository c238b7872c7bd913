import { ScrollView, View } from 'react-native'
import { Chip } from './Chip'
import type { ChoiceProps } from './option'

type Props<Value> = ChoiceProps<Value> & { label: string; layout?: 'scroll' | 'wrap' }

/** A single choice. The `scroll` layout runs to the screen's edges, for filters above a list. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
}: Props<Value>) {
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ))
  if (layout === 'wrap') {
    return (
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {chips}
      </View>
    )
  }
  return (
    <ScrollView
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
