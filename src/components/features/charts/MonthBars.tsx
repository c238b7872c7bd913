import { View } from 'react-native'
import { BarChart } from 'react-native-gifted-charts'
import { Pressable } from '@/components/primitives/Pressable'
import { Text } from '@/components/primitives/Text'
import { formatMonth } from '@/lib/dates'
import { useColors } from '@/tokens/theme'

export const BARS_HEIGHT = 76
const BAR_GAP = 6
/** A month with nothing to show keeps a sliver, so that the axis has no holes. */
const MIN_BAR_FRACTION = 0.03

export type Bar = { month: string; value: number; valueText: string }

type Props = {
  bars: Bar[]
  width: number
  selectedMonth: string | undefined
  onSelect: (month: string) => void
}

export function MonthBars({ bars, width, selectedMonth, onSelect }: Props) {
  const colors = useColors()
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value))
  const data = bars.map(({ month, value }) => ({
    value: Math.max(value / maxValue, MIN_BAR_FRACTION) * 100,
    frontColor: month === selectedMonth ? colors.accent : colors.border,
  }))
  return (
    <View style={{ width }}>
      <View
        aria-hidden
        pointerEvents="none"
        className="absolute top-0"
        style={{ left: BAR_GAP / 2, right: BAR_GAP / 2 }}
      >
        <BarChart
          data={data}
          width={width - BAR_GAP}
          height={BARS_HEIGHT}
          maxValue={100}
          barWidth={width / bars.length - BAR_GAP}
          spacing={BAR_GAP}
          initialSpacing={0}
          endSpacing={0}
          barBorderTopLeftRadius={2}
          barBorderTopRightRadius={2}
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideYAxisText
          hideRules
          disableScroll
          disablePress
          animationDuration={0}
        />
      </View>
      {/* A whole column is the target, because a short bar is too small to tap. */}
      <View className="flex-row">
        {bars.map(({ month, valueText }) => (
          <Pressable
            key={month}
            label={`${formatMonth(month)}, ${valueText}`}
            aria-selected={month === selectedMonth}
            onPress={() => onSelect(month)}
            className="flex-1 items-center"
          >
            <View style={{ height: BARS_HEIGHT + 4 }} />
            <Text variant="badge" color={month === selectedMonth ? 'text' : 'textSecondary'}>
              {formatMonth(month, 'initial')}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  )
}
