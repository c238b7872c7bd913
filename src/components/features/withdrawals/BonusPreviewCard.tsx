import { useTranslation } from 'react-i18next'
import type { BonusPreview } from '@/api/withdrawals'
import { Card } from '@/components/primitives/Card'
import { Figure } from '@/components/primitives/Figure'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatMonth } from '@/lib/dates'
import { formatRupiah } from '@/lib/format'

type Props = { month: string; preview: BonusPreview }

export function BonusPreviewCard({ month, preview }: Props) {
  const { t } = useTranslation()
  const { totalIdr, bonusIdr, deductionIdr, settledIdr, creatorCount } = preview
  const isSettled = totalIdr === 0
  return (
    <>
      <Card variant="inverse">
        <Text variant="overline" color="inverseTextSecondary" className="mb-1">
          {t(`withdrawals.bonuses.${isSettled ? 'settled' : 'toPay'}`)}
        </Text>
        <Figure value={formatRupiah(isSettled ? settledIdr : totalIdr)} color="inverseText" />
        <Text color="inverseTextSecondary">
          {isSettled
            ? formatMonth(month)
            : t('withdrawals.bonuses.recipients', { month, count: creatorCount })}
        </Text>
      </Card>
      <Card className="py-3">
        <ValueRow label={t('withdrawals.bonuses.earned')} value={formatRupiah(bonusIdr)} />
        <ValueRow label={t('withdrawals.bonuses.deductions')} value={formatRupiah(-deductionIdr)} />
        <ValueRow label={t('withdrawals.bonuses.settled')} value={formatRupiah(-settledIdr)} />
        <ValueRow label={t('withdrawals.bonuses.toPay')} value={formatRupiah(totalIdr)} isTotal />
        <Text variant="footnote" color="textSecondary" className="py-1">
          {t('withdrawals.bonuses.explanation')}
        </Text>
      </Card>
    </>
  )
}
