import {
  checkCount,
  hasAmbiguousSeparator,
  parseNumber,
  parseSignedCell,
  type NumberResult,
} from './numbers.js'
import type { Cell } from './sheet.js'

/** The unit of a bare number. `assumedHours` is for a header, such as "Durasi", that names none. */
export type DurationUnit = 'hours' | 'assumedHours' | 'minutes'

const SECONDS_PER_MINUTE = 60
const SECONDS_PER_HOUR = 3_600
const SECONDS_PER_DAY = 86_400

const UNITS = [
  { pattern: /^(?:d|days?|hari)$/, seconds: SECONDS_PER_DAY },
  { pattern: /^(?:h|hrs?|hours?|j|jam)$/, seconds: SECONDS_PER_HOUR },
  { pattern: /^(?:m|mins?|minutes?|mnt|menit)$/, seconds: SECONDS_PER_MINUTE },
  { pattern: /^(?:s|secs?|seconds?|dtk|detik)$/, seconds: 1 },
]
const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))?$/
const QUANTITY = /(\d[\d.,]*) *([a-z]+)[., ]*/g

/** Rounds to hundredths of a second first, so that 0.333333 hours is 20 minutes and not 19. */
function truncateToMinutes(seconds: number): NumberResult {
  if (seconds < 0) return 'negative'
  return checkCount(Math.floor(Math.round(seconds * 100) / (SECONDS_PER_MINUTE * 100)))
}

/** A month has fewer than 1,000 hours, so the separator of `1.250` hours is a decimal one. */
function parseSeconds(text: string, unitSeconds: number): number | null {
  const isDecimal = unitSeconds >= SECONDS_PER_HOUR && hasAmbiguousSeparator(text)
  const amount = isDecimal ? Number(text.replace(',', '.')) : parseNumber(text)
  return amount === null ? null : amount * unitSeconds
}

/** Parses `90h 2m 52s` or `98 jam 12 menit`. Units must be in descending order. */
function parseQuantities(text: string): NumberResult {
  if (text.replace(QUANTITY, '') !== '') return 'unreadable'
  let totalSeconds = 0
  let previousUnitSeconds = Infinity
  for (const [, amountText = '', unitText = ''] of text.matchAll(QUANTITY)) {
    const unit = UNITS.find(({ pattern }) => pattern.test(unitText))
    if (!unit || unit.seconds >= previousUnitSeconds) return 'unreadable'
    const seconds = parseSeconds(amountText, unit.seconds)
    if (seconds === null) return 'unreadable'
    totalSeconds += seconds
    previousUnitSeconds = unit.seconds
  }
  // A lone "d" abbreviates both "days" and the Indonesian "detik" (seconds).
  return /^[\d., ]+d$/.test(text) ? 'ambiguous' : truncateToMinutes(totalSeconds)
}

function getUnitSeconds(unit: DurationUnit): number {
  return unit === 'minutes' ? SECONDS_PER_MINUTE : SECONDS_PER_HOUR
}

function parseDurationText(text: string, unit: DurationUnit): NumberResult {
  const [, hours, minutes, seconds] = CLOCK.exec(text) ?? []
  if (hours !== undefined) {
    // In a column of minutes, `25:30` may be minutes and seconds.
    if (unit === 'minutes' && seconds === undefined) return 'ambiguous'
    return checkCount(Number(hours) * 60 + Number(minutes))
  }
  if (/[a-z]/.test(text) && parseNumber(text) === null) return parseQuantities(text)
  // Without a unit, `1.250` may be 1.25 hours or 1,250 minutes.
  if (unit === 'assumedHours' && hasAmbiguousSeparator(text)) return 'ambiguous'
  const totalSeconds = parseSeconds(text, getUnitSeconds(unit))
  return totalSeconds === null ? 'unreadable' : truncateToMinutes(totalSeconds)
}

/** Parses a duration into whole minutes, truncated. */
export function parseDuration(cell: Cell, unit: DurationUnit): NumberResult {
  if (typeof cell === 'number') return truncateToMinutes(cell * getUnitSeconds(unit))
  if (typeof cell === 'object' && cell.type === 'duration') {
    return truncateToMinutes(cell.dayCount * SECONDS_PER_DAY)
  }
  return parseSignedCell(cell, (text) => parseDurationText(text, unit))
}
