import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Recap } from '@/api/recaps'
import { Button } from '@/components/primitives/Button'
import { Card } from '@/components/primitives/Card'
import { Figure } from '@/components/primitives/Figure'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatDecimal, formatRupiah } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'

type Props = { recap: Recap }

export function RecapTotalsCard({ recap: { totals, terms } }: Props) {
  const { t } = useTranslation()
  const percent = formatDecimal(terms.commissionPct)
  return (
    <Card variant="rows" className="pt-4">
      <Text variant="overline">{t('recaps.agencyCommission')}</Text>
      <Figure value={formatRupiah(totals.commissionIdr)} />
      <View
        accessible
        role="img"
        aria-label={t('recaps.commissionShare', { percent })}
        className="my-2 h-2 flex-row gap-0.5"
      >
        <View className="bg-accent" style={{ flexGrow: terms.commissionPct }} />
        <View className="bg-text" style={{ flexGrow: 100 - terms.commissionPct }} />
      </View>
      <ValueRow label={t('recaps.royalty')} value={formatRupiah(totals.royaltyIdr)} />
      <ValueRow label={t('recaps.bonuses')} value={formatRupiah(totals.bonusIdr)} />
      <ValueRow label={t('recaps.deductions')} value={formatRupiah(-totals.deductionIdr)} />
      <ValueRow label={t('recaps.netToCreators')} value={formatRupiah(totals.netIdr)} isTotal />
      <View className="flex-row items-center gap-3">
        <Text variant="footnote" color="textSecondary" className="flex-1">
          {t('recaps.terms', { rate: formatDecimal(terms.rateIdr), percent })}
        </Text>
        <Button
          variant="link"
          label={t('recaps.bonusLevels')}
          onPress={() => navigateTo('BonusLevels')}
        />
      </View>
    </Card>
  )
}
