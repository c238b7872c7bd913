import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Submission } from '@/api/campaigns'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Text } from '@/components/primitives/Text'

type Props = {
  batch: Submission[]
  /** How many more approvals the quota allows. */
  remainingCount: number
  /** `card` decides one submission, `footer` the selection. */
  placement: 'card' | 'footer'
  onApprove: (batch: Submission[]) => void
  onReject: (batch: Submission[]) => void
}

export function DecisionButtons({ batch, remainingCount, placement, onApprove, onReject }: Props) {
  const { t } = useTranslation()
  const isFooter = placement === 'footer'
  const exceedsQuota = batch.length > remainingCount
  const getLabels = (label: string): { label: string; accessibilityLabel?: string } =>
    isFooter
      ? { label: `${label} ${batch.length}` }
      : { label, accessibilityLabel: `${label}, ${batch[0]?.displayName}` }
  return (
    <>
      {exceedsQuota && (
        <Text variant="footnote" color="accent">
          {t('campaigns.errors.quota_reached', { count: remainingCount })}
        </Text>
      )}
      <View className="flex-row gap-2">
        <WriteButton
          {...getLabels(t('campaigns.review.reject'))}
          size={isFooter ? 'large' : 'medium'}
          onPress={() => onReject(batch)}
          className="flex-1"
        />
        <WriteButton
          {...getLabels(t('campaigns.review.approve'))}
          variant={isFooter ? 'accent' : 'solid'}
          size={isFooter ? 'large' : 'medium'}
          isDisabled={exceedsQuota}
          onPress={() => onApprove(batch)}
          className="flex-1"
        />
      </View>
    </>
  )
}
