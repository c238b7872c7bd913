import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { WriteButton } from '@/components/features/common/WriteButton'
import { EmptyState } from '@/components/primitives/EmptyState'
import { ProgressBar } from '@/components/primitives/ProgressBar'
import { Spinner } from '@/components/primitives/Spinner'
import { useAnnouncement } from '@/components/primitives/useAnnouncement'
import type { ReportUpload } from '@/hooks/useReportUpload'

type Props = { upload: ReportUpload; onMonthChange: (month: string) => void }

/** What to upload, then the upload's progress or the reason why it failed. */
export function UploadCard({ upload, onMonthChange }: Props) {
  const { t } = useTranslation()
  const { input, error, errorMessage, sentFraction } = upload
  useAnnouncement(errorMessage)

  if (input && upload.isPending) {
    const isSent = sentFraction >= 1
    const status = isSent
      ? t('reports.upload.reading')
      : t('reports.upload.sending', { percent: Math.floor(sentFraction * 100) })
    return (
      <EmptyState icon="upload-cloud" title={input.file.name} description={status}>
        {isSent ? <Spinner /> : <ProgressBar label={status} fraction={sentFraction} />}
      </EmptyState>
    )
  }

  if (input && error && errorMessage) {
    const fileMonth = error.code === 'month_mismatch' ? String(error.details.fileMonth) : undefined
    const resubmitFile = (): void => {
      if (fileMonth) onMonthChange(fileMonth)
      upload.submit({ file: input.file, month: fileMonth ?? input.month })
    }
    return (
      <View role="alert">
        <EmptyState
          icon="alert-circle"
          tone="accent"
          title={t('reports.upload.failed', { fileName: input.file.name })}
          description={errorMessage}
        >
          {(fileMonth !== undefined || !error.isRefusal) && (
            <WriteButton
              label={
                fileMonth ? t('reports.upload.useMonth', { month: fileMonth }) : t('common.retry')
              }
              onPress={resubmitFile}
            />
          )}
        </EmptyState>
      </View>
    )
  }

  return (
    <EmptyState
      icon="file-plus"
      title={t('reports.upload.title')}
      description={t('reports.upload.description')}
    />
  )
}
