import { setTimeout as sleep } from 'node:timers/promises'
import { and, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { idSchema } from '../../http/schemas.js'
import { defineSocketEvent, emitToAgency } from '../../realtime/event.js'
import { listEntries } from './leaderboard.js'
import { LIVE_ENTRY_COUNT, liveLeaderboardOutput } from './schemas.js'
import { events } from './tables.js'

export const MIN_BROADCAST_INTERVAL_MS = 200

export const leaderboardUpdateEvent = defineSocketEvent({
  name: 'leaderboard:update',
  summary: `The top ${LIVE_ENTRY_COUNT} of a running event, after a change`,
  payload: liveLeaderboardOutput.extend({ eventId: idSchema }),
})

/** `eventId:sequence` of the updates that this process is waiting to claim. */
const pendingClaims = new Set<string>()

async function claimAndEmitUpdate(
  context: Context,
  eventId: string,
  previousSequence: number,
): Promise<void> {
  const [event] = await context.db
    .update(events)
    .set({ sequence: previousSequence + 1, broadcastAt: sql`clock_timestamp()` })
    .where(and(eq(events.id, eventId), eq(events.sequence, previousSequence)))
    .returning()
  if (!event) return
  const entries = await listEntries(context, event, LIVE_ENTRY_COUNT)
  const serverTime = context.clock.now()
  if (serverTime >= event.endAt) return
  const payload = { eventId, entries, serverTime, sequence: event.sequence }
  emitToAgency(context, event.agencyId, leaderboardUpdateEvent, payload)
}

/**
 * Makes sure that an update with the changes committed so far is emitted, at most one per
 * `MIN_BROADCAST_INTERVAL_MS` across all processes. The next sequence number is claimed by
 * compare-and-swap. The process that claims it then reads the scores, the others' changes included.
 */
export async function broadcastLeaderboard(context: Context, eventId: string): Promise<void> {
  const [state] = await context.db
    .select({
      sequence: events.sequence,
      elapsedMs: sql<number | null>`
        extract(epoch from clock_timestamp() - ${events.broadcastAt})::float8 * 1000`,
    })
    .from(events)
    .where(eq(events.id, eventId))
  if (!state) return
  const claimKey = `${eventId}:${state.sequence}`
  if (pendingClaims.has(claimKey)) return
  pendingClaims.add(claimKey)
  try {
    const delayMs = MIN_BROADCAST_INTERVAL_MS - Math.max(0, state.elapsedMs ?? Infinity)
    if (delayMs > 0) await sleep(delayMs)
    if (!context.pool.ending) await claimAndEmitUpdate(context, eventId, state.sequence)
  } finally {
    pendingClaims.delete(claimKey)
  }
}
