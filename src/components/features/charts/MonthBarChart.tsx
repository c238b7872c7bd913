import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/primitives/Card'
import { Tabs } from '@/components/primitives/Tabs'
import { Text } from '@/components/primitives/Text'
import { formatMonth, shiftMonth } from '@/lib/dates'
import { formatHours, formatInteger, formatRupiah } from '@/lib/format'
import { MonthBars, type Bar } from './MonthBars'

const MONTH_COUNT = 12
const METRICS = ['royaltyIdr', 'diamonds', 'liveMinutes'] as const

type Metric = (typeof METRICS)[number]

export type MonthFigures = { month: string; isProvisional?: boolean } & Record<Metric, number>

type Props = {
  /** In any order. The chart shows the 12 months up to the latest one. */
  months: MonthFigures[]
  formatAmount?: (amountIdr: number) => string
}

/** Royalty, diamonds and hours by month. A tab chooses the metric, and a swipe or tap the month. */
export function MonthBarChart({ months, formatAmount = formatRupiah }: Props) {
  const { t } = useTranslation()
  const [metric, setMetric] = useState<Metric>('royaltyIdr')
  const [selectedIndex, setSelectedIndex] = useState(MONTH_COUNT - 1)

  const lastMonth = months
    .map(({ month }) => month)
    .sort()
    .at(-1)
  if (!lastMonth) return null
  const formatters = { royaltyIdr: formatAmount, diamonds: formatInteger, liveMinutes: formatHours }

  const createBar = (index: number): Bar => {
    const month = shiftMonth(lastMonth, index + 1 - MONTH_COUNT)
    const figures = months.find((figures) => figures.month === month)
    return {
      month,
      value: figures?.[metric] ?? 0,
      valueText: figures ? formatters[metric](figures[metric]) : t('home.chart.noReport'),
      note: figures?.isProvisional ? t('common.provisional') : undefined,
    }
  }
  const bars = Array.from({ length: MONTH_COUNT }, (_, index) => createBar(index))
  const selectedBar = createBar(selectedIndex)
  const highestBar = bars.reduce((highest, bar) => (bar.value >= highest.value ? bar : highest))
  const metricLabel = t(`home.chart.${metric}`)

  return (
    <Card variant="rows" className="pb-3">
      <Tabs
        options={METRICS.map((value) => ({ value, label: t(`home.chart.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <View accessible className="flex-row items-center justify-between gap-2 py-2.5">
        <Text variant="subtitle">{selectedBar.valueText}</Text>
        <Text variant="overline" className="flex-1 text-right">
          {[formatMonth(selectedBar.month, 'short'), selectedBar.note].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <MonthBars
        label={metricLabel}
        hint={t('home.chart.summary', {
          metric: metricLabel,
          month: highestBar.month,
          value: highestBar.valueText,
        })}
        bars={bars}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Card>
  )
}
