import { useTranslation } from 'react-i18next'
import type { BonusDetail } from '@/api/recaps'
import { Card } from '@/components/primitives/Card'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatDecimal, formatRupiah, formatSignedRupiah } from '@/lib/format'

type Props = { detail: BonusDetail }

export function EarningsBreakdown({ detail }: Props) {
  const { t } = useTranslation()
  const { diamonds, terms, levelReached: level } = detail
  return (
    <Card variant="rows" className="py-3">
      <ValueRow
        label={t('recaps.bonus.royalty', { diamonds, rate: formatDecimal(terms.rateIdr) })}
        value={formatRupiah(detail.royaltyIdr)}
      />
      <ValueRow
        label={t('recaps.bonus.commission', { percent: formatDecimal(terms.commissionPct) })}
        value={formatRupiah(-detail.commissionIdr)}
      />
      <ValueRow
        label={level === null ? t('recaps.bonus.noBonus') : t('recaps.bonus.levelBonus', { level })}
        value={formatSignedRupiah(detail.bonusIdr)}
      />
      {detail.deductionIdr > 0 && (
        <ValueRow label={t('recaps.deductions')} value={formatRupiah(-detail.deductionIdr)} />
      )}
      <ValueRow label={t('recaps.bonus.net')} value={formatRupiah(detail.netIdr)} isTotal />
    </Card>
  )
}
