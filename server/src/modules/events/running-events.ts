import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { createStatusCondition } from './status.js'
import { events, type AgencyEvent } from './tables.js'

const MAX_EVENT_COUNT = 20

/** Lists the agency's running events that end soonest. */
export function listRunningEvents(context: Context, agencyId: string): Promise<AgencyEvent[]> {
  return context.db
    .select()
    .from(events)
    .where(
      and(eq(events.agencyId, agencyId), createStatusCondition('running', context.clock.now())),
    )
    .orderBy(events.endAt, events.id)
    .limit(MAX_EVENT_COUNT)
}
