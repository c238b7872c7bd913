import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Report } from '@/api/reports'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Button } from '@/components/primitives/Button'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatRupiah } from '@/lib/format'
import { navigateTo, replaceWith } from '@/navigation/navigate'
import { ConfirmImportSheet } from './ConfirmImportSheet'

type Props = { report: Report }

export function PreviewFooter({ report }: Props) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  const { id, month, totals, blocker, replacement } = report

  if (report.status === 'calculated') {
    return (
      <>
        <Text variant="footnote" color="textSecondary">
          {t('reports.errors.report_confirmed')}
        </Text>
        <Button
          label={t('reports.openRecap')}
          variant="accent"
          size="large"
          onPress={() => replaceWith('Recap', { month })}
        />
      </>
    )
  }
  return (
    <>
      {blocker ? (
        <Text variant="footnote" color="textSecondary">
          {t(`reports.errors.${blocker}`, { month })}
        </Text>
      ) : (
        <ValueRow
          label={t('reports.totals.net', { count: totals.creatorCount })}
          value={formatRupiah(totals.netIdr)}
        />
      )}
      <WriteButton
        label={t(replacement ? 'reports.preview.review' : 'reports.preview.confirm')}
        variant="accent"
        size="large"
        isDisabled={blocker !== null}
        onPress={() => (replacement ? navigateTo('ReplaceReport', { id }) : setIsConfirming(true))}
      />
      {isConfirming && !replacement && (
        <ConfirmImportSheet report={report} onClose={() => setIsConfirming(false)} />
      )}
    </>
  )
}
