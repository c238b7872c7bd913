import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { ReportVersion } from '@/api/reports'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Button } from '@/components/primitives/Button'
import { Notice } from '@/components/primitives/Notice'
import { Sheet } from '@/components/primitives/Sheet'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { usePreviewRestore } from '@/hooks/reports'
import { formatMonth } from '@/lib/dates'
import { formatInteger, formatRupiah } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'

type Props = { version: ReportVersion; onShare: () => void; onClose: () => void }

export function VersionSheet({ version, onShare, onClose }: Props) {
  const { t } = useTranslation()
  const restore = usePreviewRestore(onClose)
  const { month, totals, isCurrent, canRestore } = version

  function openRecap(): void {
    onClose()
    navigateTo('Recap', { month })
  }

  return (
    <Sheet
      title={`${formatMonth(month)} · ${t('reports.history.version', { version: version.version })}`}
      isOpen
      onClose={onClose}
      footer={
        <>
          {restore.errorMessage ? <Notice tone="accent" message={restore.errorMessage} /> : null}
          {isCurrent ? (
            <Button
              label={t('reports.openRecap')}
              variant="solid"
              size="large"
              onPress={openRecap}
            />
          ) : (
            <WriteButton
              label={t('reports.history.restore')}
              icon="rotate-ccw"
              variant="solid"
              size="large"
              isDisabled={!canRestore}
              isLoading={restore.isPending}
              onPress={() => restore.submit(version.id)}
            />
          )}
          <WriteButton
            label={t('reports.history.shareFile')}
            icon="share"
            size="large"
            onPress={onShare}
          />
        </>
      }
    >
      <View>
        <ValueRow label={t('reports.history.file')} value={version.fileName} />
        <ValueRow label={t('reports.history.rows')} value={formatInteger(version.rowCount)} />
        <ValueRow
          label={t('reports.history.skippedRows')}
          value={formatInteger(version.skippedRowCount)}
        />
        <ValueRow label={t('reports.fields.diamonds')} value={formatInteger(totals.diamonds)} />
        <ValueRow
          label={t('reports.totals.net', { count: totals.creatorCount })}
          value={formatRupiah(totals.netIdr)}
          isTotal
        />
      </View>
      {!isCurrent && (
        <Text variant="footnote" color="textSecondary">
          {canRestore
            ? t('reports.history.restoreHint')
            : t('reports.errors.full_report_exists', { month })}
        </Text>
      )}
    </Sheet>
  )
}
