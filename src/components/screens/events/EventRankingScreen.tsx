import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { QueryContent } from '@/components/features/common/QueryContent'
import { findPrize } from '@/components/features/events/event-format'
import { LeaderboardRow } from '@/components/features/events/LeaderboardRow'
import { EmptyState } from '@/components/primitives/EmptyState'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useEvent, useEventRanking } from '@/hooks/events'
import { formatRecentTime } from '@/lib/dates'
import type { ScreenProps } from '@/navigation/types'

/** Every participant, as of the latest refresh. Only the top of the board is live. */
export function EventRankingScreen({ route }: ScreenProps<'EventRanking'>) {
  const { t } = useTranslation()
  const eventQuery = useEvent(route.params.id)
  const ranking = useEventRanking(route.params.id)
  const event = eventQuery.data
  return (
    <ScreenFrame title={t('events.fullRanking')} query={ranking}>
      {event ? (
        <PagedList
          query={ranking}
          getKey={(entry) => String(entry.rank)}
          renderItem={(entry) => (
            <LeaderboardRow {...entry} metric={event.metric} prize={findPrize(event, entry.rank)} />
          )}
          header={
            <SectionLabel
              label={
                event.status === 'running' && ranking.data
                  ? t('events.rankingAsOf', {
                      name: event.name,
                      time: formatRecentTime(ranking.dataUpdatedAt),
                    })
                  : event.name
              }
            />
          }
          empty={
            <EmptyState
              icon="award"
              title={t('events.emptyRanking')}
              description={t(
                event.status === 'finished' ? 'events.noParticipants' : 'events.noActivity',
              )}
            />
          }
        />
      ) : (
        <View className="px-4">
          <QueryContent query={eventQuery} skeleton={<RowsSkeleton />}>
            {() => null}
          </QueryContent>
        </View>
      )}
    </ScreenFrame>
  )
}
