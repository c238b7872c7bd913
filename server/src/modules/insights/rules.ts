import { countDaysInMonth } from '../../lib/months.js'
import {
  calculateEarnings,
  findNextLevel,
  getShortfall,
  type BonusLevel,
  type Performance,
  type Terms,
} from '../recaps/calculation.js'
import type { Recap } from '../recaps/tables.js'
import type { Insight } from './schemas.js'

/** Increment it when a rule changes, so that stored insights are rebuilt. */
export const RULES_VERSION = 1

const NEAR_LEVEL_PCT = 10
const DECLINE_PCT = 40
const RISE_PCT = 25
/** A change from a smaller baseline is a single gift, not a trend. */
const MIN_BASELINE_DIAMONDS = 1000
const MIN_PREVIOUS_LIVE_MINUTES = 60
/** A report that covers fewer days supports no projection and no comparison. */
const MIN_COVERED_DAY_COUNT = 5

export type Period = Pick<Recap, 'month' | 'isProvisional' | 'coveredDayCount'>
export type Periods = { current: Period & Terms; previous: Period | undefined }

/** `priority` orders the creators of one kind, highest first. */
export type Finding = { insight: Insight; priority: number }

function countRemainingDays(period: Period): number {
  return period.isProvisional ? countDaysInMonth(period.month) - period.coveredDayCount : 0
}

function describeLevel(performance: Performance, level: BonusLevel) {
  return {
    level: level.level,
    bonusIdr: Number(level.bonusIdr),
    shortfall: getShortfall(performance, level),
  }
}

function detectNearLevel(performance: Performance, period: Period & Terms): Finding | undefined {
  const { levelReached } = calculateEarnings(performance, period, 0n)
  const level = findNextLevel(levelReached, period.levels)
  if (!level) return undefined
  const details = describeLevel(performance, level)
  const { diamonds, liveMinutes, validDays } = details.shortfall
  const remainingDayCount = countRemainingDays(period)
  if (remainingDayCount > 0 && validDays > remainingDayCount) return undefined

  const gaps = [
    { missing: diamonds, required: level.minDiamonds },
    { missing: liveMinutes, required: level.minHours * 60 },
    { missing: validDays, required: level.minValidDays },
  ].filter(({ missing }) => missing > 0)
  if (
    gaps.some(({ missing, required }) => missing > Math.ceil((required * NEAR_LEVEL_PCT) / 100))
  ) {
    return undefined
  }
  const largestGap = Math.max(...gaps.map(({ missing, required }) => missing / required))
  return { insight: { kind: 'near_level', ...details }, priority: -largestGap }
}

function detectOnPace(performance: Performance, period: Period & Terms): Finding | undefined {
  if (countRemainingDays(period) <= 0 || period.coveredDayCount < MIN_COVERED_DAY_COUNT) {
    return undefined
  }
  const dayCount = countDaysInMonth(period.month)
  const projectValue = (value: number): number =>
    Math.floor((value * dayCount) / period.coveredDayCount)
  const projection = {
    diamonds: projectValue(performance.diamonds),
    liveMinutes: projectValue(performance.liveMinutes),
    validDays: projectValue(performance.validDays),
  }
  const { levelReached } = calculateEarnings(projection, period, 0n)
  const level = period.levels.find(({ level }) => level === levelReached)
  if (!level || levelReached === calculateEarnings(performance, period, 0n).levelReached) {
    return undefined
  }
  const projectedDiamonds = projection.diamonds
  return {
    insight: { kind: 'on_pace', ...describeLevel(performance, level), projectedDiamonds },
    priority: projectedDiamonds,
  }
}

function detectTrend(
  current: Performance,
  previous: Performance,
  periods: Periods,
): Finding | undefined {
  if (!periods.previous) return undefined
  const currentDayCount = periods.current.coveredDayCount
  const previousDayCount = periods.previous.coveredDayCount
  if (Math.min(currentDayCount, previousDayCount) < MIN_COVERED_DAY_COUNT) return undefined

  if (current.liveMinutes === 0 && current.diamonds === 0) {
    if (previous.liveMinutes < MIN_PREVIOUS_LIVE_MINUTES) return undefined
    const { diamonds: previousDiamonds, liveMinutes: previousLiveMinutes } = previous
    return {
      insight: { kind: 'stopped', previousDiamonds, previousLiveMinutes },
      priority: previousDiamonds,
    }
  }

  const baselineDiamonds =
    periods.current.isProvisional || periods.previous.isProvisional
      ? Math.round((previous.diamonds * currentDayCount) / previousDayCount)
      : previous.diamonds
  if (baselineDiamonds < MIN_BASELINE_DIAMONDS) return undefined
  const change = current.diamonds - baselineDiamonds
  const changePct = Math.trunc((change * 100) / baselineDiamonds)
  if (changePct > -DECLINE_PCT && changePct < RISE_PCT) return undefined
  const kind = change > 0 ? 'rising' : 'declining'
  return {
    insight: { kind, diamonds: current.diamonds, baselineDiamonds, changePct },
    priority: Math.abs(change),
  }
}

/** Applies the per-creator rules. A month in which the creator has no row is passed as zeros. */
export function detectInsights(
  current: Performance,
  previous: Performance,
  periods: Periods,
): Finding[] {
  return [
    detectNearLevel(current, periods.current),
    detectOnPace(current, periods.current),
    detectTrend(current, previous, periods),
  ].filter((finding) => finding !== undefined)
}
