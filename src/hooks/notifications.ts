import type { UseQueryResult } from '@tanstack/react-query'
import { notificationsApi, type InboxFilter, type InboxItem } from '@/api/notifications'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

const READ_STATE_PREFIXES = ['/notifications', '/badges']

export function useInbox(filter: InboxFilter): ListQuery<InboxItem> {
  return useApiList(notificationsApi.listItems(filter))
}

export function useInboxItem(id: string): UseQueryResult<InboxItem> {
  return useApiQuery(notificationsApi.getItem(id))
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
