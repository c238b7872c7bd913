import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { unnestRows } from '../../db/unnest.js'
import { ApiError } from '../../http/errors.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import { splitIntoChunks } from '../../lib/chunks.js'
import { maxAmount, sumAmounts } from '../../lib/money.js'
import type { Month } from '../../lib/months.js'
import { getRecap } from '../recaps/store.js'
import { creatorMonths, type Recap } from '../recaps/tables.js'
import { getBalance, lockWallet } from '../wallet/ledger.js'
import { selectBonusPositions } from './bonus-positions.js'
import { calculateBonusPayout } from './bonus-rule.js'
import { debitWithdrawals, type WithdrawalDebit } from './debit.js'
import type { bonusPayoutOutput, bonusPreviewOutput, creatorBonusOutput } from './schemas.js'
import { withdrawals } from './tables.js'

type BonusPreview = z.input<typeof bonusPreviewOutput>

function findBlocker(recap: Recap): BonusPreview['blocker'] {
  if (recap.isProvisional) return 'provisional'
  return recap.isPaidExternally ? 'paid_externally' : null
}

async function planPayouts(
  context: Context,
  recap: Recap,
): Promise<{ payouts: WithdrawalDebit[]; totalIdr: bigint }> {
  const positions = findBlocker(recap) ? [] : await selectBonusPositions(context, recap)
  const payouts = positions
    .map((position) => ({
      id: randomUUID(),
      agencyId: recap.agencyId,
      creatorId: position.creatorId,
      displayName: position.displayName,
      bankLabel: position.bankLabel,
      bonusMonth: recap.month,
      amountIdr: calculateBonusPayout(position),
    }))
    .filter((payout) => payout.amountIdr > 0n)
  return { payouts, totalIdr: sumAmounts(payouts.map((payout) => payout.amountIdr)) }
}

export async function previewBonusPayouts(
  context: Context,
  agencyId: string,
  month: Month,
): Promise<BonusPreview> {
  const recap = await getRecap(context, agencyId, month)
  const { payouts, totalIdr } = await planPayouts(context, recap)
  const balanceIdr = await getBalance(context, agencyId)
  return {
    totalIdr,
    creatorCount: payouts.length,
    bonusIdr: recap.bonusIdr,
    deductionIdr: recap.deductionIdr,
    settledIdr: recap.isProvisional ? 0n : recap.bonusIdr - recap.deductionIdr - totalIdr,
    balanceIdr,
    shortfallIdr: maxAmount(0n, totalIdr - balanceIdr),
    blocker: findBlocker(recap),
  }
}

export async function listCreatorBonuses(
  context: Context,
  agencyId: string,
  month: Month,
  query: PageQuery,
): Promise<Page<z.input<typeof creatorBonusOutput>>> {
  const recap = await getRecap(context, agencyId, month)
  if (findBlocker(recap)) return { items: [], nextCursor: null }
  const keyset = createKeyset(query, 'desc', [creatorMonths.netIdr, creatorMonths.creatorId])
  const positions = await selectBonusPositions(context, recap, keyset.where)
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(
    positions.map((position) => ({ ...position, payoutIdr: calculateBonusPayout(position) })),
    (row) => [row.netIdr, row.creatorId],
  )
}

async function insertPayouts(
  context: Context,
  recap: Recap,
  payouts: WithdrawalDebit[],
  paidAt: Date,
): Promise<void> {
  const rows = unnestRows(payouts, {
    id: 'uuid',
    creatorId: 'uuid',
    amountIdr: 'bigint',
    bankLabel: 'text',
  })
  await context.db.execute(sql`
    insert into ${withdrawals} (
      agency_id, bonus_month, status, requested_at, decided_at, id, creator_id, amount_idr, bank_label
    )
    select ${recap.agencyId}, ${recap.month}, 'approved', ${paidAt}, ${paidAt}, * from ${rows}
  `)
}

/** Pays every remaining bonus of `month`, or none. Call it in a transaction. */
export async function payBonuses(
  context: Context,
  agencyId: string,
  month: Month,
  authorisedTotalIdr: bigint,
): Promise<z.input<typeof bonusPayoutOutput>> {
  const balanceIdr = await lockWallet(context, agencyId)
  const recap = await getRecap(context, agencyId, month)
  if (findBlocker(recap)) {
    const message = `${month} is provisional or was paid outside the app.`
    throw new ApiError(409, 'month_not_withdrawable', message, { month })
  }
  const { payouts, totalIdr } = await planPayouts(context, recap)
  if (totalIdr === 0n) {
    throw new ApiError(409, 'no_bonus_to_pay', `No bonus of ${month} is left to pay.`, { month })
  }
  if (totalIdr !== authorisedTotalIdr) {
    throw new ApiError(409, 'bonus_total_changed', 'totalIdr is not the current total.', {
      totalIdr,
    })
  }
  if (totalIdr > balanceIdr) {
    throw new ApiError(409, 'insufficient_balance', 'The balance does not cover the bonuses.', {
      balanceIdr,
      shortfallIdr: totalIdr - balanceIdr,
    })
  }
  const paidAt = context.clock.now()
  for (const chunk of splitIntoChunks(payouts)) {
    await insertPayouts(context, recap, chunk, paidAt)
    await debitWithdrawals(context, agencyId, chunk)
  }
  return { totalIdr, creatorCount: payouts.length }
}
