import { useTranslation } from 'react-i18next'
import { QueryContent } from '@/components/features/common/QueryContent'
import { useInsightRows } from '@/components/features/insights/useInsightRows'
import { EmptyState } from '@/components/primitives/EmptyState'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { useInsightSummary } from '@/hooks/insights'

/** Shown when the server has no chat model. The insights need none. */
export function AssistantUnavailable() {
  const { t } = useTranslation()
  const summary = useInsightSummary()
  const insightRows = useInsightRows()
  return (
    <>
      <EmptyState
        icon="message-square"
        title={t('assistant.unavailable.title')}
        description={t('assistant.unavailable.description')}
      />
      <SectionLabel label={t('insights.title')} />
      <QueryContent query={summary} skeleton={<RowsSkeleton rowCount={4} />}>
        {() =>
          insightRows.length > 0 ? (
            <RowGroup>{insightRows}</RowGroup>
          ) : (
            <Text color="textSecondary">{t('assistant.unavailable.noInsights')}</Text>
          )
        }
      </QueryContent>
    </>
  )
}
