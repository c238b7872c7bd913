import { and, eq, ne, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { unnestRows } from '../../db/unnest.js'
import { ApiError, requireRow } from '../../http/errors.js'
import { MAX_AMOUNT_IDR, sumAmounts } from '../../lib/money.js'
import { transactions, wallets, type Transaction } from './tables.js'

// This file alone writes `wallets` and `transactions`.

export type Posting = Pick<Transaction, 'type' | 'amountIdr' | 'refId'> & { label?: string }

export async function openWallet(context: Context, agencyId: string): Promise<void> {
  await context.db.insert(wallets).values({ agencyId }).onConflictDoNothing()
}

const walletQuery = definePreparedQuery('wallet', (db) =>
  db
    .select()
    .from(wallets)
    .where(eq(wallets.agencyId, sql.placeholder('agencyId'))),
)

export async function getBalance(context: Context, agencyId: string): Promise<bigint> {
  const rows = await walletQuery(context.db).execute({ agencyId })
  return requireRow(rows, 'agency').balanceIdr
}

/**
 * Locks the agency's wallet row until the transaction ends, and returns the balance.
 * Every operation that moves money or changes what a creator may withdraw takes this lock before
 * it reads anything that it decides on. An agency's money operations therefore run one at a time.
 */
export async function lockWallet(context: Context, agencyId: string): Promise<bigint> {
  const rows = await context.db
    .select()
    .from(wallets)
    .where(eq(wallets.agencyId, agencyId))
    .for('update')
  return requireRow(rows, 'agency').balanceIdr
}

async function changeBalance(context: Context, agencyId: string, changeIdr: bigint): Promise<void> {
  const balanceIdr = await lockWallet(context, agencyId)
  const newBalanceIdr = balanceIdr + changeIdr
  if (newBalanceIdr < 0n) {
    throw new ApiError(409, 'insufficient_balance', 'The balance does not cover this amount.', {
      balanceIdr,
      shortfallIdr: -newBalanceIdr,
    })
  }
  if (newBalanceIdr > MAX_AMOUNT_IDR) {
    throw new ApiError(422, 'amount_too_large', 'The balance would exceed Rp 10^15.')
  }
  await context.db
    .update(wallets)
    .set({ balanceIdr: newBalanceIdr })
    .where(eq(wallets.agencyId, agencyId))
}

/** Posts all of `postings` as successful transactions, or refuses. Call it in a transaction. */
export async function postTransactions(
  context: Context,
  agencyId: string,
  postings: Posting[],
): Promise<void> {
  await changeBalance(context, agencyId, sumAmounts(postings.map((posting) => posting.amountIdr)))
  const values = unnestRows(postings, {
    type: 'text',
    amountIdr: 'bigint',
    refId: 'uuid',
    label: 'text',
  })
  await context.db.execute(sql`
    insert into ${transactions} (agency_id, status, created_at, type, amount_idr, ref_id, label)
    select ${agencyId}, 'success', ${context.clock.now()}, * from ${values}
  `)
}

/** Records a top-up that does not count towards the balance yet. Its `id` is also its `refId`. */
export async function postPendingTopup(
  context: Context,
  agencyId: string,
  id: string,
  amountIdr: bigint,
): Promise<void> {
  await context.db.insert(transactions).values({
    id,
    agencyId,
    type: 'topup',
    status: 'pending',
    amountIdr,
    refId: id,
    createdAt: context.clock.now(),
  })
}

/** Sets a top-up's status and credits it on success, which is final. Call it in a transaction. */
export async function settleTopup(
  context: Context,
  id: string,
  status: 'success' | 'failed',
): Promise<void> {
  const [changed] = await context.db
    .update(transactions)
    .set({ status })
    .where(
      and(
        eq(transactions.id, id),
        eq(transactions.type, 'topup'),
        ne(transactions.status, 'success'),
      ),
    )
    .returning()
  if (changed?.status === 'success') {
    await changeBalance(context, changed.agencyId, changed.amountIdr)
  }
}
