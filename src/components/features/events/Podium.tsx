import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import type { EventDetail, EventMetric, LeaderboardEntry } from '@/api/events'
import { Avatar } from '@/components/primitives/Avatar'
import { Pressable } from '@/components/primitives/Pressable'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { navigateTo } from '@/navigation/navigate'
import { findPrize, formatScore } from './event-format'

/** From left to right. */
const STEPS = [
  { rank: 2, heightClass: 'min-h-[76px]' },
  { rank: 1, heightClass: 'min-h-[104px]' },
  { rank: 3, heightClass: 'min-h-[58px]' },
]

export const PODIUM_SIZE = STEPS.length

/** A name has one line, which keeps the ranks' heights in order. Below this width it is smaller. */
const MIN_WIDTH_FOR_LARGE_NAMES = 360

type StepProps = Partial<LeaderboardEntry> & {
  rank: number
  heightClass: string
  metric: EventMetric
  prize: string | undefined
}

const PodiumStep = memo(function PodiumStep(props: StepProps) {
  const { t } = useTranslation()
  const { rank, creatorId, value = 0, prize, displayName = t('events.vacantRank') } = props
  const { width, fontScale } = useWindowDimensions()
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_LARGE_NAMES
  const isFirst = rank === 1
  const color = isFirst ? 'onAccent' : 'text'
  const score = formatScore(value, props.metric)
  return (
    <Pressable
      label={[t('events.rank', { rank }), displayName, score, prize].filter(Boolean).join(', ')}
      disabled={!creatorId}
      onPress={() => creatorId && navigateTo('CreatorProfile', { id: creatorId })}
      className="flex-1 items-center"
    >
      <Avatar
        {...(creatorId ? { name: displayName } : { icon: 'user' })}
        tone={isFirst ? 'accent' : 'neutral'}
      />
      <Text
        variant={isNarrow ? 'footnoteStrong' : 'bodyStrong'}
        numberOfLines={1}
        className="mt-1 max-w-full"
      >
        {displayName}
      </Text>
      <Text variant="footnote" color="textSecondary" numberOfLines={1}>
        {score}
      </Text>
      <View
        className={`mt-1.5 items-center justify-center self-stretch rounded-t p-1 ${props.heightClass} ${isFirst ? 'bg-accent' : 'bg-surfaceMuted'}`}
      >
        <Text variant="title" color={color}>
          {rank}
        </Text>
        {prize ? (
          <Text variant="footnote" color={color} numberOfLines={2} className="text-center">
            {prize}
          </Text>
        ) : null}
      </View>
    </Pressable>
  )
})

type Props = { event: EventDetail }

export function Podium({ event }: Props) {
  return (
    <View className="flex-row items-end gap-2">
      {STEPS.map((step) => (
        <PodiumStep
          key={step.rank}
          {...event.entries[step.rank - 1]}
          {...step}
          metric={event.metric}
          prize={findPrize(event, step.rank)}
        />
      ))}
    </View>
  )
}

export function PodiumSkeleton() {
  return (
    <View className="mt-8 flex-row items-end gap-2">
      {STEPS.map(({ rank, heightClass }) => (
        <View key={rank} className="flex-1 items-center gap-3">
          <View className="size-10 rounded-full bg-surfaceMuted" />
          <Skeleton className="h-6 w-3/5" />
          <Skeleton className={`self-stretch ${heightClass}`} />
        </View>
      ))}
    </View>
  )
}
