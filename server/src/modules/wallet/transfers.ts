import { and, eq } from 'drizzle-orm'
import { runInTransaction, type Context } from '../../context.js'
import { isUniqueViolation } from '../../db/errors.js'
import { ApiError, assertFieldsUnchanged } from '../../http/errors.js'
import { emitToAgency } from '../../realtime/event.js'
import { recordsChangedEvent } from '../../realtime/records-event.js'
import { lockWallet, postTransactions, type Posting } from './ledger.js'
import { transactions } from './tables.js'

const REFERENCE_CONSTRAINT = 'transactions_type_refId_unique'

/** Posts a settlement or an owner payout once per `posting.refId`. */
export async function recordTransfer(
  context: Context,
  agencyId: string,
  posting: Posting,
): Promise<void> {
  try {
    await runInTransaction(context, async (context) => {
      await lockWallet(context, agencyId)
      const [stored] = await context.db
        .select()
        .from(transactions)
        .where(and(eq(transactions.type, posting.type), eq(transactions.refId, posting.refId)))
      if (stored) return assertFieldsUnchanged(stored, { agencyId, amountIdr: posting.amountIdr })
      await postTransactions(context, agencyId, [posting])
      emitToAgency(context, agencyId, recordsChangedEvent, { resource: 'wallet' })
    })
  } catch (error) {
    // The wallet lock does not serialise requests that send one id for two agencies.
    if (!isUniqueViolation(error, REFERENCE_CONSTRAINT)) throw error
    throw new ApiError(409, 'immutable_field', 'agencyId cannot be changed.', { field: 'agencyId' })
  }
}
