import { and, count, eq, gte, ne, sql, type SQL } from 'drizzle-orm'
import { runInTransaction, type Context } from '../../context.js'
import { acquireAdvisoryLock } from '../../db/advisory-lock.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { getFirstRow } from '../../db/rows.js'
import { getMonth, getMonthStart } from '../../lib/months.js'
import { creatorCounts, creators, type CreatorCounts } from './tables.js'

const storedCountsQuery = definePreparedQuery('stored_creator_counts', (db) =>
  db
    .select()
    .from(creatorCounts)
    .where(eq(creatorCounts.agencyId, sql.placeholder('agencyId'))),
)

function lockCounts(context: Context, agencyId: string): Promise<void> {
  return acquireAdvisoryLock(context.db, `creator-counts:${agencyId}`)
}

function countWhere(...conditions: SQL[]): SQL<number> {
  return sql`${count()} filter (where ${and(...conditions)})`.mapWith(Number)
}

async function rebuildCounts(
  context: Context,
  agencyId: string,
  monthStart: Date,
): Promise<CreatorCounts> {
  await lockCounts(context, agencyId)
  const { status, ugcEnabled, joinedAt } = creators
  const rows = await context.db
    .select({
      active: countWhere(eq(status, 'active')),
      inactive: countWhere(eq(status, 'inactive')),
      left: countWhere(eq(status, 'left')),
      inactiveWithUgc: countWhere(eq(status, 'inactive'), eq(ugcEnabled, true)),
      joinedThisMonth: countWhere(ne(status, 'left'), gte(joinedAt, monthStart)),
    })
    .from(creators)
    .where(eq(creators.agencyId, agencyId))
  const counts = { ...getFirstRow(rows), agencyId, monthStart }
  await context.db
    .insert(creatorCounts)
    .values(counts)
    .onConflictDoUpdate({ target: creatorCounts.agencyId, set: counts })
  return counts
}

/** Returns `stored`, or counts again if it was invalidated or is from an earlier month. */
export async function ensureCurrentCounts(
  context: Context,
  agencyId: string,
  timeZone: string,
  stored: CreatorCounts | null,
): Promise<CreatorCounts> {
  const monthStart = getMonthStart(getMonth(context.clock.now(), timeZone), timeZone)
  if (stored?.monthStart.getTime() === monthStart.getTime()) return stored
  return runInTransaction(context, (context) => rebuildCounts(context, agencyId, monthStart))
}

export async function getCreatorCounts(
  context: Context,
  agencyId: string,
  timeZone: string,
): Promise<CreatorCounts> {
  const [stored = null] = await storedCountsQuery(context.db).execute({ agencyId })
  return ensureCurrentCounts(context, agencyId, timeZone, stored)
}

/**
 * Call it in any transaction that adds creators or changes their `status` or `ugcEnabled`, after
 * those writes. The lock keeps a rebuild from storing counts that miss them.
 */
export async function invalidateCreatorCounts(context: Context, agencyId: string): Promise<void> {
  await lockCounts(context, agencyId)
  await context.db.delete(creatorCounts).where(eq(creatorCounts.agencyId, agencyId))
}
