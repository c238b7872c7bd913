import { createRequest } from './request'
import type { BodyOf, ItemOf, ResponseOf } from './types'

export type EventSummary = ItemOf<'/events'>
export type EventDetail = ResponseOf<'get', '/events/{id}'>
export type EventStatus = EventSummary['status']
export type EventMetric = EventSummary['metric']
export type EventInput = BodyOf<'post', '/events'>
export type LeaderboardEntry = ItemOf<'/events/{id}/leaderboard'>

export const eventsApi = {
  listEvents: (status: EventStatus) => createRequest('get', '/events', { query: { status } }),
  getEvent: (id: string) => createRequest('get', '/events/{id}', { params: { id } }),
  listEntries: (id: string) => createRequest('get', '/events/{id}/leaderboard', { params: { id } }),
  createEvent: (body: EventInput) => createRequest('post', '/events', { body }),
  updateEvent: (id: string, body: EventInput) =>
    createRequest('put', '/events/{id}', { params: { id }, body }),
  cancelEvent: (id: string) => createRequest('delete', '/events/{id}', { params: { id } }),
}
