import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Promotion } from '@/api/promotions'
import { Badge } from '@/components/primitives/Badge'
import { Card } from '@/components/primitives/Card'
import { Pressable } from '@/components/primitives/Pressable'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { formatRupiah } from '@/lib/format'
import { BannerImageView } from './BannerImageView'
import { isRefunded, STATUS_TONES } from './promotion-status'

/** With `onPress`, the card is a list item: it shortens the title and adds a rejection's reason. */
type Props = { promotion: Promotion; onPress?: () => void }

export function PromotionCard({ promotion, onPress }: Props) {
  const { t } = useTranslation()
  const { title, imageUrl, status, days, remainingDays, costIdr } = promotion
  const duration =
    remainingDays === null
      ? t('promotions.days', { count: days })
      : t('promotions.daysLeft', { count: days, remainingDays })
  const cost = isRefunded(promotion) ? t('promotions.refunded', { costIdr }) : formatRupiah(costIdr)
  const summary = `${duration} · ${cost}`
  const statusLabel = t(`promotions.statuses.${status}`)
  const reason = onPress ? promotion.reason : null
  const card = (
    <Card variant="flush">
      <BannerImageView imageUrl={imageUrl} />
      <View className="gap-1 px-4 py-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={onPress ? 2 : undefined}>
              {title}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {summary}
            </Text>
          </View>
          <Badge label={statusLabel} tone={STATUS_TONES[status]} />
        </View>
        {reason ? (
          <Text variant="footnote" color="accent" numberOfLines={2}>
            {reason}
          </Text>
        ) : null}
      </View>
    </Card>
  )
  if (!onPress) return card
  return (
    <Pressable
      label={[title, statusLabel, summary, reason].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      {card}
    </Pressable>
  )
}

export function PromotionCardSkeleton() {
  return (
    <Card variant="flush">
      <BannerImageView imageUrl={null} />
      <View className="gap-2 p-4">
        <Skeleton className="h-3.5 w-3/5" />
        <Skeleton className="h-3 w-2/5" />
      </View>
    </Card>
  )
}
