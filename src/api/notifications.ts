import { createRequest } from './request'
import type { BodyOf, ItemOf } from './types'

export type InboxItem = ItemOf<'/notifications'>
export type InboxFilter = 'all' | 'unread'

export const notificationsApi = {
  listItems: (filter: InboxFilter) => createRequest('get', '/notifications', { query: { filter } }),
  getItem: (id: string) => createRequest('get', '/notifications/{id}', { params: { id } }),
  markRead: (id: string) => createRequest('post', '/notifications/{id}/read', { params: { id } }),
  markAllRead: () => createRequest('post', '/notifications/read-all', {}),
  savePushDevice: (body: BodyOf<'put', '/push-device'>) =>
    createRequest('put', '/push-device', { body }),
}
