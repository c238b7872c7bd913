import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { BonusDetail } from '@/api/recaps'
import { Card } from '@/components/primitives/Card'
import { Notice } from '@/components/primitives/Notice'
import { ProgressBar } from '@/components/primitives/ProgressBar'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatInteger } from '@/lib/format'
import { UnappliedLevelsNotice } from './UnappliedLevelsNotice'

type Metric = 'diamonds' | 'liveMinutes' | 'validDays'

/** In minutes rather than truncated hours, since a missing minute would read as "0,0". */
function formatDuration(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  return [
    hours > 0 && t('recaps.progress.hours', { hours }),
    minutes > 0 && t('recaps.progress.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ')
}

type MetricProps = { metric: Metric; achieved: number; shortfall: number; isProvisional: boolean }

function MetricProgress({ metric, achieved, shortfall, isProvisional }: MetricProps) {
  const { t } = useTranslation()
  const label = t(`recaps.bonus.${metric}`)
  const isReached = shortfall === 0
  const amount = metric === 'liveMinutes' ? formatDuration(t, shortfall) : formatInteger(shortfall)
  const shortfallText = t(`recaps.progress.${isProvisional ? 'remaining' : 'missing'}`, { amount })
  return (
    <View>
      <ValueRow label={label} value={isReached ? t('recaps.progress.reached') : shortfallText} />
      <ProgressBar
        label={label}
        fraction={isReached ? 1 : achieved / (achieved + shortfall)}
        color={isReached ? 'success' : 'accent'}
      />
    </View>
  )
}

type Props = { detail: BonusDetail }

export function LevelProgressCard({ detail }: Props) {
  const { t } = useTranslation()
  const { nextLevel } = detail
  if (detail.terms.levels.length === 0) return <UnappliedLevelsNotice month={detail.month} />
  if (!nextLevel) {
    return <Notice tone="success" icon="award" message={t('recaps.progress.topLevel')} />
  }

  const metrics: Metric[] = ['diamonds', 'liveMinutes']
  if (nextLevel.minValidDays > 0) metrics.push('validDays')
  return (
    <Card className="gap-1">
      <Text role="heading" variant="overline">
        {t('recaps.progress.title', { level: nextLevel.level, bonusIdr: nextLevel.bonusIdr })}
      </Text>
      {metrics.map((metric) => (
        <MetricProgress
          key={metric}
          metric={metric}
          achieved={detail[metric]}
          shortfall={nextLevel.shortfall[metric]}
          isProvisional={detail.isProvisional}
        />
      ))}
    </Card>
  )
}
