import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { requireRow } from '../../http/errors.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import type { Month } from '../../lib/months.js'
import { isWithdrawableRecap } from '../withdrawals/available-net.js'
import type { Terms } from './calculation.js'
import type { recapOutput } from './schemas.js'
import { recaps, type Recap } from './tables.js'

type RecapSummary = z.input<typeof recapOutput>

export const recapStateColumns = {
  isProvisional: recaps.isProvisional,
  isPaidExternally: recaps.isPaidExternally,
  isWithdrawable: sql<boolean>`${isWithdrawableRecap}`,
}

const summaryColumns = { ...getTableColumns(recaps), ...recapStateColumns }

export function toTermsOutput(terms: Terms): RecapSummary['terms'] {
  return {
    rateIdr: terms.scaledRate,
    commissionPct: terms.commissionBasisPoints,
    levels: terms.levels,
  }
}

function toSummary(recap: Recap & { isWithdrawable: boolean }): RecapSummary {
  return { ...recap, terms: toTermsOutput(recap), totals: recap }
}

const summaryQuery = definePreparedQuery('recap_summary', (db) =>
  db
    .select(summaryColumns)
    .from(recaps)
    .where(
      and(
        eq(recaps.agencyId, sql.placeholder('agencyId')),
        eq(recaps.month, sql.placeholder('month')),
      ),
    ),
)

export async function getRecapSummary(
  context: Context,
  agencyId: string,
  month: Month,
): Promise<RecapSummary> {
  const rows = await summaryQuery(context.db).execute({ agencyId, month })
  return toSummary(requireRow(rows, `recap of ${month}`))
}

export async function listRecapSummaries(
  context: Context,
  agencyId: string,
  query: PageQuery,
): Promise<Page<RecapSummary>> {
  const keyset = createKeyset(query, 'desc', [recaps.month])
  const rows = await context.db
    .select(summaryColumns)
    .from(recaps)
    .where(and(eq(recaps.agencyId, agencyId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows.map(toSummary), (row) => [row.month])
}
