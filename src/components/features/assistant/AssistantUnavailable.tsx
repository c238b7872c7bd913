import { useTranslation } from 'react-i18next'
import { useInsightRows } from '@/components/features/insights/useInsightRows'
import { EmptyState } from '@/components/primitives/EmptyState'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { Text } from '@/components/primitives/Text'

/** Shown when the server has no chat model. The insights need none. */
export function AssistantUnavailable() {
  const { t } = useTranslation()
  const insightRows = useInsightRows()
  return (
    <>
      <EmptyState
        icon="message-square"
        title={t('assistant.unavailable.title')}
        description={t('assistant.unavailable.description')}
      />
      <SectionLabel label={t('insights.title')} />
      {insightRows.length > 0 ? (
        <RowGroup>{insightRows}</RowGroup>
      ) : (
        <Text color="textSecondary">{t('assistant.unavailable.noInsights')}</Text>
      )}
    </>
  )
}
