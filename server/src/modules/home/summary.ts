import { eq, sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { getFirstRow } from '../../db/rows.js'
import { shiftMonth } from '../../lib/months.js'
import type { Session } from '../auth/sessions.js'
import { levelTables } from '../bonus-levels/tables.js'
import { ensureCurrentCounts } from '../creators/counts.js'
import { creatorCounts } from '../creators/tables.js'
import { listMonthlyFigures, type MonthlyFigures } from '../recaps/displayed-recap.js'
import { findMissingReportMonth } from '../reports/reminder.js'
import { wallets } from '../wallet/tables.js'
import type { homeOutput } from './schemas.js'

const CHART_MONTH_COUNT = 12

const agencyStateQuery = definePreparedQuery('home_agency_state', (db) =>
  db
    .select({
      balanceIdr: wallets.balanceIdr,
      hasBonusLevels: sql<boolean>`coalesce(jsonb_array_length(${levelTables.levels}), 0) > 0`,
      storedCounts: creatorCounts,
    })
    .from(wallets)
    .leftJoin(levelTables, eq(levelTables.agencyId, wallets.agencyId))
    .leftJoin(creatorCounts, eq(creatorCounts.agencyId, wallets.agencyId))
    .where(eq(wallets.agencyId, sql.placeholder('agencyId'))),
)

/** Keeps the displayed month, which is the first of `allMonths`, and the 11 before it. */
function selectChartMonths(allMonths: MonthlyFigures[]): MonthlyFigures[] {
  const lastMonth = allMonths[0]?.month
  if (!lastMonth) return []
  const firstMonth = shiftMonth(lastMonth, 1 - CHART_MONTH_COUNT)
  return allMonths.filter(({ month }) => month >= firstMonth && month <= lastMonth)
}

export async function getHomeSummary(
  context: Context,
  { agencyId, timeZone }: Session,
): Promise<z.input<typeof homeOutput>> {
  const [stateRows, allMonths] = await Promise.all([
    agencyStateQuery(context.db).execute({ agencyId }),
    listMonthlyFigures(context, agencyId, timeZone),
  ])
  const { balanceIdr, hasBonusLevels, storedCounts } = getFirstRow(stateRows)
  const counts = await ensureCurrentCounts(context, agencyId, timeZone, storedCounts)
  return {
    balanceIdr,
    hasBonusLevels,
    month: allMonths[0]?.month ?? null,
    months: selectChartMonths(allMonths),
    creatorCount: counts.active + counts.inactive,
    joinedCreatorCount: counts.joinedThisMonth,
    missingReportMonth: findMissingReportMonth(allMonths, context.clock.now(), timeZone),
  }
}
