import { isDeepStrictEqual } from 'node:util'
import { sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Terms } from '../recaps/calculation.js'
import { getCurrentTerms } from '../recaps/store.js'
import { creatorMonths, recaps, type Recap } from '../recaps/tables.js'
import { isDebitedWithdrawal, isWithdrawableRecap } from '../withdrawals/available-net.js'
import { withdrawals } from '../withdrawals/tables.js'
import type { ReportImport, TERMS_SOURCES } from './tables.js'

export type TermsSelection = {
  terms: Terms
  /** Null unless the month has stored terms that differ from the current ones. */
  choice: { source: (typeof TERMS_SOURCES)[number]; isMonthPaid: boolean } | null
}

/** True if any of the month's net has been paid. Creators' own requests settle the oldest month first. */
async function hasPayments(context: Context, recap: Recap): Promise<boolean> {
  if (recap.isPaidExternally) return true
  if (recap.isProvisional) return false
  const { agencyId, month } = recap
  const { rows } = await context.db.execute(sql`
    with payments as (
      select
        creator_id,
        bool_or(bonus_month = ${month}) as has_bonus_payout,
        sum(amount_idr) filter (where bonus_month is null or bonus_month < ${month}) as settled_idr
      from ${withdrawals}
      where agency_id = ${agencyId} and ${isDebitedWithdrawal}
      group by creator_id
    )
    select from payments
    where has_bonus_payout or (
      select
        bool_or(month = ${month} and ${creatorMonths.netIdr} > 0)
        and settled_idr > coalesce(sum(${creatorMonths.netIdr}) filter (where month < ${month}), 0)
      from ${creatorMonths} join ${recaps} using (agency_id, month)
      where creator_id = payments.creator_id and ${isWithdrawableRecap}
    )
    limit 1`)
  return rows.length > 0
}

/** Selects the current terms until some of the month is paid, and then the stored ones. */
export async function selectTerms(
  context: Context,
  report: Pick<ReportImport, 'agencyId' | 'month' | 'chosenTermsSource'>,
  recap: Recap | undefined,
): Promise<TermsSelection> {
  const current = await getCurrentTerms(context, report.agencyId, report.month)
  if (!recap) return { terms: current, choice: null }
  const { scaledRate, commissionBasisPoints, levels } = recap
  const stored = { scaledRate, commissionBasisPoints, levels }
  if (isDeepStrictEqual(current, stored)) return { terms: current, choice: null }

  const isMonthPaid = await hasPayments(context, recap)
  const source = report.chosenTermsSource ?? (isMonthPaid ? 'stored' : 'current')
  return { terms: { current, stored }[source], choice: { source, isMonthPaid } }
}
