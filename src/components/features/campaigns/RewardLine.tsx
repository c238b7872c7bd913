import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Campaign } from '@/api/campaigns'
import { Text } from '@/components/primitives/Text'

type Props = { campaign: Campaign }

/** The type and the reward are separate texts, so that a line never breaks inside the amount. */
export function RewardLine({ campaign: { type, rewardIdr } }: Props) {
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap gap-x-1">
      <Text variant="footnote" color="textSecondary">
        {t(`campaigns.types.${type}.name`)} ·
      </Text>
      <Text variant="footnote" color="textSecondary">
        {t('campaigns.rewardEach', { rewardIdr })}
      </Text>
    </View>
  )
}
