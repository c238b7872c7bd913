import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Campaign } from '@/api/campaigns'
import { AvatarCardsSkeleton } from '@/components/features/common/AvatarCardsSkeleton'
import { Avatar } from '@/components/primitives/Avatar'
import { Badge } from '@/components/primitives/Badge'
import { Card } from '@/components/primitives/Card'
import { Pressable } from '@/components/primitives/Pressable'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { navigateTo } from '@/navigation/navigate'
import { CAMPAIGN_TYPE_ICONS } from './campaign-types'
import { describeQuota, describeSchedule, QuotaProgress } from './QuotaProgress'
import { RewardLine } from './RewardLine'

type Props = { campaign: Campaign }

export function CampaignCard({ campaign }: Props) {
  const { t } = useTranslation()
  const { id, title, type, status, rewardIdr, pendingCount, refundIdr } = campaign
  const pending = pendingCount > 0 && t('campaigns.list.toReview', { pendingCount })
  const refund = refundIdr > 0 && t('campaigns.list.refunded', { refundIdr })
  const details = [
    t(`campaigns.types.${type}.name`),
    t('campaigns.rewardEach', { rewardIdr }),
    pending,
    refund,
    describeQuota(campaign, t),
    describeSchedule(campaign, t),
  ]
  return (
    <Pressable
      label={[title, ...details].filter(Boolean).join(', ')}
      onPress={() => navigateTo(status === 'draft' ? 'CampaignForm' : 'CampaignDetail', { id })}
    >
      <Card className="gap-3">
        <View className="flex-row gap-3">
          <Avatar icon={CAMPAIGN_TYPE_ICONS[type]} />
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <RewardLine campaign={campaign} />
            {refund && (
              <Text variant="footnoteStrong" color="success">
                {refund}
              </Text>
            )}
            {pending && (
              <View className="mt-1.5 items-start">
                <Badge label={pending} tone="warning" />
              </View>
            )}
          </View>
        </View>
        <QuotaProgress campaign={campaign} />
      </Card>
    </Pressable>
  )
}

export function CampaignCardsSkeleton() {
  return (
    <AvatarCardsSkeleton>
      <Skeleton className="h-1.5" />
      <Skeleton className="h-3 w-1/3" />
    </AvatarCardsSkeleton>
  )
}
