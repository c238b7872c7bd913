import { View } from 'react-native'

const BAR_HEIGHTS = [14, 20, 18, 28, 34, 31, 43, 50]

type Props = { className?: string }

/** The shape of a bar chart, without data. */
export function PlaceholderBars({ className = '' }: Props) {
  return (
    <View aria-hidden className={`flex-row items-end gap-1.5 ${className}`}>
      {BAR_HEIGHTS.map((height) => (
        <View key={height} className="flex-1 rounded-t bg-surfaceMuted" style={{ height }} />
      ))}
    </View>
  )
}
