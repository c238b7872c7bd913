import { and, eq, lt, sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { sumAmounts } from '../../lib/money.js'
import { getMonthStart, shiftMonth, type Month } from '../../lib/months.js'
import type { Session } from '../auth/sessions.js'
import type { cashFlowOutput } from './schemas.js'
import { TRANSACTION_TYPES, transactions } from './tables.js'

/** Sums the successful transactions of `month`. One statement reads them, so the figures agree. */
export async function getCashFlow(
  context: Context,
  { agencyId, timeZone }: Session,
  month: Month,
): Promise<z.input<typeof cashFlowOutput>> {
  const isInMonth = sql`${transactions.createdAt} >= ${getMonthStart(month, timeZone)}`
  const rows = await context.db
    .select({
      type: transactions.type,
      cumulativeIdr: sql`sum(${transactions.amountIdr})`.mapWith(BigInt),
      amountIdr:
        sql`coalesce(sum(${transactions.amountIdr}) filter (where ${isInMonth}), 0)`.mapWith(
          BigInt,
        ),
      count: sql`count(*) filter (where ${isInMonth})`.mapWith(Number),
    })
    .from(transactions)
    .where(
      and(
        eq(transactions.agencyId, agencyId),
        eq(transactions.status, 'success'),
        lt(transactions.createdAt, getMonthStart(shiftMonth(month, 1), timeZone)),
      ),
    )
    .groupBy(transactions.type)

  const lines = TRANSACTION_TYPES.flatMap((type) =>
    rows.filter((row) => row.type === type && row.count > 0),
  )
  const amounts = lines.map((line) => line.amountIdr)
  const closingBalanceIdr = sumAmounts(rows.map((row) => row.cumulativeIdr))
  return {
    month,
    openingBalanceIdr: closingBalanceIdr - sumAmounts(amounts),
    inflowIdr: sumAmounts(amounts.filter((amountIdr) => amountIdr > 0n)),
    outflowIdr: -sumAmounts(amounts.filter((amountIdr) => amountIdr < 0n)),
    closingBalanceIdr,
    lines,
  }
}
