import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native'
import { Card } from '@/components/primitives/Card'
import { Tabs } from '@/components/primitives/Tabs'
import { Text } from '@/components/primitives/Text'
import { formatMonth, shiftMonth } from '@/lib/dates'
import { formatHours, formatInteger, formatRupiah } from '@/lib/format'
import { MonthBars, type Bar } from './MonthBars'

const MONTH_COUNT = 12
/** The screen's and the card's padding, and the card's border, on both sides. */
const HORIZONTAL_INSET = 66
const METRICS = ['royaltyIdr', 'diamonds', 'liveMinutes'] as const

type Metric = (typeof METRICS)[number]

export type MonthFigures = { month: string; isProvisional?: boolean } & Record<Metric, number>

type Props = {
  /** In any order. The chart shows the 12 months up to the latest one. */
  months: MonthFigures[]
  formatAmount?: (amountIdr: number) => string
}

/** Royalty, diamonds and hours by month. Swipe or tap a tab to change metric; tap a bar for its value. */
export function MonthBarChart({ months, formatAmount = formatRupiah }: Props) {
  const { t } = useTranslation()
  const width = useWindowDimensions().width - HORIZONTAL_INSET
  const pager = useRef<ScrollView>(null)
  const [metric, setMetric] = useState<Metric>('royaltyIdr')
  const [tappedMonth, setTappedMonth] = useState<string>()

  const lastMonth = months
    .map(({ month }) => month)
    .sort()
    .at(-1)
  if (!lastMonth) return null
  const selectedMonth = tappedMonth ?? lastMonth
  const axis = Array.from({ length: MONTH_COUNT }, (_, index) =>
    shiftMonth(lastMonth, index + 1 - MONTH_COUNT),
  )
  const findFigures = (month: string): MonthFigures | undefined =>
    months.find((figures) => figures.month === month)
  const formatters = { royaltyIdr: formatAmount, diamonds: formatInteger, liveMinutes: formatHours }

  function createBar(month: string, metric: Metric): Bar {
    const value = findFigures(month)?.[metric]
    return {
      month,
      value: value ?? 0,
      valueText: value === undefined ? t('home.chart.noReport') : formatters[metric](value),
    }
  }

  function summariseChart(): string {
    const highestBar = axis
      .map((month) => createBar(month, metric))
      .reduce((highest, bar) => (bar.value >= highest.value ? bar : highest))
    return t('home.chart.summary', {
      metric: t(`home.chart.${metric}`),
      month: highestBar.month,
      value: highestBar.valueText,
    })
  }

  function showMetric(newMetric: Metric): void {
    setMetric(newMetric)
    pager.current?.scrollTo({ x: METRICS.indexOf(newMetric) * width, animated: false })
  }

  function followSwipe({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setMetric(METRICS[Math.round(nativeEvent.contentOffset.x / width)] ?? metric)
  }

  const provisionalSuffix = findFigures(selectedMonth)?.isProvisional
    ? ` · ${t('common.provisional')}`
    : ''
  return (
    <Card variant="rows" className="pb-3">
      <Tabs
        options={METRICS.map((value) => ({ value, label: t(`home.chart.${value}`) }))}
        value={metric}
        onChange={showMetric}
      />
      <View
        accessible
        accessibilityHint={summariseChart()}
        className="flex-row items-center justify-between gap-2 py-2.5"
      >
        <Text variant="subtitle">{createBar(selectedMonth, metric).valueText}</Text>
        <Text variant="overline" className="flex-1 text-right">
          {formatMonth(selectedMonth, 'short') + provisionalSuffix}
        </Text>
      </View>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={followSwipe}
      >
        {METRICS.map((pageMetric) => (
          <View key={pageMetric} aria-hidden={pageMetric !== metric}>
            <MonthBars
              bars={axis.map((month) => createBar(month, pageMetric))}
              width={width}
              selectedMonth={selectedMonth}
              onSelect={setTappedMonth}
            />
          </View>
        ))}
      </ScrollView>
    </Card>
  )
}
