import { desc, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { getMonth } from '../../lib/months.js'
import { recaps, type Recap } from './tables.js'

/** Screens show the first recap in this order by default: the current month's, else the latest. */
const DISPLAY_ORDER = [desc(eq(recaps.month, sql.placeholder('currentMonth'))), desc(recaps.month)]

const isOfAgency = eq(recaps.agencyId, sql.placeholder('agencyId'))

const figureColumns = {
  month: recaps.month,
  isProvisional: recaps.isProvisional,
  royaltyIdr: recaps.royaltyIdr,
  commissionIdr: recaps.commissionIdr,
  diamonds: recaps.diamonds,
  liveMinutes: recaps.liveMinutes,
}

export type MonthlyFigures = Pick<Recap, keyof typeof figureColumns>

const displayedRecapQuery = definePreparedQuery('displayed_recap', (db) =>
  db
    .select()
    .from(recaps)
    .where(isOfAgency)
    .orderBy(...DISPLAY_ORDER)
    .limit(1),
)

const monthlyFiguresQuery = definePreparedQuery('monthly_figures', (db) =>
  db
    .select(figureColumns)
    .from(recaps)
    .where(isOfAgency)
    .orderBy(...DISPLAY_ORDER),
)

export async function findDisplayedRecap(
  context: Context,
  agencyId: string,
  timeZone: string,
): Promise<Recap | undefined> {
  const currentMonth = getMonth(context.clock.now(), timeZone)
  const [recap] = await displayedRecapQuery(context.db).execute({ agencyId, currentMonth })
  return recap
}

/** Lists the main figures of every month: the displayed one, then the others from the latest. */
export function listMonthlyFigures(
  context: Context,
  agencyId: string,
  timeZone: string,
): Promise<MonthlyFigures[]> {
  const currentMonth = getMonth(context.clock.now(), timeZone)
  return monthlyFiguresQuery(context.db).execute({ agencyId, currentMonth })
}
