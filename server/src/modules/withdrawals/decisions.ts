import { eq, inArray } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { ApiError } from '../../http/errors.js'
import { lockWallet } from '../wallet/ledger.js'
import { getAvailableNets } from './available-net.js'
import { debitWithdrawals } from './debit.js'
import { getWithdrawal, selectWithdrawals, type NamedWithdrawal } from './queries.js'
import type { batchApprovalOutput, Refusal } from './schemas.js'
import { withdrawals, type Withdrawal } from './tables.js'

// Every function here runs in the transaction of a PIN action.

type BatchApproval = z.input<typeof batchApprovalOutput>

function findRefusal(
  { status, amountIdr }: Withdrawal,
  availableNetIdr: bigint,
  balanceIdr: bigint,
): Refusal | null {
  if (status === 'rejected') {
    return { code: 'withdrawal_rejected', message: 'The withdrawal was already rejected.' }
  }
  if (status !== 'pending') return null
  if (amountIdr > availableNetIdr) {
    const message = "The amount exceeds the creator's available net."
    return { code: 'exceeds_available_net', message, availableNetIdr }
  }
  if (amountIdr > balanceIdr) {
    const message = 'The balance does not cover this amount.'
    return {
      code: 'insufficient_balance',
      message,
      balanceIdr,
      shortfallIdr: amountIdr - balanceIdr,
    }
  }
  return null
}

async function getBatch(
  context: Context,
  agencyId: string,
  ids: string[],
): Promise<NamedWithdrawal[]> {
  const batch = await selectWithdrawals(
    context,
    eq(withdrawals.agencyId, agencyId),
    inArray(withdrawals.id, ids),
  ).orderBy(withdrawals.requestedAt, withdrawals.id)
  if (batch.length < new Set(ids).size) {
    throw new ApiError(404, 'not_found', 'The withdrawal does not exist.')
  }
  return batch
}

/**
 * Approves each of `ids` that the creator's available net and the balance cover, oldest request
 * first. One that is already approved counts as a success and is not debited again.
 */
export async function approveWithdrawals(
  context: Context,
  agencyId: string,
  ids: string[],
): Promise<BatchApproval> {
  const balanceIdr = await lockWallet(context, agencyId)
  const batch = await getBatch(context, agencyId, ids)
  const creatorIds = batch.map((withdrawal) => withdrawal.creatorId)
  const availableNets = await getAvailableNets(context, creatorIds)
  const approval = { status: 'approved', decidedAt: context.clock.now() } as const

  const results: BatchApproval['results'] = []
  const debits: NamedWithdrawal[] = []
  let debitedIdr = 0n
  for (const withdrawal of batch) {
    const availableNetIdr = availableNets.get(withdrawal.creatorId) ?? 0n
    const refusal = findRefusal(withdrawal, availableNetIdr, balanceIdr - debitedIdr)
    const isDebited = !refusal && withdrawal.status === 'pending'
    results.push({ withdrawal: isDebited ? { ...withdrawal, ...approval } : withdrawal, refusal })
    if (!isDebited) continue
    debits.push(withdrawal)
    debitedIdr += withdrawal.amountIdr
    availableNets.set(withdrawal.creatorId, availableNetIdr - withdrawal.amountIdr)
  }

  if (debits.length > 0) {
    const debitedIds = debits.map((debit) => debit.id)
    await context.db.update(withdrawals).set(approval).where(inArray(withdrawals.id, debitedIds))
    await debitWithdrawals(context, agencyId, debits)
  }
  return { debitedIdr, results }
}

export async function approveWithdrawal(
  context: Context,
  agencyId: string,
  id: string,
): Promise<BatchApproval['results'][number]['withdrawal']> {
  const { results } = await approveWithdrawals(context, agencyId, [id])
  const { withdrawal, refusal } = getFirstRow(results)
  if (!refusal) return withdrawal
  const { code, message, ...details } = refusal
  throw new ApiError(409, code, message, details)
}

/** Rejecting twice keeps the first reason. */
export async function rejectWithdrawal(
  context: Context,
  agencyId: string,
  id: string,
  reason: string,
): Promise<NamedWithdrawal> {
  await lockWallet(context, agencyId)
  const withdrawal = await getWithdrawal(context, agencyId, id)
  if (withdrawal.status === 'rejected') return withdrawal
  if (withdrawal.status !== 'pending') {
    throw new ApiError(409, 'withdrawal_approved', 'The withdrawal was already approved.')
  }
  const rejection = { status: 'rejected', reason, decidedAt: context.clock.now() } as const
  await context.db.update(withdrawals).set(rejection).where(eq(withdrawals.id, id))
  return { ...withdrawal, ...rejection }
}
