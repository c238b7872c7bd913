import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import {
  eventsApi,
  type EventDetail,
  type EventInput,
  type EventStatus,
  type EventSummary,
  type LeaderboardEntry,
} from '@/api/events'
import { createQueryOptions, queryClient } from '@/api/query-client'
import type { SocketEvents } from '@/api/types'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

const MIN_REFETCH_DELAY_MS = 1000
const MAX_REFETCH_DELAY_MS = 60_000

const getEventKey = (id: string) => createQueryOptions(eventsApi.getEvent(id)).queryKey

/** No socket event reports a start or an end, so the event is refetched just after each. */
function getRefetchDelay(event: EventDetail | undefined): number | false {
  if (!event || event.status === 'finished') return false
  const nextChange = event.status === 'scheduled' ? event.startAt : event.endAt
  const remainingMs = Date.parse(nextChange) - Date.parse(event.serverTime)
  return Math.min(MAX_REFETCH_DELAY_MS, remainingMs + MIN_REFETCH_DELAY_MS)
}

/** Patches a cached event. An update that is older than the cached leaderboard changes nothing. */
export function applyLeaderboardUpdate({
  eventId,
  ...leaderboard
}: SocketEvents['leaderboard:update']): void {
  const queryKey = getEventKey(eventId)
  const patchEvent = (): void =>
    void queryClient.setQueryData(queryKey, (event) =>
      event && event.status !== 'finished' && leaderboard.sequence > event.sequence
        ? { ...event, ...leaderboard, status: 'running' as const }
        : undefined,
    )
  patchEvent()
  // An in-flight response may be older than this update.
  const query = queryClient.getQueryCache().find({ queryKey })
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(patchEvent, () => {})
}

export function useEvents(status: EventStatus): ListQuery<EventSummary> {
  return useApiList(eventsApi.listEvents(status))
}

export function useEvent(id: string): UseQueryResult<EventDetail> {
  return useApiQuery(eventsApi.getEvent(id), {
    refetchInterval: (query) => getRefetchDelay(query.state.data),
  })
}

export function useEventRanking(id: string): ListQuery<LeaderboardEntry> {
  return useApiList(eventsApi.listEntries(id))
}

/** Updates the event `id`, or creates one if `id` is undefined. */
export function useSaveEvent(
  id: string | undefined,
  onSuccess: (event: EventDetail) => void,
): Write<EventInput, EventDetail> {
  const { t } = useTranslation()
  return useWrite({
    request: (input: EventInput) =>
      id ? eventsApi.updateEvent(id, input) : eventsApi.createEvent(input),
    invalidates: ['/events'],
    successMessage: () => t(id ? 'events.form.saved' : 'events.form.created'),
    onSuccess(event) {
      queryClient.setQueryData(getEventKey(event.id), event)
      onSuccess(event)
    },
  })
}

export function useCancelEvent(id: string, onSuccess: () => void): Write<void> {
  const { t } = useTranslation()
  return useWrite({
    request: () => eventsApi.cancelEvent(id),
    showsErrorInline: true,
    invalidates: ['/events'],
    successMessage: () => t('events.cancel.done'),
    onSuccess,
  })
}
