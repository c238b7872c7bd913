import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { EventMetric, LeaderboardEntry } from '@/api/events'
import { Avatar } from '@/components/primitives/Avatar'
import { Icon } from '@/components/primitives/Icon'
import { ListRow } from '@/components/primitives/ListRow'
import { Text } from '@/components/primitives/Text'
import { formatInteger } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'
import { formatScore } from './event-format'

function RankChange({ rankGain }: { rankGain: number }) {
  const color = rankGain > 0 ? 'success' : 'textSecondary'
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name={rankGain > 0 ? 'arrow-up' : 'arrow-down'} size="small" color={color} />
      <Text variant="footnote" color={color}>
        {Math.abs(rankGain)}
      </Text>
    </View>
  )
}

type Props = LeaderboardEntry & {
  metric: EventMetric
  prize: string | undefined
  /** The ranks gained in the row's latest rank change; negative for a loss. */
  rankGain?: number
}

/** All props are primitives, so an update renders only the rows that it changed. */
export const LeaderboardRow = memo(function LeaderboardRow(props: Props) {
  const { t } = useTranslation()
  const { rank, displayName, prize, rankGain } = props
  const score = formatScore(props.value, props.metric)
  const movement =
    rankGain && t(rankGain > 0 ? 'events.rankUp' : 'events.rankDown', { ranks: Math.abs(rankGain) })
  const label = [t('events.rank', { rank }), displayName, score, prize, movement]
  return (
    <ListRow
      leading={
        <View className="flex-row items-center gap-2">
          <Text variant="numeric" color="textSecondary" className="min-w-5">
            {formatInteger(rank)}
          </Text>
          <Avatar name={displayName} tone={prize ? 'warning' : 'neutral'} />
        </View>
      }
      title={displayName}
      description={prize ?? `@${props.handle}`}
      descriptionLineCount={1}
      value={score}
      trailing={rankGain ? <RankChange rankGain={rankGain} /> : undefined}
      accessibilityLabel={label.filter(Boolean).join(', ')}
      onPress={() => navigateTo('CreatorProfile', { id: props.creatorId })}
    />
  )
})
