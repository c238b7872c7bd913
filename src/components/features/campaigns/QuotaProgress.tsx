import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Campaign } from '@/api/campaigns'
import { ProgressBar } from '@/components/primitives/ProgressBar'
import { Text } from '@/components/primitives/Text'
import { formatDate } from '@/lib/dates'

export function describeQuota({ status, approvedCount, quota }: Campaign, t: TFunction): string {
  return status === 'draft'
    ? t('campaigns.progress.quota', { quota })
    : t('campaigns.progress.approved', { approvedCount, quota })
}

export function describeSchedule(campaign: Campaign, t: TFunction): string {
  if (campaign.status === 'closed') {
    return t('campaigns.progress.closed', { date: formatDate(campaign.statusChangedAt) })
  }
  const hasEnded = campaign.status === 'published' && !campaign.isAcceptingSubmissions
  return t(hasEnded ? 'campaigns.progress.ended' : 'campaigns.progress.ends', {
    date: formatDate(campaign.deadline),
  })
}

type Props = { campaign: Campaign }

export function QuotaProgress({ campaign }: Props) {
  const { t } = useTranslation()
  const fraction = campaign.approvedCount / campaign.quota
  const unfilledColor = campaign.status === 'closed' ? 'text' : 'accent'
  return (
    <View className="gap-2">
      {campaign.status !== 'draft' && (
        <ProgressBar
          label={describeQuota(campaign, t)}
          fraction={fraction}
          color={fraction === 1 ? 'success' : unfilledColor}
        />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="footnoteStrong">{describeQuota(campaign, t)}</Text>
        <Text variant="footnote" color="textSecondary">
          {describeSchedule(campaign, t)}
        </Text>
      </View>
    </View>
  )
}
