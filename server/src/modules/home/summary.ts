import { and, between, desc, eq, sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { shiftMonth } from '../../lib/months.js'
import type { Session } from '../auth/sessions.js'
import { getBonusLevels } from '../bonus-levels/service.js'
import { getCreatorCounts } from '../creators/counts.js'
import { findDisplayedRecap } from '../recaps/displayed-recap.js'
import { recaps, type Recap } from '../recaps/tables.js'
import { findMissingReportMonth } from '../reports/reminder.js'
import { getBalance } from '../wallet/ledger.js'
import type { homeOutput } from './schemas.js'

const CHART_MONTH_COUNT = 12

const chartRecapsQuery = definePreparedQuery('chart_recaps', (db) =>
  db
    .select()
    .from(recaps)
    .where(
      and(
        eq(recaps.agencyId, sql.placeholder('agencyId')),
        between(recaps.month, sql.placeholder('firstMonth'), sql.placeholder('lastMonth')),
      ),
    )
    .orderBy(desc(recaps.month)),
)

async function listChartRecaps(
  context: Context,
  { agencyId, timeZone }: Session,
): Promise<Recap[]> {
  const displayedRecap = await findDisplayedRecap(context, agencyId, timeZone)
  if (!displayedRecap) return []
  const lastMonth = displayedRecap.month
  const firstMonth = shiftMonth(lastMonth, 1 - CHART_MONTH_COUNT)
  return chartRecapsQuery(context.db).execute({ agencyId, firstMonth, lastMonth })
}

export async function getHomeSummary(
  context: Context,
  session: Session,
): Promise<z.input<typeof homeOutput>> {
  const [balanceIdr, months, creatorCounts, levels, missingReportMonth] = await Promise.all([
    getBalance(context, session.agencyId),
    listChartRecaps(context, session),
    getCreatorCounts(context, session.agencyId, session.timeZone),
    getBonusLevels(context, session.agencyId),
    findMissingReportMonth(context, session.agencyId, session.timeZone),
  ])
  return {
    balanceIdr,
    month: months[0]?.month ?? null,
    months,
    creatorCount: creatorCounts.active + creatorCounts.inactive,
    joinedCreatorCount: creatorCounts.joinedThisMonth,
    hasBonusLevels: levels.length > 0,
    missingReportMonth,
  }
}
