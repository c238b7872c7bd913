import { and, eq, inArray, sql, sum } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { bindArray } from '../../db/rows.js'
import { creatorMonths, recaps } from '../recaps/tables.js'
import { withdrawals } from './tables.js'

export const isWithdrawableRecap = sql`not ${recaps.isProvisional} and not ${recaps.isPaidExternally}`

export const isDebitedWithdrawal = inArray(withdrawals.status, ['approved', 'paid'])

/**
 * Returns, by creator id, the nets of all withdrawable months minus approved and paid withdrawals.
 * A negative amount means that the creator is overpaid.
 */
export async function getAvailableNets(
  context: Context,
  creatorIds: string[],
): Promise<Map<string, bigint>> {
  const ids = bindArray(creatorIds, 'uuid')
  const earned = context.db
    .select({
      creatorId: creatorMonths.creatorId,
      amountIdr: sum(creatorMonths.netIdr).mapWith(BigInt),
    })
    .from(creatorMonths)
    .innerJoin(
      recaps,
      and(eq(recaps.agencyId, creatorMonths.agencyId), eq(recaps.month, creatorMonths.month)),
    )
    .where(and(sql`${creatorMonths.creatorId} = any(${ids})`, isWithdrawableRecap))
    .groupBy(creatorMonths.creatorId)
  const withdrawn = context.db
    .select({
      creatorId: withdrawals.creatorId,
      amountIdr: sql`-sum(${withdrawals.amountIdr})`.mapWith(BigInt),
    })
    .from(withdrawals)
    .where(and(sql`${withdrawals.creatorId} = any(${ids})`, isDebitedWithdrawal))
    .groupBy(withdrawals.creatorId)

  const availableNets = new Map(creatorIds.map((id) => [id, 0n]))
  for (const { creatorId, amountIdr } of await earned.unionAll(withdrawn)) {
    availableNets.set(creatorId, (availableNets.get(creatorId) ?? 0n) + amountIdr)
  }
  return availableNets
}

export async function getAvailableNet(context: Context, creatorId: string): Promise<bigint> {
  return (await getAvailableNets(context, [creatorId])).get(creatorId) ?? 0n
}
