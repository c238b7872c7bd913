import { useTranslation } from 'react-i18next'
import type { PromotionQuote } from '@/api/promotions'
import { Card } from '@/components/primitives/Card'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatRupiah } from '@/lib/format'

type Props = { quote: PromotionQuote }

export function PromotionCost({ quote: { days, dayPriceIdr, costIdr } }: Props) {
  const { t } = useTranslation()
  return (
    <Card>
      <Text variant="overline">{t('promotions.cost.title')}</Text>
      <ValueRow label={t('promotions.cost.dayPrice')} value={formatRupiah(dayPriceIdr)} />
      <ValueRow
        isTotal
        label={t('promotions.cost.total', { count: days })}
        value={formatRupiah(costIdr)}
      />
      <Text variant="footnote" color="textSecondary">
        {t('promotions.cost.note')}
      </Text>
    </Card>
  )
}
