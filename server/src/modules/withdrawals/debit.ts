import type { Context } from '../../context.js'
import { enqueueWebhooks } from '../../integrations/webhooks.js'
import { postTransactions } from '../wallet/ledger.js'
import { withdrawalApprovedWebhook } from './messages.js'
import type { NamedWithdrawal } from './queries.js'

export type WithdrawalDebit = Pick<
  NamedWithdrawal,
  'id' | 'agencyId' | 'creatorId' | 'displayName' | 'amountIdr' | 'bankLabel' | 'bonusMonth'
>

/** Debits newly approved withdrawals and queues their transfers, or refuses them all. */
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
  await enqueueWebhooks(context, withdrawalApprovedWebhook, debits)
}
