import { desc, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { getMonth } from '../../lib/months.js'
import { recaps, type Recap } from './tables.js'

/** Returns the recap that screens show by default: the current month's, else the latest. */
export async function findDisplayedRecap(
  context: Context,
  agencyId: string,
  timeZone: string,
): Promise<Recap | undefined> {
  const isCurrentMonth = eq(recaps.month, getMonth(context.clock.now(), timeZone))
  const [recap] = await context.db
    .select()
    .from(recaps)
    .where(eq(recaps.agencyId, agencyId))
    .orderBy(desc(isCurrentMonth), desc(recaps.month))
    .limit(1)
  return recap
}
