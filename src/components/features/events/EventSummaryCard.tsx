import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { EventSummary } from '@/api/events'
import { Avatar } from '@/components/primitives/Avatar'
import { Card } from '@/components/primitives/Card'
import { Divider } from '@/components/primitives/Divider'
import { ListRow } from '@/components/primitives/ListRow'
import { Pressable } from '@/components/primitives/Pressable'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { navigateTo } from '@/navigation/navigate'
import { formatPeriod, formatScore } from './event-format'
import { EventStatusBadge } from './EventStatusBadge'

type Props = { event: EventSummary }

export function EventSummaryCard({ event }: Props) {
  const { t } = useTranslation()
  const { name, status, metric, leader, prizes } = event
  const topPrize = prizes[0]?.prize ?? ''
  const leaderCaption = t(status === 'finished' ? 'events.winner' : 'events.leader')
  const label = [name, formatPeriod(event), leader && `${leaderCaption} ${leader.displayName}`]
  return (
    <Pressable
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigateTo('EventDetail', { id: event.id })}
    >
      <Card variant="rows">
        <View className="gap-1 pb-3 pt-4">
          <View className="flex-row items-center justify-between gap-3">
            <Text variant="overline" className="shrink">
              {formatPeriod(event)}
            </Text>
            <EventStatusBadge status={status} />
          </View>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {t(`events.goals.${metric}`)} · {t('events.prizeCount', { count: prizes.length })}
          </Text>
        </View>
        <Divider />
        {leader ? (
          <ListRow
            leading={<Avatar name={leader.displayName} tone="accent" />}
            title={leader.displayName}
            description={leaderCaption}
            value={formatScore(leader.value, metric)}
          />
        ) : (
          <ListRow
            leading={<Avatar icon="gift" tone="warning" />}
            title={topPrize}
            description={t('events.topPrize')}
          />
        )}
      </Card>
    </Pressable>
  )
}

export function EventSummaryCardSkeleton() {
  return (
    <Card className="gap-3">
      <Skeleton className="h-3 w-1/3" />
      <Skeleton className="h-6 w-3/5" />
      <Skeleton className="h-3 w-2/5" />
      <Divider />
      <View className="flex-row items-center gap-3">
        <View className="size-10 rounded-full bg-surfaceMuted" />
        <Skeleton className="h-3.5 w-2/5" />
      </View>
    </Card>
  )
}
