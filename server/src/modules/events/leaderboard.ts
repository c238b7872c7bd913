import { sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { bindArray } from '../../db/rows.js'
import type { Page } from '../../http/pagination.js'
import type { LeaderboardEntry, leaderboardQuery } from './schemas.js'
import type { AgencyEvent } from './tables.js'

type ScoreRow = Pick<LeaderboardEntry, 'creatorId' | 'handle' | 'displayName'> & {
  eventId: string
  score: string
}

function toValue(event: AgencyEvent, score: number): number {
  return event.metric === 'hours' ? Math.floor((score * 100) / 60) / 100 : score
}

/** Reads the same range of ranks for each of `events`, in one statement, keyed by event id. */
export async function listEntriesByEvent(
  context: Context,
  events: AgencyEvent[],
  limit: number,
  offset = 0,
): Promise<Map<string, LeaderboardEntry[]>> {
  const eventIds = events.map((event) => event.id)
  const { rows } = await context.db.execute<ScoreRow>(sql`
    select event.id as "eventId", creators.id as "creatorId", creators.handle,
      creators.display_name as "displayName", ranked.score
    from unnest(${bindArray(eventIds, 'uuid')}) as event (id)
    cross join lateral (
      select creator_id, score, reached_at from event_scores
      where event_id = event.id
      order by score desc, reached_at, creator_id
      limit ${limit} offset ${offset}
    ) as ranked
    join creators on creators.id = ranked.creator_id
    order by ranked.score desc, ranked.reached_at, ranked.creator_id
  `)
  const toEntries = (event: AgencyEvent): LeaderboardEntry[] =>
    rows
      .filter((row) => row.eventId === event.id)
      .map(({ creatorId, handle, displayName, score }, index) => ({
        rank: offset + index + 1,
        creatorId,
        handle,
        displayName,
        value: toValue(event, Number(score)),
      }))
  return new Map(events.map((event) => [event.id, toEntries(event)]))
}

export async function listEntries(
  context: Context,
  event: AgencyEvent,
  limit: number,
  offset = 0,
): Promise<LeaderboardEntry[]> {
  return (await listEntriesByEvent(context, [event], limit, offset)).get(event.id) ?? []
}

/** The cursor is the previous page's last rank: a keyset would still have to count the rows above. */
export async function getLeaderboardPage(
  context: Context,
  event: AgencyEvent,
  { limit, cursor }: z.output<typeof leaderboardQuery>,
): Promise<Page<LeaderboardEntry>> {
  const offset = Number(cursor ?? 0)
  const entries = await listEntries(context, event, limit + 1, offset)
  return {
    items: entries.slice(0, limit),
    nextCursor: entries.length > limit ? String(offset + limit) : null,
  }
}
