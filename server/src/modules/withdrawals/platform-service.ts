import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { ApiError, assertFieldsUnchanged } from '../../http/errors.js'
import { emitToAgency } from '../../realtime/event.js'
import { recordsChangedEvent } from '../../realtime/records-event.js'
import { getCreatorOfAnyAgency } from '../creators/lookup.js'
import { lockWallet, postTransactions } from '../wallet/ledger.js'
import { invalidateOwedAmount } from '../wallet/owed.js'
import { newWithdrawalEvent } from './messages.js'
import { notifyOfFailure, notifyOfRequest } from './notifications.js'
import { getWithdrawalOfAnyAgency, type NamedWithdrawal } from './queries.js'
import type { transferResultInput, withdrawalRequestInput } from './schemas.js'
import { withdrawals } from './tables.js'

/** Stores a creator's request. The available net is checked at approval, not here. */
export function saveWithdrawalRequest(
  context: Context,
  id: string,
  request: z.output<typeof withdrawalRequestInput>,
): Promise<NamedWithdrawal> {
  return runInTransaction(context, async (context) => {
    const { agencyId } = await getCreatorOfAnyAgency(context, request.creatorId)
    const { rowCount: insertedCount } = await context.db
      .insert(withdrawals)
      .values({ ...request, id, agencyId, status: 'pending', requestedAt: context.clock.now() })
      .onConflictDoNothing()
    const withdrawal = await getWithdrawalOfAnyAgency(context, id)
    assertFieldsUnchanged<typeof request | NamedWithdrawal>(withdrawal, request)
    if (insertedCount === 1) {
      await notifyOfRequest(context, withdrawal)
      emitToAgency(context, agencyId, newWithdrawalEvent, withdrawal)
    }
    return withdrawal
  })
}

/** Records the final result of an approved withdrawal's transfer. A failure reverses the debit. */
export function saveTransferResult(
  context: Context,
  id: string,
  { status, reason }: z.output<typeof transferResultInput>,
): Promise<NamedWithdrawal> {
  return runInTransaction(context, async (context) => {
    const { agencyId } = await getWithdrawalOfAnyAgency(context, id)
    await lockWallet(context, agencyId)
    const withdrawal = await getWithdrawalOfAnyAgency(context, id)
    if (withdrawal.status === status) return withdrawal
    if (withdrawal.status !== 'approved') {
      const message = `A withdrawal that is ${withdrawal.status} cannot become ${status}.`
      throw new ApiError(409, 'withdrawal_not_in_transfer', message, { status: withdrawal.status })
    }
    const result = {
      status,
      reason: status === 'failed' ? (reason ?? null) : null,
      completedAt: context.clock.now(),
    }
    await context.db.update(withdrawals).set(result).where(eq(withdrawals.id, id))
    if (status === 'failed') {
      const { amountIdr, displayName: label } = withdrawal
      await postTransactions(context, agencyId, [
        { type: 'withdrawal_reversal', amountIdr, refId: id, label },
      ])
      await invalidateOwedAmount(context, agencyId)
      await notifyOfFailure(context, withdrawal)
    }
    emitToAgency(context, agencyId, recordsChangedEvent, { resource: 'withdrawals' })
    return { ...withdrawal, ...result }
  })
}
