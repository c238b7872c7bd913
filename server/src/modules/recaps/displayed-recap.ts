import { desc, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { getMonth } from '../../lib/months.js'
import { recaps, type Recap } from './tables.js'

const displayedRecapQuery = definePreparedQuery('displayed_recap', (db) =>
  db
    .select()
    .from(recaps)
    .where(eq(recaps.agencyId, sql.placeholder('agencyId')))
    .orderBy(desc(eq(recaps.month, sql.placeholder('currentMonth'))), desc(recaps.month))
    .limit(1),
)

/** Returns the recap that screens show by default: the current month's, else the latest. */
export async function findDisplayedRecap(
  context: Context,
  agencyId: string,
  timeZone: string,
): Promise<Recap | undefined> {
  const currentMonth = getMonth(context.clock.now(), timeZone)
  const [recap] = await displayedRecapQuery(context.db).execute({ agencyId, currentMonth })
  return recap
}
