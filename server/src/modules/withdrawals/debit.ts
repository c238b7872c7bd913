import type { Context } from '../../context.js'
import { enqueueWebhooks } from '../../integrations/webhooks.js'
import { sumAmounts } from '../../lib/money.js'
import { postTransactions } from '../wallet/ledger.js'
import { reduceOwedAmount } from '../wallet/owed.js'
import { withdrawalApprovedWebhook } from './messages.js'
import type { NamedWithdrawal } from './queries.js'

export type WithdrawalDebit = Pick<
  NamedWithdrawal,
  'id' | 'agencyId' | 'creatorId' | 'displayName' | 'amountIdr' | 'bankLabel' | 'bonusMonth'
>

/**
 * Debits newly approved withdrawals and queues their transfers, or refuses them all.
 * The caller has checked that each creator's available net covers their `debits`.
 */
export async function debitWithdrawals(
  context: Context,
  agencyId: string,
  debits: WithdrawalDebit[],
): Promise<void> {
  await postTransactions(
    context,
    agencyId,
    debits.map(({ id, amountIdr, bonusMonth, displayName }) => ({
      type: bonusMonth ? 'bonus_payout' : 'withdrawal',
      amountIdr: -amountIdr,
      refId: id,
      label: displayName,
    })),
  )
  await reduceOwedAmount(context, agencyId, sumAmounts(debits.map((debit) => debit.amountIdr)))
  await enqueueWebhooks(context, withdrawalApprovedWebhook, debits)
}
