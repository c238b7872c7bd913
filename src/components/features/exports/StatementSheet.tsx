import { useTranslation } from 'react-i18next'
import type { StatementKey, StatementLanguage } from '@/api/exports'
import { QueryContent } from '@/components/features/common/QueryContent'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Button } from '@/components/primitives/Button'
import { Card } from '@/components/primitives/Card'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { Notice } from '@/components/primitives/Notice'
import type { Option } from '@/components/primitives/option'
import { Sheet } from '@/components/primitives/Sheet'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { useStatementText } from '@/hooks/exports'
import { formatRecentTime } from '@/lib/dates'
import { showToast } from '@/lib/toast'
import { useServices } from '@/services/services'
import { useIsOffline } from '@/stores/connectivity'

const LANGUAGE_OPTIONS: Option<StatementLanguage>[] = [
  { value: 'en', label: 'English' },
  { value: 'id', label: 'Bahasa Indonesia' },
]

type Props = {
  statementKey: StatementKey
  isOpen: boolean
  onClose: () => void
  onLanguageChange: (language: StatementLanguage) => void
  onSharePdf: () => void
}

/** Shows what the creator will receive, in the language that the owner picks for them. */
export function StatementSheet({
  statementKey,
  isOpen,
  onClose,
  onLanguageChange,
  onSharePdf,
}: Props) {
  const { t } = useTranslation()
  const { share } = useServices()
  const isOffline = useIsOffline()
  const query = useStatementText(statementKey, isOpen)
  // After a failed refetch, the cached text may state a net that has changed since.
  const statement = query.isError && !isOffline ? undefined : query.data

  async function shareText(): Promise<void> {
    if (!statement) return
    // On iOS the share sheet is presented from this modal, so the modal closes after it.
    const isShared = await share.shareText(statement.text).then(
      () => true,
      () => false,
    )
    onClose()
    if (!isShared) showToast({ tone: 'error', message: t('errors.unexpected') })
  }

  return (
    <Sheet
      title={t('exports.shareStatement')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <>
          {isOffline && <Notice tone="warning" icon="wifi-off" message={t('exports.pdfOffline')} />}
          <WriteButton
            label={t('exports.sharePdf')}
            icon="file-text"
            variant="accent"
            size="large"
            onPress={onSharePdf}
          />
          <Button
            label={t('exports.shareText')}
            icon="message-circle"
            size="large"
            isLoading={query.isFetching && !isOffline}
            isDisabled={!statement}
            onPress={shareText}
          />
        </>
      }
    >
      <ChipGroup
        layout="wrap"
        label={t('exports.statementLanguage')}
        options={LANGUAGE_OPTIONS}
        value={statementKey.language}
        onChange={onLanguageChange}
      />
      {isOffline && statement && (
        <Text variant="footnote" color="warning">
          {t('common.offline.bar', { time: formatRecentTime(query.dataUpdatedAt) })}
        </Text>
      )}
      <QueryContent query={{ ...query, data: statement }} skeleton={<CardSkeleton lineCount={9} />}>
        {({ text }) => (
          <Card>
            <Text variant="footnote" selectable>
              {text}
            </Text>
          </Card>
        )}
      </QueryContent>
    </Sheet>
  )
}
