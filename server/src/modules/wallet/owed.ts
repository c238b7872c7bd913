import { sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { creatorMonths, recaps } from '../recaps/tables.js'
import { isDebitedWithdrawal, isWithdrawableRecap } from '../withdrawals/available-net.js'
import { withdrawals } from '../withdrawals/tables.js'
import { owedSnapshots, transactions } from './tables.js'

type OwedRow = { owed_idr: string }

/** Every change of a creator's net updates its recap's totals, and so that row's `xmin`. */
const selectRecapVersions = (agencyId: string): SQL => sql`
  select coalesce(string_agg(xmin::text, ',' order by month), '') from ${recaps}
  where agency_id = ${agencyId}`

/** These are posted under the wallet lock, so they commit in the order of their `sequence`. */
const selectCreatorPayments = (agencyId: string): SQL => sql`
  select sequence, type, amount_idr from ${transactions}
  where agency_id = ${agencyId} and type in ('withdrawal', 'bonus_payout', 'withdrawal_reversal')`

/**
 * For each creator, max(earned − withdrawn, 0) = earned − min(earned, withdrawn). The recaps store
 * the sum of the first term, so only the rows of creators who have withdrawn are needed.
 */
const selectOwedAmount = (agencyId: string): SQL => sql`
  with withdrawable as (
    select month, net_idr from ${recaps} where agency_id = ${agencyId} and ${isWithdrawableRecap}
  ), withdrawn as (
    select creator_id, sum(amount_idr) as amount_idr from ${withdrawals}
    where agency_id = ${agencyId} and ${isDebitedWithdrawal}
    group by creator_id
  ), earned as (
    select creator_id, sum(net_idr) as amount_idr from ${creatorMonths}
    where agency_id = ${agencyId}
      and month in (select month from withdrawable)
      and creator_id in (select creator_id from withdrawn)
    group by creator_id
  )
  select (select coalesce(sum(net_idr), 0) from withdrawable)
    - coalesce(sum(least(earned.amount_idr, withdrawn.amount_idr)), 0)
  from withdrawn join earned using (creator_id)`

/** One statement, so that the amount and the versions come from the same database snapshot. */
async function rebuildSnapshot(context: Context, agencyId: string): Promise<OwedRow> {
  const { rows } = await context.db.execute<OwedRow>(sql`
    insert into ${owedSnapshots} (agency_id, owed_idr, recap_versions, last_sequence)
    values (
      ${agencyId}, (${selectOwedAmount(agencyId)}), (${selectRecapVersions(agencyId)}),
      (select coalesce(max(sequence), 0) from (${selectCreatorPayments(agencyId)}) as payments)
    )
    on conflict (agency_id) do update set (owed_idr, recap_versions, last_sequence) =
      (excluded.owed_idr, excluded.recap_versions, excluded.last_sequence)
    returning owed_idr
  `)
  return getFirstRow(rows)
}

/**
 * An approval needs an available net that covers it, so it lowers the amount owed by exactly its
 * own amount. Any other payment may concern an overpaid creator, and makes the snapshot stale.
 */
async function readSnapshot(context: Context, agencyId: string): Promise<OwedRow | undefined> {
  const { rows } = await context.db.execute<OwedRow>(sql`
    select owed_idr + later.amount_idr as owed_idr
    from ${owedSnapshots}, lateral (
      select coalesce(sum(amount_idr), 0) as amount_idr,
        coalesce(bool_and(type = 'withdrawal'), true) as has_only_approvals
      from (${selectCreatorPayments(agencyId)}) as payments
      where sequence > last_sequence
    ) as later
    where agency_id = ${agencyId} and later.has_only_approvals
      and recap_versions = (${selectRecapVersions(agencyId)})
  `)
  return rows[0]
}

/** Returns the sum of the agency's positive available nets. */
export async function getOwedAmount(context: Context, agencyId: string): Promise<bigint> {
  const row = (await readSnapshot(context, agencyId)) ?? (await rebuildSnapshot(context, agencyId))
  return BigInt(row.owed_idr)
}
