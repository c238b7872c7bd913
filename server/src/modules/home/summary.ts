import { and, between, count, desc, eq, gte, ne, sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { getMonth, getMonthStart, shiftMonth } from '../../lib/months.js'
import type { Session } from '../auth/sessions.js'
import { getBonusLevels } from '../bonus-levels/service.js'
import { creators } from '../creators/tables.js'
import { findDisplayedRecap } from '../recaps/displayed-recap.js'
import { recaps, type Recap } from '../recaps/tables.js'
import { findMissingReportMonth } from '../reports/reminder.js'
import { getBalance } from '../wallet/ledger.js'
import type { homeOutput } from './schemas.js'

const CHART_MONTH_COUNT = 12

async function listChartRecaps(
  context: Context,
  { agencyId, timeZone }: Session,
): Promise<Recap[]> {
  const displayedRecap = await findDisplayedRecap(context, agencyId, timeZone)
  if (!displayedRecap) return []
  const firstMonth = shiftMonth(displayedRecap.month, 1 - CHART_MONTH_COUNT)
  return context.db
    .select()
    .from(recaps)
    .where(
      and(eq(recaps.agencyId, agencyId), between(recaps.month, firstMonth, displayedRecap.month)),
    )
    .orderBy(desc(recaps.month))
}

async function countCreators(
  context: Context,
  { agencyId, timeZone }: Session,
): Promise<{ creatorCount: number; joinedCreatorCount: number }> {
  const monthStart = getMonthStart(getMonth(context.clock.now(), timeZone), timeZone)
  const rows = await context.db
    .select({
      creatorCount: count(),
      joinedCreatorCount:
        sql`count(*) filter (where ${gte(creators.joinedAt, monthStart)})`.mapWith(Number),
    })
    .from(creators)
    .where(and(eq(creators.agencyId, agencyId), ne(creators.status, 'left')))
  return getFirstRow(rows)
}

export async function getHomeSummary(
  context: Context,
  session: Session,
): Promise<z.input<typeof homeOutput>> {
  const [balanceIdr, months, creatorCounts, levels, missingReportMonth] = await Promise.all([
    getBalance(context, session.agencyId),
    listChartRecaps(context, session),
    countCreators(context, session),
    getBonusLevels(context, session.agencyId),
    findMissingReportMonth(context, session.agencyId, session.timeZone),
  ])
  return {
    balanceIdr,
    month: months[0]?.month ?? null,
    months,
    ...creatorCounts,
    hasBonusLevels: levels.length > 0,
    missingReportMonth,
  }
}
