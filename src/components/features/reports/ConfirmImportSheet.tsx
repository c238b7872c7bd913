import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Report } from '@/api/reports'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { Notice } from '@/components/primitives/Notice'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { useOwner } from '@/hooks/account'
import { useConfirmReport } from '@/hooks/reports'
import { formatDecimal, formatRupiah, formatSignedRupiah } from '@/lib/format'
import { SkippedRowsNotice } from './SkippedRowsNotice'

type Props = { report: Report; onClose: () => void }

/** Confirms a month's first report. */
export function ConfirmImportSheet({ report, onClose }: Props) {
  const { t } = useTranslation()
  const { month, totals } = report
  const [isPaidExternally, setIsPaidExternally] = useState(report.isPaidExternallyByDefault)
  const confirm = useConfirmReport(report, { showsErrorInline: true, onSuccess: onClose })
  const hasMonthEnded = month < useOwner().agency.currentMonth
  const question = t('reports.confirm.paidQuestion', { month })
  return (
    <WriteSheet
      title={t('reports.confirm.title', { month })}
      isOpen
      onClose={onClose}
      write={confirm}
      submitLabel={t('reports.confirm.submit')}
      onSubmit={() => confirm.submit({ replaceExisting: false, isPaidExternally })}
    >
      <View>
        <ValueRow label={t('reports.totals.royalty')} value={formatRupiah(totals.royaltyIdr)} />
        <ValueRow
          label={t('reports.totals.commission', { percent: formatDecimal(report.commissionPct) })}
          value={formatRupiah(-totals.commissionIdr)}
        />
        <ValueRow label={t('reports.totals.bonuses')} value={formatSignedRupiah(totals.bonusIdr)} />
        {totals.deductionIdr > 0 && (
          <ValueRow
            label={t('reports.totals.deductions')}
            value={formatRupiah(-totals.deductionIdr)}
          />
        )}
        <ValueRow
          label={t('reports.totals.net', { count: totals.creatorCount })}
          value={formatRupiah(totals.netIdr)}
          isTotal
        />
      </View>
      <SkippedRowsNotice report={report} />
      {report.isProvisional && <Notice tone="warning" message={t('reports.provisional')} />}
      {hasMonthEnded && (
        <View className="gap-1">
          <Text variant="bodyStrong">{question}</Text>
          <ChipGroup
            label={question}
            layout="wrap"
            options={[
              { value: false, label: t('reports.confirm.notPaid') },
              { value: true, label: t('reports.confirm.paid') },
            ]}
            value={isPaidExternally}
            onChange={setIsPaidExternally}
          />
          <Text variant="footnote" color="textSecondary">
            {t(`reports.confirm.${isPaidExternally ? 'paidHint' : 'notPaidHint'}`)}
          </Text>
        </View>
      )}
    </WriteSheet>
  )
}
