import { useTranslation } from 'react-i18next'
import { INSIGHT_APPEARANCES, parseInsightKind } from '@/components/features/insights/insight-kinds'
import { InsightCreatorRow } from '@/components/features/insights/InsightCreatorRow'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Text } from '@/components/primitives/Text'
import { useInsightsOfKind } from '@/hooks/insights'
import { formatMonth } from '@/lib/dates'
import { PagedList } from './PagedList'

type Props = { kind: string }

export function InsightCreatorList({ kind: kindParam }: Props) {
  const { t } = useTranslation()
  const kind = parseInsightKind(kindParam)
  const insights = useInsightsOfKind(kind)
  const rule = t(`insights.kinds.${kind}.rule`)
  return (
    <PagedList
      query={insights}
      header={
        Boolean(insights.data?.length) && (
          <Text variant="footnote" color="textSecondary">
            {rule}
          </Text>
        )
      }
      getKey={(item) => item.creatorId}
      getSectionLabel={({ month, isProvisional }) =>
        isProvisional ? `${formatMonth(month)} · ${t('common.provisional')}` : formatMonth(month)
      }
      renderItem={(item) => <InsightCreatorRow item={item} />}
      empty={
        <EmptyState
          icon={INSIGHT_APPEARANCES[kind].icon}
          title={t('insights.emptyTitle')}
          description={`${rule} ${t('insights.emptyDescription')}`}
        />
      }
    />
  )
}
