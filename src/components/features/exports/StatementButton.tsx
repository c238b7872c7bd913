import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { exportsApi, type StatementLanguage } from '@/api/exports'
import { IconButton } from '@/components/primitives/IconButton'
import { useShareDownload } from '@/hooks/useShareDownload'
import { StatementSheet } from './StatementSheet'

type Props = { creatorId: string; handle: string; month: string }

export function StatementButton({ creatorId, handle, month }: Props) {
  const { t, i18n } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const [language, setLanguage] = useState<StatementLanguage>(i18n.language === 'id' ? 'id' : 'en')
  const download = useShareDownload()
  const statementKey = { creatorId, month, language }

  // The sheet closes first, because it would cover the toast of a failed download.
  function sharePdf(): void {
    setIsOpen(false)
    download.submit({
      request: exportsApi.getStatementPdf(statementKey),
      baseName: `${t('exports.fileNames.statement', { lng: language })}-${handle}-${month}`,
      extension: 'pdf',
    })
  }

  return (
    <>
      <IconButton
        icon="share"
        label={t('exports.shareStatement')}
        isLoading={download.isPending}
        onPress={() => setIsOpen(true)}
      />
      <StatementSheet
        statementKey={statementKey}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onLanguageChange={setLanguage}
        onSharePdf={sharePdf}
      />
    </>
  )
}
