import { useTranslation } from 'react-i18next'
import { QuoteCard } from '@/components/features/common/QuoteCard'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatRupiah } from '@/lib/format'
import { useFormQuote, type PromotionControl } from './promotion-form'

type Props = { control: PromotionControl }

export function PromotionCost({ control }: Props) {
  const { t } = useTranslation()
  const quote = useFormQuote(control)
  if (!quote.hasValidDays) return null
  return (
    <QuoteCard title={t('promotions.cost.title')} query={quote.query} isStale={!quote.current}>
      {({ days, dayPriceIdr, costIdr }) => (
        <>
          <ValueRow label={t('promotions.cost.dayPrice')} value={formatRupiah(dayPriceIdr)} />
          <ValueRow
            isTotal
            label={t('promotions.cost.total', { count: days })}
            value={formatRupiah(costIdr)}
          />
          <Text variant="footnote" color="textSecondary">
            {t('promotions.cost.note')}
          </Text>
        </>
      )}
    </QuoteCard>
  )
}
