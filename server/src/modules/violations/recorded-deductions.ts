import { and, eq, isNull, sum } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Month } from '../../lib/months.js'
import { violations } from './tables.js'

/** Returns the sum of the month's unreversed deductions by creator id. */
export async function sumRecordedDeductions(
  context: Context,
  agencyId: string,
  month: Month,
): Promise<Map<string, bigint>> {
  const rows = await context.db
    .select({
      creatorId: violations.creatorId,
      totalIdr: sum(violations.deductionIdr).mapWith(BigInt),
    })
    .from(violations)
    .where(
      and(
        eq(violations.agencyId, agencyId),
        eq(violations.month, month),
        isNull(violations.reversedAt),
      ),
    )
    .groupBy(violations.creatorId)
  return new Map(rows.map((row) => [row.creatorId, row.totalIdr]))
}
