import { useTranslation } from 'react-i18next'
import { findPrize } from '@/components/features/events/event-format'
import { LeaderboardRow } from '@/components/features/events/LeaderboardRow'
import { EmptyState } from '@/components/primitives/EmptyState'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { PagedList } from '@/components/sections/PagedList'
import { PendingScreen } from '@/components/sections/PendingScreen'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useEvent, useEventRanking } from '@/hooks/events'
import { formatRecentTime } from '@/lib/dates'
import type { ScreenProps } from '@/navigation/types'

/** Every participant, as of the latest refresh. Socket updates cover only the top 20. */
export function EventRankingScreen({ route }: ScreenProps<'EventRanking'>) {
  const { t } = useTranslation()
  const eventQuery = useEvent(route.params.id)
  const ranking = useEventRanking(route.params.id)
  const event = eventQuery.data
  const title = t('events.fullRanking')
  if (!event) return <PendingScreen title={title} query={eventQuery} skeleton={<RowsSkeleton />} />

  const heading =
    event.status === 'running' && ranking.data
      ? t('events.rankingAsOf', { name: event.name, time: formatRecentTime(ranking.dataUpdatedAt) })
      : event.name
  return (
    <ScreenFrame title={title} query={ranking}>
      <PagedList
        query={ranking}
        getKey={(entry) => String(entry.rank)}
        renderItem={(entry) => (
          <LeaderboardRow {...entry} metric={event.metric} prize={findPrize(event, entry.rank)} />
        )}
        header={<SectionLabel label={heading} />}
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
    </ScreenFrame>
  )
}
