import { sql, type Placeholder, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { getFirstRow } from '../../db/rows.js'
import { creatorMonths, recaps } from '../recaps/tables.js'
import { isDebitedWithdrawal, isWithdrawableRecap } from '../withdrawals/available-net.js'
import { withdrawals } from '../withdrawals/tables.js'
import { getBalance } from './ledger.js'
import { owedSnapshots, transactions, wallets } from './tables.js'

/** Every change of a creator's net updates its recap's totals, and so that row's `xmin`. */
const selectRecapVersions = (agencyId: string | Placeholder): SQL => sql`
  select coalesce(string_agg(xmin::text, ',' order by month), '') from ${recaps}
  where agency_id = ${agencyId}`

/** These are posted under the wallet lock, so they commit in the order of their `sequence`. */
const selectCreatorPayments = (agencyId: string | Placeholder): SQL => sql`
  select sequence, type, amount_idr from ${transactions}
  where agency_id = ${agencyId} and type in ('withdrawal', 'bonus_payout', 'withdrawal_reversal')`

/** It has no join, so its plan does not depend on statistics that an import has outdated. */
const selectOwedAmount = (agencyId: string): SQL => sql`
  select coalesce(sum(greatest(available_idr, 0)), 0) from (
    select sum(amount_idr) as available_idr from (
      select creator_id, net_idr as amount_idr from ${creatorMonths}
      where agency_id = ${agencyId} and month = any(array(
        select month from ${recaps} where agency_id = ${agencyId} and ${isWithdrawableRecap}
      ))
      union all
      select creator_id, -amount_idr from ${withdrawals}
      where agency_id = ${agencyId} and ${isDebitedWithdrawal}
    ) as amounts
    group by creator_id
  ) as nets`

/** One statement, so that the amount and the versions come from the same database snapshot. */
async function rebuildSnapshot(context: Context, agencyId: string): Promise<bigint> {
  const { rows } = await context.db.execute<{ owed_idr: string }>(sql`
    insert into ${owedSnapshots} (agency_id, owed_idr, recap_versions, last_sequence)
    values (
      ${agencyId}, (${selectOwedAmount(agencyId)}), (${selectRecapVersions(agencyId)}),
      (select coalesce(max(sequence), 0) from (${selectCreatorPayments(agencyId)}) as payments)
    )
    on conflict (agency_id) do update set (owed_idr, recap_versions, last_sequence) =
      (excluded.owed_idr, excluded.recap_versions, excluded.last_sequence)
    returning owed_idr
  `)
  return BigInt(getFirstRow(rows).owed_idr)
}

/**
 * An approval needs an available net that covers it, so it lowers the amount owed by exactly its
 * own amount. Any other payment may concern an overpaid creator, and makes the snapshot stale.
 */
const snapshotQuery = definePreparedQuery('owed_snapshot', (db) => {
  const agencyId = sql.placeholder('agencyId')
  const laterPayments = sql`lateral (
    select coalesce(sum(amount_idr), 0) as amount_idr,
      coalesce(bool_and(type = 'withdrawal'), true) as has_only_approvals
    from (${selectCreatorPayments(agencyId)}) as payments
    where sequence > last_sequence
  ) as later`
  return db
    .select({
      balanceIdr: sql`balance_idr`.mapWith(BigInt),
      owedIdr: sql`owed_idr + later.amount_idr`.mapWith(BigInt),
    })
    .from(sql`${wallets} join ${owedSnapshots} using (agency_id), ${laterPayments}`)
    .where(sql`agency_id = ${agencyId} and later.has_only_approvals
      and recap_versions = (${selectRecapVersions(agencyId)})`)
})

/** Returns the balance, and as `owedIdr` the sum of the agency's positive available nets. */
export async function getWalletSummary(
  context: Context,
  agencyId: string,
): Promise<{ balanceIdr: bigint; owedIdr: bigint }> {
  const [summary] = await snapshotQuery(context.db).execute({ agencyId })
  if (summary) return summary
  const owedIdr = await rebuildSnapshot(context, agencyId)
  return { balanceIdr: await getBalance(context, agencyId), owedIdr }
}
