import { and, eq, inArray, sql, sum, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { creatorMonths, recaps, type Recap } from '../recaps/tables.js'
import { withdrawals } from './tables.js'

export const isWithdrawableRecap = sql`not ${recaps.isProvisional} and not ${recaps.isPaidExternally}`

/** `isWithdrawableRecap` for a recap that is already loaded. */
export function isWithdrawable(recap: Recap): boolean {
  return !recap.isProvisional && !recap.isPaidExternally
}

export const isDebitedWithdrawal = inArray(withdrawals.status, ['approved', 'paid'])

const netAmountsQuery = definePreparedQuery('net_amounts', (db) => {
  const ids = sql`${sql.placeholder('creatorIds')}::uuid[]`
  const earned = db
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
  const withdrawn = db
    .select({
      creatorId: withdrawals.creatorId,
      amountIdr: sql`-sum(${withdrawals.amountIdr})`.mapWith(BigInt),
    })
    .from(withdrawals)
    .where(and(sql`${withdrawals.creatorId} = any(${ids})`, isDebitedWithdrawal))
    .groupBy(withdrawals.creatorId)
  return earned.unionAll(withdrawn)
})

/**
 * Returns, by creator id, the nets of all withdrawable months minus approved and paid withdrawals.
 * A negative amount means that the creator is overpaid.
 */
export async function getAvailableNets(
  context: Context,
  creatorIds: string[],
): Promise<Map<string, bigint>> {
  const amounts = await netAmountsQuery(context.db).execute({ creatorIds })
  const availableNets = new Map(creatorIds.map((id) => [id, 0n]))
  for (const { creatorId, amountIdr } of amounts) {
    availableNets.set(creatorId, (availableNets.get(creatorId) ?? 0n) + amountIdr)
  }
  return availableNets
}

/**
 * Selects `creator_id` and `available_net_idr` for each creator of the agency who has a net or a
 * debit. It has no join, so its plan does not depend on statistics that an import has outdated.
 */
export function selectAgencyNets(agencyId: string): SQL {
  return sql`
    select creator_id, sum(amount_idr) as available_net_idr from (
      select creator_id, net_idr as amount_idr from ${creatorMonths}
      where agency_id = ${agencyId} and month = any(array(
        select month from ${recaps} where agency_id = ${agencyId} and ${isWithdrawableRecap}
      ))
      union all
      select creator_id, -amount_idr from ${withdrawals}
      where agency_id = ${agencyId} and ${isDebitedWithdrawal}
    ) as amounts
    group by creator_id`
}

/** Like `getAvailableNets` for a whole agency, in one scan. A creator who is absent has 0. */
export async function loadAgencyNets(
  context: Context,
  agencyId: string,
): Promise<Map<string, bigint>> {
  const { rows } = await context.db.execute<{ creator_id: string; available_net_idr: string }>(
    selectAgencyNets(agencyId),
  )
  return new Map(rows.map((row) => [row.creator_id, BigInt(row.available_net_idr)]))
}

/** Returns the ids of the agency's creators who have an approved or paid withdrawal. */
export async function loadDebitedCreatorIds(
  context: Context,
  agencyId: string,
): Promise<Set<string>> {
  const rows = await context.db
    .selectDistinct({ creatorId: withdrawals.creatorId })
    .from(withdrawals)
    .where(and(eq(withdrawals.agencyId, agencyId), isDebitedWithdrawal))
  return new Set(rows.map((row) => row.creatorId))
}

export async function getAvailableNet(context: Context, creatorId: string): Promise<bigint> {
  return (await getAvailableNets(context, [creatorId])).get(creatorId) ?? 0n
}
