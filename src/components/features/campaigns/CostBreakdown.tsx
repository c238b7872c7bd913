import { useTranslation } from 'react-i18next'
import { QuoteCard } from '@/components/features/common/QuoteCard'
import { Card } from '@/components/primitives/Card'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatDecimal, formatInteger, formatRupiah } from '@/lib/format'
import { useFormQuote, type CampaignControl } from './campaign-form'

type Props = { control: CampaignControl }

export function CostBreakdown({ control }: Props) {
  const { t } = useTranslation()
  const quote = useFormQuote(control)
  const title = t('campaigns.cost.title')
  if (!quote.hasBudget) {
    return (
      <Card className="gap-1">
        <Text variant="overline">{title}</Text>
        <Text color="textSecondary">{t('campaigns.cost.prompt')}</Text>
      </Card>
    )
  }
  return (
    <QuoteCard title={title} query={quote.query} isStale={!quote.current}>
      {({ rewardIdr, quota, rewardsIdr, feePct, feeIdr, totalIdr }) => (
        <>
          <ValueRow
            label={`${formatRupiah(rewardIdr)} × ${formatInteger(quota)}`}
            value={formatRupiah(rewardsIdr)}
          />
          <ValueRow
            label={t('campaigns.cost.fee', { percent: formatDecimal(feePct) })}
            value={formatRupiah(feeIdr)}
          />
          <ValueRow label={t('campaigns.cost.total')} value={formatRupiah(totalIdr)} isTotal />
          <Text variant="footnote" color="textSecondary">
            {t('campaigns.cost.refundNote')}
          </Text>
        </>
      )}
    </QuoteCard>
  )
}
