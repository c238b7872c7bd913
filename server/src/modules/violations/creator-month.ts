import { and, eq, isNull, sql, sum, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Month } from '../../lib/months.js'
import { calculateEarnings } from '../recaps/calculation.js'
import { creatorMonths, recaps, type CreatorMonth, type Recap } from '../recaps/tables.js'
import { invalidateOwedAmount } from '../wallet/owed.js'
import { violations } from './tables.js'

function matchCreatorMonth(creatorId: string, month: Month): SQL | undefined {
  return and(eq(creatorMonths.creatorId, creatorId), eq(creatorMonths.month, month))
}

async function findCreatorMonth(
  context: Context,
  creatorId: string,
  month: Month,
): Promise<CreatorMonth | undefined> {
  return (
    await context.db.select().from(creatorMonths).where(matchCreatorMonth(creatorId, month))
  )[0]
}

/** Returns the month's bonus minus its deductions: 0 for a creator who is not in the recap. */
export async function getRemainingBonus(
  context: Context,
  recap: Recap,
  creatorId: string,
): Promise<bigint> {
  const row = await findCreatorMonth(context, creatorId, recap.month)
  return row ? row.bonusIdr - row.deductionIdr : 0n
}

/**
 * Applies the creator's unreversed deductions to their row and to the recap's totals, with the
 * recap's stored terms. Call it in a transaction that holds the wallet lock.
 */
export async function applyDeductions(
  context: Context,
  recap: Recap,
  creatorId: string,
): Promise<void> {
  const row = await findCreatorMonth(context, creatorId, recap.month)
  if (!row) return
  const [recorded] = await context.db
    .select({ totalIdr: sum(violations.deductionIdr).mapWith(BigInt) })
    .from(violations)
    .where(
      and(
        eq(violations.creatorId, creatorId),
        eq(violations.month, recap.month),
        isNull(violations.reversedAt),
      ),
    )
  const { deductionIdr, netIdr } = calculateEarnings(row, recap, recorded?.totalIdr ?? 0n)
  await context.db
    .update(creatorMonths)
    .set({ deductionIdr, netIdr })
    .where(matchCreatorMonth(creatorId, recap.month))
  await context.db
    .update(recaps)
    .set({
      deductionIdr: sql`${recaps.deductionIdr} + ${deductionIdr - row.deductionIdr}`,
      netIdr: sql`${recaps.netIdr} + ${netIdr - row.netIdr}`,
    })
    .where(and(eq(recaps.agencyId, recap.agencyId), eq(recaps.month, recap.month)))
  await invalidateOwedAmount(context, recap.agencyId)
}
