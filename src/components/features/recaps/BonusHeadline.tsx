import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { BonusDetail } from '@/api/recaps'
import { Card } from '@/components/primitives/Card'
import { Figure } from '@/components/primitives/Figure'
import { Text } from '@/components/primitives/Text'
import { formatHours, formatInteger, formatRupiah } from '@/lib/format'

/** Above this, the three figures fit one row of a 320 pt screen only in smaller type. */
const MAX_DIAMONDS_IN_LARGE_TYPE = 999_999

type Props = { detail: BonusDetail }

/** A creator's net and level, and the figures that earned them. */
export function BonusHeadline({ detail }: Props) {
  const { t } = useTranslation()
  const { month, levelReached: level } = detail
  const valueVariant = detail.diamonds > MAX_DIAMONDS_IN_LARGE_TYPE ? 'subtitle' : 'title'
  const stats = [
    { label: t('recaps.bonus.diamonds'), value: formatInteger(detail.diamonds) },
    { label: t('recaps.bonus.liveMinutes'), value: formatHours(detail.liveMinutes) },
    { label: t('recaps.bonus.validDays'), value: formatInteger(detail.validDays) },
  ]
  return (
    <>
      <Card variant="inverse" className="gap-1">
        <View className="flex-row gap-3">
          <Text variant="overline" color="inverseTextSecondary" className="flex-1">
            {t('recaps.bonus.netOfMonth', { month })}
          </Text>
          <Text variant="overline" color="inverseText">
            {level === null ? t('recaps.bonus.noLevel') : t('recaps.level', { level })}
          </Text>
        </View>
        <Figure value={formatRupiah(detail.netIdr)} color="inverseText" />
      </Card>
      {/* Columns as wide as their content, because diamonds need far more room than days. */}
      <Card className="flex-row flex-wrap justify-between gap-2">
        {stats.map(({ label, value }) => (
          <View key={label} accessible>
            <Text variant="overline">{label}</Text>
            <Text variant={valueVariant}>{value}</Text>
          </View>
        ))}
      </Card>
    </>
  )
}
