import { sql } from 'drizzle-orm'
import { expect } from 'vitest'
import type { Database } from '../../src/db/client.js'

/** Each query selects the rows that violate the invariant of its name. */
const VIOLATION_QUERIES = {
  'a balance equals the sum of its successful transactions': sql`
    select agency_id from wallets
    where balance_idr <> (
      select coalesce(sum(amount_idr), 0) from transactions
      where agency_id = wallets.agency_id and status = 'success'
    )`,
  'a withdrawal is debited exactly when it is approved or paid': sql`
    select withdrawals.id from withdrawals
    left join transactions on ref_id = withdrawals.id
      and type in ('withdrawal', 'bonus_payout', 'withdrawal_reversal')
    group by withdrawals.id
    having coalesce(sum(transactions.amount_idr), 0) <>
      case when withdrawals.status in ('approved', 'paid') then -withdrawals.amount_idr else 0 end`,
  'a stored owed amount equals the sum of the positive available nets': sql`
    select agency_id from owed_snapshots
    where owed_idr <> (
      select coalesce(sum(greatest(0, (
        select coalesce(sum(creator_months.net_idr), 0)
        from creator_months join recaps using (agency_id, month)
        where creator_id = creators.id and not is_provisional and not is_paid_externally
      ) - (
        select coalesce(sum(amount_idr), 0) from withdrawals
        where creator_id = creators.id and status in ('approved', 'paid')
      ))), 0)
      from creators where agency_id = owed_snapshots.agency_id
    )`,
  "a recap's totals equal the sums of its rows": sql`
    select agency_id, month from recaps
    where (creator_count, diamonds, royalty_idr, commission_idr, bonus_idr, deduction_idr, net_idr) <> (
      select count(*), coalesce(sum(diamonds), 0), coalesce(sum(royalty_idr), 0),
        coalesce(sum(commission_idr), 0), coalesce(sum(bonus_idr), 0),
        coalesce(sum(deduction_idr), 0), coalesce(sum(net_idr), 0)
      from creator_months where agency_id = recaps.agency_id and month = recaps.month
    )`,
  "a row's deduction is the recorded deductions, capped by its bonus": sql`
    select creator_id, month from creator_months
    where deduction_idr <> least(bonus_idr, (
      select coalesce(sum(deduction_idr), 0) from violations
      where creator_id = creator_months.creator_id and month = creator_months.month
        and reversed_at is null
    ))`,
}

export async function expectInvariantsToHold({ db }: { db: Database }): Promise<void> {
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    expect((await db.execute(query)).rows, invariant).toEqual([])
  }
}
