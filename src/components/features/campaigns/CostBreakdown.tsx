import { useTranslation } from 'react-i18next'
import { QueryContent } from '@/components/features/common/QueryContent'
import { Card } from '@/components/primitives/Card'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import type { LiveQuote } from '@/hooks/campaigns'
import { formatDecimal, formatInteger, formatRupiah } from '@/lib/format'

type Props = { quote: LiveQuote }

export function CostBreakdown({ quote }: Props) {
  const { t } = useTranslation()
  const heading = <Text variant="overline">{t('campaigns.cost.title')}</Text>
  if (!quote.hasBudget) {
    return (
      <Card className="gap-1">
        {heading}
        <Text color="textSecondary">{t('campaigns.cost.prompt')}</Text>
      </Card>
    )
  }
  return (
    <QueryContent query={quote.query} skeleton={<CardSkeleton lineCount={2} />}>
      {({ rewardIdr, quota, rewardsIdr, feePct, feeIdr, totalIdr }) => (
        <Card aria-busy={!quote.current} className={quote.current ? '' : 'opacity-60'}>
          {heading}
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
        </Card>
      )}
    </QueryContent>
  )
}
