import { maxAmount, minAmount } from '../../lib/money.js'

/** One creator's sums, relative to the month whose bonus is being paid. */
export type BonusPosition = {
  bonusIdr: bigint
  deductionIdr: bigint
  /** The nets of withdrawable months up to and including the month, and after it. */
  netToDateIdr: bigint
  laterNetIdr: bigint
  /** Approved and paid bonus payouts: of the month, of earlier months and of later months. */
  monthPayoutIdr: bigint
  earlierPayoutIdr: bigint
  laterPayoutIdr: bigint
  /** The creator's own pending, approved and paid requests. */
  requestedIdr: bigint
}

/**
 * Returns what is left of the month's bonus, capped by the unpaid part of the month's net.
 * The creator's own requests settle the oldest month first, and an overpayment in any other month
 * is offset, so a payout never makes the available net negative.
 */
export function calculateBonusPayout(position: BonusPosition): bigint {
  const { monthPayoutIdr, earlierPayoutIdr, laterPayoutIdr, requestedIdr } = position
  const remainingBonusIdr = position.bonusIdr - position.deductionIdr - monthPayoutIdr
  const laterOverpaymentIdr = maxAmount(0n, laterPayoutIdr - position.laterNetIdr)
  const unpaidNetIdr =
    position.netToDateIdr - earlierPayoutIdr - monthPayoutIdr - requestedIdr - laterOverpaymentIdr
  return maxAmount(0n, minAmount(remainingBonusIdr, unpaidNetIdr))
}
