import { sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { creatorMonths, recaps } from '../recaps/tables.js'
import { isDebitedWithdrawal, isWithdrawableRecap } from '../withdrawals/available-net.js'
import { withdrawals } from '../withdrawals/tables.js'

/**
 * Returns the sum of the agency's positive available nets.
 * For each creator, max(earned − withdrawn, 0) = earned − min(earned, withdrawn). The recaps store
 * the sum of the first term, so only the rows of creators who have withdrawn are read.
 */
export async function getOwedAmount(context: Context, agencyId: string): Promise<bigint> {
  const { rows } = await context.db.execute<{ owed_idr: string }>(sql`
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
      - coalesce(sum(least(earned.amount_idr, withdrawn.amount_idr)), 0) as owed_idr
    from withdrawn join earned using (creator_id)
  `)
  return BigInt(getFirstRow(rows).owed_idr)
}
