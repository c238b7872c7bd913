import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Report } from '@/api/reports'
import { WriteSwitchRow } from '@/components/features/common/WriteSwitchRow'
import { Card } from '@/components/primitives/Card'
import { Figure } from '@/components/primitives/Figure'
import { Notice } from '@/components/primitives/Notice'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatDecimal, formatInteger, formatRupiah, formatSignedRupiah } from '@/lib/format'
import { SkippedRowsNotice } from './SkippedRowsNotice'

const COUNT_FIELDS = ['changedCount', 'addedCount', 'droppedCount'] as const

type Props = {
  report: Report
  replacement: NonNullable<Report['replacement']>
  isUpdating: boolean
  onTermsChange: (termsSource: 'current' | 'stored') => void
}

export function ReplacementSummary({ report, replacement, isUpdating, onTermsChange }: Props) {
  const { t } = useTranslation()
  const { month, totals, termsChoice } = report
  const { previousNetIdr, overpaidCount } = replacement
  return (
    <>
      <Card className="gap-1">
        <Text variant="overline">{t('reports.replace.net', { month })}</Text>
        <Figure value={formatRupiah(totals.netIdr)} />
        <View>
          <ValueRow label={t('reports.replace.before')} value={formatRupiah(previousNetIdr)} />
          <ValueRow
            label={t('reports.replace.difference')}
            value={formatSignedRupiah(totals.netIdr - previousNetIdr)}
          />
          {COUNT_FIELDS.filter((field) => replacement[field] > 0).map((field) => (
            <ValueRow
              key={field}
              label={t(`reports.replace.${field}`)}
              value={formatInteger(replacement[field])}
            />
          ))}
        </View>
      </Card>
      {overpaidCount > 0 && (
        <Notice tone="accent" message={t('reports.replace.overpaid', { count: overpaidCount })} />
      )}
      <SkippedRowsNotice report={report} />
      {report.isProvisional && <Notice tone="warning" message={t('reports.provisional')} />}
      {replacement.isPaidExternally && <Notice message={t('reports.replace.staysPaid')} />}
      {termsChoice && (
        <Card variant="rows">
          <WriteSwitchRow
            title={t('reports.replace.useCurrentTerms')}
            description={[
              t(`reports.replace.terms.${termsChoice.source}`, {
                rate: formatDecimal(report.rateIdr),
                percent: formatDecimal(report.commissionPct),
              }),
              termsChoice.isMonthPaid ? t('reports.replace.terms.monthPaid') : '',
            ]
              .join(' ')
              .trim()}
            isOn={termsChoice.source === 'current'}
            isDisabled={isUpdating}
            onChange={(isOn) => onTermsChange(isOn ? 'current' : 'stored')}
          />
        </Card>
      )}
    </>
  )
}
