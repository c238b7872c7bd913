import { and, gt, lte, type SQL } from 'drizzle-orm'
import { events, type AgencyEvent } from './tables.js'

export const EVENT_STATUSES = ['scheduled', 'running', 'finished'] as const

export type EventStatus = (typeof EVENT_STATUSES)[number]

/** An event runs from `startAt`, included, to `endAt`, excluded. */
export function getEventStatus(event: AgencyEvent, now: Date): EventStatus {
  if (now < event.startAt) return 'scheduled'
  return now < event.endAt ? 'running' : 'finished'
}

export function createStatusCondition(status: EventStatus, now: Date): SQL | undefined {
  if (status === 'scheduled') return gt(events.startAt, now)
  if (status === 'finished') return lte(events.endAt, now)
  return and(lte(events.startAt, now), gt(events.endAt, now))
}
