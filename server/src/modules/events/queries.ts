import { and, eq } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { createKeyset, type Page } from '../../http/pagination.js'
import { listEntries, listEntriesByEvent } from './leaderboard.js'
import {
  LIVE_ENTRY_COUNT,
  type eventDetailOutput,
  type eventsQuery,
  type eventSummaryOutput,
} from './schemas.js'
import { createStatusCondition, getEventStatus } from './status.js'
import { events, type AgencyEvent } from './tables.js'

const LIST_ORDERS = {
  scheduled: { field: 'startAt', direction: 'asc' },
  running: { field: 'endAt', direction: 'asc' },
  finished: { field: 'endAt', direction: 'desc' },
  all: { field: 'startAt', direction: 'desc' },
} as const

export async function getEvent(
  context: Context,
  agencyId: string,
  id: string,
): Promise<AgencyEvent> {
  const rows = await context.db
    .select()
    .from(events)
    .where(and(eq(events.agencyId, agencyId), eq(events.id, id)))
  return requireRow(rows, 'event')
}

/** For platform routes, which are not limited to one agency. */
export async function getEventOfAnyAgency(context: Context, id: string): Promise<AgencyEvent> {
  return requireRow(await context.db.select().from(events).where(eq(events.id, id)), 'event')
}

export async function getEventDetail(
  context: Context,
  event: AgencyEvent,
): Promise<z.input<typeof eventDetailOutput>> {
  const serverTime = context.clock.now()
  return {
    ...event,
    serverTime,
    status: getEventStatus(event, serverTime),
    entries: await listEntries(context, event, LIVE_ENTRY_COUNT),
  }
}

export async function listEvents(
  context: Context,
  agencyId: string,
  query: z.output<typeof eventsQuery>,
): Promise<Page<z.input<typeof eventSummaryOutput>>> {
  const now = context.clock.now()
  const { field, direction } = LIST_ORDERS[query.status ?? 'all']
  const keyset = createKeyset(query, direction, [events[field], events.id])
  const statusCondition = query.status && createStatusCondition(query.status, now)
  const rows = await context.db
    .select()
    .from(events)
    .where(and(eq(events.agencyId, agencyId), statusCondition, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  const { items, nextCursor } = keyset.toPage(rows, (row) => [row[field], row.id])
  const leaders = await listEntriesByEvent(context, items, 1)
  return {
    nextCursor,
    items: items.map((event) => ({
      ...event,
      status: getEventStatus(event, now),
      leader: leaders.get(event.id)?.[0] ?? null,
    })),
  }
}
