import { millisecondsInDay } from 'date-fns/constants'
import { ApiError } from '../../http/errors.js'
import { applyBasisPoints, MAX_AMOUNT_IDR } from '../../lib/money.js'
import type { Campaign } from './tables.js'

/** How long after the deadline pending submissions can still be decided. */
export const REVIEW_PERIOD_DAYS = 7

export type Budget = Pick<Campaign, 'rewardIdr' | 'quota'>
export type Cost = { rewardsIdr: bigint; feeIdr: bigint; totalIdr: bigint }

/** The fee is `feeBasisPoints` of all rewards, rounded down. */
export function calculateCost({ rewardIdr, quota }: Budget, feeBasisPoints: number): Cost {
  const rewardsIdr = rewardIdr * BigInt(quota)
  const feeIdr = applyBasisPoints(rewardsIdr, feeBasisPoints)
  return { rewardsIdr, feeIdr, totalIdr: rewardsIdr + feeIdr }
}

export function assertWithinAmountLimit(cost: Cost): void {
  if (cost.totalIdr > MAX_AMOUNT_IDR) {
    throw new ApiError(422, 'amount_too_large', 'totalIdr would exceed 10^15.')
  }
}

/** The rewards of the unused quota, which closing refunds. It is 0 unless published. */
export function calculateHeldAmount(campaign: Campaign): bigint {
  if (campaign.status !== 'published') return 0n
  return campaign.rewardIdr * BigInt(campaign.quota - campaign.approvedCount)
}

export function getReviewEnd(deadline: Date): Date {
  return new Date(deadline.getTime() + REVIEW_PERIOD_DAYS * millisecondsInDay)
}

export function isAcceptingSubmissions(campaign: Campaign, now: Date): boolean {
  return campaign.status === 'published' && now < campaign.deadline
}

export function isDueToClose(campaign: Campaign, pendingCount: number, now: Date): boolean {
  const closingTime = pendingCount > 0 ? getReviewEnd(campaign.deadline) : campaign.deadline
  return campaign.status === 'published' && now >= closingTime
}
