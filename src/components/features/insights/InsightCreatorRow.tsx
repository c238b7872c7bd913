import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { CreatorInsight } from '@/api/insights'
import { CreatorStatusBadge } from '@/components/features/creators/CreatorStatusBadge'
import { RowAvatar } from '@/components/features/creators/RowAvatar'
import { ListRow } from '@/components/primitives/ListRow'
import { navigateTo } from '@/navigation/navigate'
import { describeInsight } from './insight-texts'
import { InsightMessageButton } from './InsightMessageButton'

type Props = { item: CreatorInsight }

export function InsightCreatorRow({ item }: Props) {
  const { t } = useTranslation()
  const { creatorId, displayName, status } = item
  // The button is beside the row, since a screen reader cannot reach one inside another.
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={<RowAvatar name={displayName} />}
          title={displayName}
          titleAccessory={status !== 'active' && <CreatorStatusBadge status={status} />}
          description={describeInsight(t, item).description}
          descriptionLineCount={4}
          trailing={false}
          onPress={() => navigateTo('CreatorProfile', { id: creatorId })}
        />
      </View>
      <InsightMessageButton item={item} />
    </View>
  )
}
