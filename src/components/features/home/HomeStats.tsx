import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { HomeSummary } from '@/api/home'
import { StatGrid } from '@/components/primitives/StatGrid'
import { Text } from '@/components/primitives/Text'
import { useOwner } from '@/hooks/account'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'
import { formatMonth, shiftMonth } from '@/lib/dates'
import { formatCompactRupiah, formatDecimal, formatInteger } from '@/lib/format'

function Change({
  value,
  previousValue,
  previousMonth,
}: {
  value: number
  previousValue: number
  previousMonth: string
}) {
  const { t } = useTranslation()
  const percent = Math.round((Math.abs(value - previousValue) / previousValue) * 1000) / 10
  const isDown = value < previousValue
  return (
    <>
      <Text
        variant="footnote"
        color={isDown ? 'accent' : 'success'}
      >{`${isDown ? '↓' : '↑'} ${formatDecimal(percent)}% `}</Text>
      {t('home.versus', { month: formatMonth(previousMonth, 'name') })}
    </>
  )
}

type Props = { summary: HomeSummary }

export function HomeStats({ summary }: Props) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  const { currentMonth } = useOwner().agency
  const [latest] = summary.months
  const previous =
    latest && summary.months.find(({ month }) => month === shiftMonth(latest.month, -1))

  function renderChange(metric: 'commissionIdr' | 'diamonds' | 'liveMinutes'): ReactNode {
    // A partial month would always show a decrease against a full one.
    if (latest?.isProvisional) return t('common.provisional')
    if (!latest || !previous?.[metric] || previous.isProvisional) return null
    return (
      <Change
        value={latest[metric]}
        previousValue={previous[metric]}
        previousMonth={previous.month}
      />
    )
  }

  return (
    <StatGrid
      stats={[
        {
          label: latest
            ? `${t('home.income')} · ${formatMonth(latest.month, 'name')}`
            : t('home.income'),
          value: formatAmount(latest?.commissionIdr ?? 0, formatCompactRupiah),
          caption: renderChange('commissionIdr'),
        },
        {
          label: t('home.diamonds'),
          value: formatInteger(latest?.diamonds ?? 0),
          caption: renderChange('diamonds'),
        },
        {
          label: t('home.liveHours'),
          value: formatInteger((latest?.liveMinutes ?? 0) / 60),
          caption: renderChange('liveMinutes'),
        },
        {
          label: t('home.creators'),
          value: formatInteger(summary.creatorCount),
          caption:
            summary.joinedCreatorCount > 0 &&
            t('home.joined', {
              count: summary.joinedCreatorCount,
              month: formatMonth(currentMonth, 'name'),
            }),
        },
      ]}
    />
  )
}
