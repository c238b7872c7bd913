import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { detectInsights, type Period } from '../../src/modules/insights/rules.js'
import { calculateEarnings, type Performance } from '../../src/modules/recaps/calculation.js'

const TERMS = {
  scaledRate: 750_000,
  commissionBasisPoints: 2000,
  levels: [
    { level: 1, minDiamonds: 10_000, minHours: 20, minValidDays: 7, bonusIdr: 200_000n },
    { level: 2, minDiamonds: 40_000, minHours: 40, minValidDays: 20, bonusIdr: 600_000n },
  ],
}
const NO_ACTIVITY = { diamonds: 0, liveMinutes: 0, validDays: 0 }
const FULL_MONTH = { month: '2027-01', isProvisional: false, coveredDayCount: 31 }
const createPartialMonth = (coveredDayCount: number): Period => ({
  month: '2027-01',
  isProvisional: true,
  coveredDayCount,
})

function listInsights(
  current: Partial<Performance>,
  previous: Partial<Performance> = {},
  period: Period = FULL_MONTH,
) {
  return detectInsights(
    { ...NO_ACTIVITY, ...current },
    { ...NO_ACTIVITY, ...previous },
    { current: { ...period, ...TERMS }, previous: { ...FULL_MONTH, month: '2026-12' } },
  ).map(({ insight }) => insight)
}

describe('near a level', () => {
  it('states exactly what a creator within 10% of every threshold lacks', () => {
    expect(listInsights({ diamonds: 9000, liveMinutes: 1199, validDays: 6 })).toEqual([
      {
        kind: 'near_level',
        level: 1,
        bonusIdr: 200_000,
        shortfall: { diamonds: 1000, liveMinutes: 1, validDays: 1 },
      },
    ])
  })

  it('omits a creator who misses one threshold by more', () => {
    expect(listInsights({ diamonds: 8999, liveMinutes: 1200, validDays: 7 })).toEqual([])
  })

  it('omits a creator who needs more valid days than the month has left', () => {
    const figures = { diamonds: 40_000, liveMinutes: 2400, validDays: 18 }
    expect(listInsights(figures, {}, createPartialMonth(30))).toEqual([])
  })

  it('names a shortfall that, once added, reaches the level', () => {
    const figures = fc.record({
      diamonds: fc.integer({ min: 35_000, max: 45_000 }),
      liveMinutes: fc.integer({ min: 2100, max: 2600 }),
      validDays: fc.integer({ min: 17, max: 22 }),
    })
    fc.assert(
      fc.property(figures, (current) => {
        const [insight] = listInsights(current)
        fc.pre(insight?.kind === 'near_level')
        const { diamonds, liveMinutes, validDays } = insight.shortfall
        const improved = {
          diamonds: current.diamonds + diamonds,
          liveMinutes: current.liveMinutes + liveMinutes,
          validDays: current.validDays + validDays,
        }
        expect(calculateEarnings(improved, TERMS, 0n).levelReached).toBe(insight.level)
      }),
    )
  })
})

describe('on pace', () => {
  const figures = { diamonds: 15_000, liveMinutes: 900, validDays: 8 }

  it('names the level that the daily pace reaches by the end of the month', () => {
    expect(listInsights(figures, {}, createPartialMonth(10))).toMatchObject([
      { kind: 'on_pace', level: 2, projectedDiamonds: 46_500, shortfall: { diamonds: 25_000 } },
    ])
  })

  it('projects neither a full month nor the first four days', () => {
    expect(listInsights(figures)).toEqual([])
    expect(listInsights(figures, {}, createPartialMonth(4))).toEqual([])
  })
})

describe('trends', () => {
  const previous = { diamonds: 62_000, liveMinutes: 600 }

  it.each([
    [37_200, [{ kind: 'declining', changePct: -40 }]],
    [37_201, []],
    [77_499, []],
    [77_500, [{ kind: 'rising', changePct: 25 }]],
  ])('classifies %i diamonds after 62,000', (diamonds, expected) => {
    expect(listInsights({ diamonds }, previous)).toMatchObject(expected)
  })

  it('compares a partial month with the same number of days', () => {
    expect(listInsights({ diamonds: 20_000 }, previous, createPartialMonth(10))).toEqual([])
    expect(listInsights({ diamonds: 30_000 }, previous, createPartialMonth(10))).toEqual([
      { kind: 'rising', diamonds: 30_000, baselineDiamonds: 20_000, changePct: 50 },
    ])
  })

  it('ignores a change from a baseline under 1,000 diamonds', () => {
    expect(listInsights({ diamonds: 5000 }, { diamonds: 999 })).toEqual([])
  })

  it('reports no activity as stopped and not also as a decline', () => {
    expect(listInsights({}, previous)).toEqual([
      { kind: 'stopped', previousDiamonds: 62_000, previousLiveMinutes: 600 },
    ])
  })
})
