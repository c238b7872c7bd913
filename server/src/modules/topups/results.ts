import { and, eq, lte } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { assertFieldsUnchanged } from '../../http/errors.js'
import { defineJob } from '../../jobs/job.js'
import { transactions } from '../wallet/tables.js'
import { notifyTopupPayment } from './notifications.js'
import type { TopupResult } from './schemas.js'
import { changeTopup, saveTopupOutcome, type Topup } from './store.js'
import { topups, type TopupFailureReason } from './tables.js'

function failPendingTopup(
  context: Context,
  id: string,
  failureReason: TopupFailureReason,
): Promise<Topup> {
  return changeTopup(context, id, async (context, topup) => {
    if (topup.status === 'pending') await saveTopupOutcome(context, id, { failureReason })
  })
}

/** A payment of the expected amount is credited once, also after a failure, expiry or mismatch. */
export function recordTopupResult(
  context: Context,
  id: string,
  result: TopupResult,
): Promise<Topup> {
  if (result.status === 'failed') return failPendingTopup(context, id, 'declined')
  const paidAmountIdr = result.amountIdr
  return changeTopup(context, id, async (context, topup) => {
    if (topup.status === 'success') {
      assertFieldsUnchanged(topup, { amountIdr: paidAmountIdr })
      return
    }
    const failureReason = paidAmountIdr === topup.amountIdr ? null : 'amount_mismatch'
    await saveTopupOutcome(context, id, { failureReason, paidAmountIdr })
    await notifyTopupPayment(context, topup, paidAmountIdr)
  })
}

export const expireTopupsJob = defineJob({
  name: 'expire_topups',
  cron: '* * * * *',
  async run(context) {
    const staleTopups = await context.db
      .select({ id: topups.id })
      .from(topups)
      .innerJoin(transactions, eq(transactions.id, topups.id))
      .where(and(eq(transactions.status, 'pending'), lte(topups.expiresAt, context.clock.now())))
    for (const { id } of staleTopups) await failPendingTopup(context, id, 'expired')
  },
})
