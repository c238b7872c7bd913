import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { mapInChunks } from '../../lib/chunks.js'
import { shiftMonth, type Month } from '../../lib/months.js'
import { creators } from '../creators/tables.js'
import type { Performance } from '../recaps/calculation.js'
import { creatorMonths } from '../recaps/tables.js'
import type { CreatorFigures } from './ranking.js'

const NO_ACTIVITY: Performance = { diamonds: 0, liveMinutes: 0, validDays: 0 }

type MonthRow = Performance & { creatorId: string; commissionIdr: bigint }

/** Returns the figures of `month` by creator id. */
export async function loadMonthFigures(
  context: Context,
  agencyId: string,
  month: Month,
): Promise<Map<string, MonthRow>> {
  const { creatorId, diamonds, liveMinutes, validDays, commissionIdr } = creatorMonths
  const rows = await context.db
    .select({ creatorId, diamonds, liveMinutes, validDays, commissionIdr })
    .from(creatorMonths)
    .where(and(eq(creatorMonths.agencyId, agencyId), eq(creatorMonths.month, month)))
  return new Map(rows.map((row) => [row.creatorId, row]))
}

/** Loads every creator who has a row in `month` or in the month before it. */
export async function loadCreatorFigures(
  context: Context,
  agencyId: string,
  month: Month,
): Promise<CreatorFigures[]> {
  const currentRows = await loadMonthFigures(context, agencyId, month)
  const previousRows = await loadMonthFigures(context, agencyId, shiftMonth(month, -1))
  const formerCreators = await context.db
    .select({ id: creators.id })
    .from(creators)
    .where(and(eq(creators.agencyId, agencyId), eq(creators.status, 'left')))
  const formerCreatorIds = new Set(formerCreators.map(({ id }) => id))
  const creatorIds = new Set([...currentRows.keys(), ...previousRows.keys()])
  return mapInChunks([...creatorIds], (creatorId) => ({
    creatorId,
    hasLeft: formerCreatorIds.has(creatorId),
    commissionIdr: currentRows.get(creatorId)?.commissionIdr ?? 0n,
    current: currentRows.get(creatorId) ?? NO_ACTIVITY,
    previous: previousRows.get(creatorId) ?? NO_ACTIVITY,
  }))
}
