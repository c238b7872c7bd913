import { max } from 'date-fns'
import { and, eq, gt, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { ApiError } from '../../http/errors.js'
import { getEvent } from './queries.js'
import type { EventInput } from './schemas.js'
import { events, type AgencyEvent } from './tables.js'

/** A `startAt` in the past becomes `now`, since earlier activity is not kept. */
function normalizeEvent(input: EventInput, now: Date): EventInput {
  if (input.endAt <= input.startAt) {
    throw new ApiError(422, 'event_end_before_start', 'endAt must be after startAt.')
  }
  if (input.endAt <= now) {
    throw new ApiError(422, 'event_end_in_past', 'endAt must be in the future.')
  }
  const prizes = input.prizes.toSorted((first, second) => first.rank - second.rank)
  const duplicate = prizes.find((tier, index) => tier.rank === prizes[index - 1]?.rank)
  if (duplicate) {
    const { rank } = duplicate
    throw new ApiError(422, 'duplicate_prize_rank', `prizes has rank ${rank} twice.`, { rank })
  }
  return { ...input, prizes, startAt: max([input.startAt, now]) }
}

function matchScheduledEvent(context: Context, id: string): SQL | undefined {
  return and(eq(events.id, id), gt(events.startAt, context.clock.now()))
}

function requireScheduledEvent(rows: AgencyEvent[]): AgencyEvent {
  const [event] = rows
  if (!event) throw new ApiError(409, 'event_started', 'The event has already started.')
  return event
}

export async function createEvent(
  context: Context,
  agencyId: string,
  input: EventInput,
): Promise<AgencyEvent> {
  const fields = normalizeEvent(input, context.clock.now())
  return getFirstRow(
    await context.db
      .insert(events)
      .values({ ...fields, agencyId })
      .returning(),
  )
}

export async function updateEvent(
  context: Context,
  agencyId: string,
  id: string,
  input: EventInput,
): Promise<AgencyEvent> {
  await getEvent(context, agencyId, id)
  const fields = normalizeEvent(input, context.clock.now())
  return requireScheduledEvent(
    await context.db.update(events).set(fields).where(matchScheduledEvent(context, id)).returning(),
  )
}

export async function cancelEvent(context: Context, agencyId: string, id: string): Promise<void> {
  await getEvent(context, agencyId, id)
  requireScheduledEvent(
    await context.db.delete(events).where(matchScheduledEvent(context, id)).returning(),
  )
}
