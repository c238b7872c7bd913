import { useTranslation } from 'react-i18next'
import { QueryContent } from '@/components/features/common/QueryContent'
import { createShareText } from '@/components/features/events/event-format'
import { EventCountdown } from '@/components/features/events/EventCountdown'
import { EventTerms } from '@/components/features/events/EventTerms'
import { Leaderboard } from '@/components/features/events/Leaderboard'
import { PodiumSkeleton } from '@/components/features/events/Podium'
import { ScheduledEventActions } from '@/components/features/events/ScheduledEventActions'
import { IconButton } from '@/components/primitives/IconButton'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useOwner } from '@/hooks/account'
import { useEvent } from '@/hooks/events'
import { useDeviceActions } from '@/hooks/useDeviceActions'
import type { ScreenProps } from '@/navigation/types'

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const { t } = useTranslation()
  const { shareText } = useDeviceActions()
  const { agency } = useOwner()
  const query = useEvent(route.params.id)
  const event = query.data
  return (
    <ScrollingScreen
      title={event?.name ?? t('events.title')}
      query={query}
      actions={
        event && (
          <IconButton
            icon="share"
            label={t('events.share.action')}
            onPress={() => shareText(createShareText(event, agency.name))}
          />
        )
      }
      footer={event?.status === 'scheduled' && <ScheduledEventActions event={event} />}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <PodiumSkeleton />
            <RowsSkeleton />
          </>
        }
      >
        {(event) => (
          <>
            <EventCountdown event={event} receivedAt={query.dataUpdatedAt} />
            {event.status !== 'scheduled' && <Leaderboard key={event.id} event={event} />}
            <EventTerms event={event} />
          </>
        )}
      </QueryContent>
    </ScrollingScreen>
  )
}
