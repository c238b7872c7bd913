import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { CostComparison } from '@/api/bonus-levels'
import { describeError } from '@/api/errors'
import { Card } from '@/components/primitives/Card'
import { Divider } from '@/components/primitives/Divider'
import { Figure } from '@/components/primitives/Figure'
import { Icon } from '@/components/primitives/Icon'
import { Notice } from '@/components/primitives/Notice'
import { Select } from '@/components/primitives/Select'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatMonth } from '@/lib/dates'
import { formatInteger, formatRupiah, formatSignedRupiah } from '@/lib/format'
import { useIsOffline } from '@/stores/connectivity'
import { useSimulation } from './SimulationProvider'

const UNKNOWN_VALUE = '—'

function CostBreakdown({ comparison }: { comparison: CostComparison | undefined }) {
  const { t } = useTranslation()
  const formatValue = (format: (comparison: CostComparison) => string): string =>
    comparison ? format(comparison) : UNKNOWN_VALUE
  // Every row stays in place, so that the field being edited below does not move.
  return (
    <>
      <Figure value={formatValue(({ draft }) => formatRupiah(draft.costIdr))} className="mb-1" />
      <ValueRow
        label={t('levels.simulation.savedTable')}
        value={formatValue(({ current }) => formatRupiah(current.costIdr))}
      />
      <ValueRow
        label={t('levels.simulation.difference')}
        value={formatValue(({ draft, current }) =>
          formatSignedRupiah(draft.costIdr - current.costIdr),
        )}
      />
      <Divider className="my-1.5" />
      <ValueRow
        label={t('levels.simulation.gaining')}
        value={formatValue(({ gainingCreatorCount }) => formatInteger(gainingCreatorCount))}
      />
      <ValueRow
        label={t('levels.simulation.losing')}
        value={formatValue(({ losingCreatorCount }) => formatInteger(losingCreatorCount))}
      />
    </>
  )
}

export function SimulationCard() {
  const { t } = useTranslation()
  const { query, comparison, isDraftValid, selectMonth } = useSimulation()
  const isOffline = useIsOffline()

  if (!query.data) {
    if (isOffline) return <Notice icon="wifi-off" message={t('levels.simulation.offline')} />
    if (!isDraftValid) return <Notice message={t('levels.simulation.incomplete')} />
    if (!query.error) return <CardSkeleton lineCount={5} />
    const action = { label: t('common.retry'), onPress: query.refetch }
    return <Notice tone="accent" message={describeError(query.error)} action={action} />
  }
  if (!query.data.comparison) return <Notice message={t('levels.simulation.noRecap')} />

  const { month, isProvisional, creatorCount } = query.data.comparison
  return (
    <Card variant="rows" className="pb-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="overline" className="shrink">
          {t('levels.simulation.title')}
        </Text>
        <Select
          label={t('levels.simulation.month')}
          options={query.data.months.map((value) => ({ value, label: formatMonth(value) }))}
          value={month}
          onChange={selectMonth}
        >
          <View className="min-h-touch flex-row items-center gap-1">
            <Text variant="bodyStrong">{formatMonth(month, 'short')}</Text>
            <Icon name="chevron-down" />
          </View>
        </Select>
      </View>
      <CostBreakdown comparison={comparison} />
      <Text variant="footnote" color="textSecondary">
        {t(`levels.simulation.${isProvisional ? 'provisionalBasis' : 'basis'}`, {
          count: creatorCount,
        })}
      </Text>
    </Card>
  )
}
