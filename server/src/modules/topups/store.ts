import { randomUUID } from 'node:crypto'
import { addMinutes } from 'date-fns'
import { eq, getTableColumns } from 'drizzle-orm'
import { runInTransaction, type Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { lockWallet, postPendingTopup, settleTopup } from '../wallet/ledger.js'
import { transactions, type Transaction } from '../wallet/tables.js'
import { topups, type TopupFailureReason } from './tables.js'

const TOPUP_LIFETIME_MINUTES = 60

export type Topup = typeof topups.$inferSelect &
  Pick<Transaction, 'agencyId' | 'amountIdr' | 'status'>

/** Creates a pending top-up and returns its id. Call it in a transaction. */
export async function createTopup(
  context: Context,
  agencyId: string,
  amountIdr: bigint,
): Promise<string> {
  const id = randomUUID()
  await postPendingTopup(context, agencyId, id, amountIdr)
  await context.db
    .insert(topups)
    .values({ id, expiresAt: addMinutes(context.clock.now(), TOPUP_LIFETIME_MINUTES) })
  return id
}

export async function getTopup(context: Context, id: string): Promise<Topup> {
  const { agencyId, amountIdr, status } = transactions
  const rows = await context.db
    .select({ ...getTableColumns(topups), agencyId, amountIdr, status })
    .from(topups)
    .innerJoin(transactions, eq(transactions.id, topups.id))
    .where(eq(topups.id, id))
  return requireRow(rows, 'top-up')
}

/** Runs `change` under the wallet lock on the top-up's current state, and returns its new state. */
export function changeTopup(
  context: Context,
  id: string,
  change: (context: Context, topup: Topup) => Promise<void>,
): Promise<Topup> {
  return runInTransaction(context, async (context) => {
    await lockWallet(context, (await getTopup(context, id)).agencyId)
    await change(context, await getTopup(context, id))
    return getTopup(context, id)
  })
}

/** Marks the top-up successful if `failureReason` is null, and otherwise failed. */
export async function saveTopupOutcome(
  context: Context,
  id: string,
  outcome: { failureReason: TopupFailureReason | null; paidAmountIdr?: bigint },
): Promise<void> {
  await settleTopup(context, id, outcome.failureReason ? 'failed' : 'success')
  await context.db.update(topups).set(outcome).where(eq(topups.id, id))
}
