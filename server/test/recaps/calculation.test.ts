import fc from 'fast-check'
import { expect, test } from 'vitest'
import { calculateEarnings, sumTotals } from '../../src/modules/recaps/calculation.js'

const LEVELS = [
  { level: 1, minDiamonds: 10_000, minHours: 20, minValidDays: 0, bonusIdr: 200_000n },
  { level: 2, minDiamonds: 50_000, minHours: 40, minValidDays: 15, bonusIdr: 600_000n },
]
const TERMS = { scaledRate: 750_000, commissionBasisPoints: 2000, levels: LEVELS }

function calculate(performance, terms = {}, deductionIdr = 0n) {
  return calculateEarnings(
    { diamonds: 0, liveMinutes: 0, validDays: 0, ...performance },
    { ...TERMS, ...terms },
    deductionIdr,
  )
}

test('net is royalty minus commission plus bonus', () => {
  expect(calculate({ diamonds: 12_000, liveMinutes: 1500 })).toEqual({
    royaltyIdr: 900_000n,
    commissionIdr: 180_000n,
    levelReached: 1,
    bonusIdr: 200_000n,
    deductionIdr: 0n,
    netIdr: 920_000n,
  })
})

test('a commission that floating point gets wrong is exact', () => {
  expect(calculate({ diamonds: 20_000 }, { commissionBasisPoints: 2900 }).commissionIdr).toBe(
    435_000n,
  )
})

test('royalty rounds down', () => {
  expect(calculate({ diamonds: 3 }, { scaledRate: 759_999 }).royaltyIdr).toBe(227n)
})

test.each([
  [{ diamonds: 10_000, liveMinutes: 1200 }, 1],
  [{ diamonds: 10_000, liveMinutes: 1199 }, null],
  [{ diamonds: 9_999, liveMinutes: 1200 }, null],
  [{ diamonds: 50_000, liveMinutes: 2400, validDays: 14 }, 1],
  [{ diamonds: 50_000, liveMinutes: 2400, validDays: 15 }, 2],
])('%o reaches level %s', (performance, expectedLevel) => {
  expect(calculate(performance).levelReached).toBe(expectedLevel)
})

test('bonuses are not cumulative', () => {
  expect(calculate({ diamonds: 50_000, liveMinutes: 2400, validDays: 15 }).bonusIdr).toBe(600_000n)
})

test('a deduction counts only up to the bonus', () => {
  expect(calculate({ diamonds: 12_000, liveMinutes: 1500 }, {}, 300_000n).deductionIdr).toBe(
    200_000n,
  )
})

test('the totals of any month balance', () => {
  const performanceArbitrary = fc.record({
    diamonds: fc.nat(5_000_000),
    liveMinutes: fc.nat(44_640),
    validDays: fc.nat(31),
  })
  const termsArbitrary = fc.record({
    scaledRate: fc.nat(10_000_000),
    commissionBasisPoints: fc.nat(10_000),
  })
  fc.assert(
    fc.property(
      fc.array(performanceArbitrary),
      termsArbitrary,
      fc.bigInt(0n, 900_000n),
      (rows, terms, deductionIdr) => {
        const totals = sumTotals(
          rows.map((row) => ({ ...row, ...calculate(row, terms, deductionIdr) })),
        )
        expect(totals.netIdr + totals.commissionIdr + totals.deductionIdr).toBe(
          totals.royaltyIdr + totals.bonusIdr,
        )
      },
    ),
  )
})
