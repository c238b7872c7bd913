import { applyBasisPoints, maxAmount, minAmount, RATE_DECIMALS } from '../../lib/money.js'

const RATE_SCALE = 10n ** BigInt(RATE_DECIMALS)

export type BonusLevel = {
  level: number
  minDiamonds: number
  minHours: number
  minValidDays: number
  bonusIdr: bigint
}

/** Everything that a month's calculation depends on, apart from the creators' own figures. */
export type Terms = { scaledRate: number; commissionBasisPoints: number; levels: BonusLevel[] }

export type Performance = { diamonds: number; liveMinutes: number; validDays: number }

export type Earnings = {
  royaltyIdr: bigint
  commissionIdr: bigint
  levelReached: number | null
  bonusIdr: bigint
  deductionIdr: bigint
  netIdr: bigint
}

export type Totals = Omit<Earnings, 'levelReached'> & {
  creatorCount: number
  diamonds: number
  liveMinutes: number
}

/** Returns what `performance` lacks for `level`. All zeros means that the level is reached. */
export function getShortfall(performance: Performance, level: BonusLevel): Performance {
  return {
    diamonds: Math.max(0, level.minDiamonds - performance.diamonds),
    liveMinutes: Math.max(0, level.minHours * 60 - performance.liveMinutes),
    validDays: Math.max(0, level.minValidDays - performance.validDays),
  }
}

function findLevelReached(performance: Performance, levels: BonusLevel[]): BonusLevel | undefined {
  let highest: BonusLevel | undefined
  for (const level of levels) {
    const { diamonds, liveMinutes, validDays } = getShortfall(performance, level)
    const isReached = diamonds === 0 && liveMinutes === 0 && validDays === 0
    if (isReached && level.level > (highest?.level ?? 0)) highest = level
  }
  return highest
}

/** Returns the lowest level above `levelReached`. */
export function findNextLevel(
  levelReached: number | null,
  levels: BonusLevel[],
): BonusLevel | undefined {
  return levels
    .toSorted((first, second) => first.level - second.level)
    .find(({ level }) => level > (levelReached ?? 0))
}

/** The one payout calculation. `recordedDeductionIdr` counts only up to the month's bonus. */
export function calculateEarnings(
  performance: Performance,
  terms: Terms,
  recordedDeductionIdr: bigint,
): Earnings {
  const royaltyIdr = (BigInt(performance.diamonds) * BigInt(terms.scaledRate)) / RATE_SCALE
  const commissionIdr = applyBasisPoints(royaltyIdr, terms.commissionBasisPoints)
  const level = findLevelReached(performance, terms.levels)
  const bonusIdr = level?.bonusIdr ?? 0n
  const deductionIdr = minAmount(recordedDeductionIdr, bonusIdr)
  const netIdr = maxAmount(0n, royaltyIdr - commissionIdr + bonusIdr - deductionIdr)
  return {
    royaltyIdr,
    commissionIdr,
    levelReached: level?.level ?? null,
    bonusIdr,
    deductionIdr,
    netIdr,
  }
}

export function sumTotals(rows: (Performance & Earnings)[]): Totals {
  const totals: Totals = {
    creatorCount: rows.length,
    diamonds: 0,
    liveMinutes: 0,
    royaltyIdr: 0n,
    commissionIdr: 0n,
    bonusIdr: 0n,
    deductionIdr: 0n,
    netIdr: 0n,
  }
  for (const row of rows) {
    totals.diamonds += row.diamonds
    totals.liveMinutes += row.liveMinutes
    totals.royaltyIdr += row.royaltyIdr
    totals.commissionIdr += row.commissionIdr
    totals.bonusIdr += row.bonusIdr
    totals.deductionIdr += row.deductionIdr
    totals.netIdr += row.netIdr
  }
  return totals
}
