import type { UseQueryResult } from '@tanstack/react-query'
import { notificationsApi, type InboxFilter, type InboxItem } from '@/api/notifications'
import { createQueryOptions, queryClient } from '@/api/query-client'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

const READ_STATE_PREFIXES = ['/notifications', '/badges']

export function useInbox(filter: InboxFilter): ListQuery<InboxItem> {
  return useApiList(notificationsApi.listItems(filter))
}

export function useInboxItem(id: string): UseQueryResult<InboxItem> {
  return useApiQuery(notificationsApi.getItem(id))
}

/** A list's item has its full text, so its own screen opens at once, also offline. */
export function cacheInboxItem(item: InboxItem, updatedAt: number): void {
  const { queryKey } = createQueryOptions(notificationsApi.getItem(item.id))
  queryClient.setQueryData(queryKey, item, { updatedAt })
}

/** A failure is not shown: the item just stays unread, and its record opens regardless. */
export function useMarkRead(): Write<string> {
  return useWrite({
    request: notificationsApi.markRead,
    showsErrorInline: true,
    invalidates: READ_STATE_PREFIXES,
  })
}

export function useMarkAllRead(): Write<void> {
  return useWrite({ request: notificationsApi.markAllRead, invalidates: READ_STATE_PREFIXES })
}
