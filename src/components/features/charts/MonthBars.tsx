import { useWindowDimensions, View } from 'react-native'
import { BarChart } from 'react-native-gifted-charts'
import { Text } from '@/components/primitives/Text'
import { formatMonth } from '@/lib/dates'
import { useColors } from '@/tokens/theme'
import { ColumnSlider } from './ColumnSlider'

const BARS_HEIGHT = 76
const BAR_GAP = 6
/** The screen's and the card's padding, and the card's border, on both sides. */
const HORIZONTAL_INSET = 66
/** The height of a bar whose value is 0, as a fraction of the highest, so that it stays visible. */
const MIN_BAR_FRACTION = 0.03

export type Bar = { month: string; value: number; valueText: string; note?: string }

type Props = {
  label: string
  hint: string
  bars: Bar[]
  selectedIndex: number
  onSelect: (index: number) => void
}

const describeBar = (bar: Bar | undefined): string =>
  bar ? [formatMonth(bar.month), bar.valueText, bar.note].filter(Boolean).join(', ') : ''

export function MonthBars({ bars, ...sliderProps }: Props) {
  const { selectedIndex } = sliderProps
  const colors = useColors()
  const width = useWindowDimensions().width - HORIZONTAL_INSET
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value))
  const data = bars.map(({ value }, index) => ({
    value: Math.max(value / maxValue, MIN_BAR_FRACTION) * 100,
    frontColor: index === selectedIndex ? colors.accent : colors.border,
  }))
  return (
    <ColumnSlider
      width={width}
      columnCount={bars.length}
      valueText={describeBar(bars[selectedIndex])}
      {...sliderProps}
    >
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
      <View aria-hidden className="flex-row" style={{ paddingTop: BARS_HEIGHT + 4 }}>
        {bars.map(({ month }, index) => (
          <Text
            key={month}
            variant="badge"
            color={index === selectedIndex ? 'text' : 'textSecondary'}
            className="flex-1 text-center"
          >
            {formatMonth(month, 'initial')}
          </Text>
        ))}
      </View>
    </ColumnSlider>
  )
}
