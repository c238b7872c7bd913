import { countDaysInMonth, type Month } from '../../../lib/months.js'
import { fileErrors } from './file-errors.js'
import { getDisplayText, type Cell } from './sheet.js'
import type { ParsedReport } from './types.js'

/** Both bounds are ISO dates and are included. */
export type DateRange = { start: string; end: string }

const YEAR_FIRST_DATE = /(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})/g
const YEAR_LAST_DATE = /(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})/g
const YEAR_AND_MONTH = /^(\d{4})(?:[-/.](\d{1,2})|(\d{2})(?:\.0+)?)$/

function createDate(year = '', monthNumber = '', day = ''): string | null {
  const month = `${year}-${monthNumber.padStart(2, '0')}`
  if (!/^20\d\d-(?:0[1-9]|1[0-2])$/.test(month)) return null
  const isValidDay = Number(day) >= 1 && Number(day) <= countDaysInMonth(month)
  return isValidDay ? `${month}-${day.padStart(2, '0')}` : null
}

function getMonthOfDate(date: string): Month {
  return date.slice(0, 7)
}

function createRange(dates: (string | null)[]): DateRange | null {
  const [start, end] = dates
  return dates.length === 2 && start && end && start <= end ? { start, end } : null
}

function createMonthRange(firstDay: string | null | undefined): DateRange | null {
  if (!firstDay?.endsWith('-01')) return null
  const month = getMonthOfDate(firstDay)
  return { start: firstDay, end: `${month}-${countDaysInMonth(month)}` }
}

/** Reads `01/12/2026 ~ 31/12/2026` in whichever day and month order gives a single month. */
function parseYearLastRange(text: string): DateRange | null {
  const matches = [...text.matchAll(YEAR_LAST_DATE)]
  const ranges = [
    createRange(matches.map(([, day, month, year]) => createDate(year, month, day))),
    createRange(matches.map(([, month, day, year]) => createDate(year, month, day))),
  ].filter((range) => range !== null)
  const singleMonthRanges = ranges.filter(
    ({ start, end }) => getMonthOfDate(start) === getMonthOfDate(end),
  )
  const candidates = singleMonthRanges.length > 0 ? singleMonthRanges : ranges
  return candidates.length === 1 ? candidates[0]! : null
}

/** Parses `2026-12-01 ~ 2026-12-31`, `202612` or `2026-12`. Returns null for anything else. */
export function parsePeriod(cell: Cell): DateRange | null {
  const text = getDisplayText(cell)
  const [, year, separatedMonth, compactMonth] = YEAR_AND_MONTH.exec(text) ?? []
  if (year) return createMonthRange(createDate(year, separatedMonth ?? compactMonth, '1'))

  const dates = [...text.matchAll(YEAR_FIRST_DATE)].map((match) => createDate(...match.slice(1)))
  // A spreadsheet converts `2026-12` to the first day of that month.
  if (dates.length === 1) return createMonthRange(dates[0])
  return dates.length > 0 ? createRange(dates) : parseYearLastRange(text)
}

/** Merges the rows' periods into the file's, and refuses one that spans several months. */
export function mergePeriods(ranges: DateRange[]): ParsedReport['period'] {
  const start = ranges.map((range) => range.start).sort()[0]
  const end = ranges
    .map((range) => range.end)
    .sort()
    .at(-1)
  if (!start || !end) return null
  const month = getMonthOfDate(start)
  if (month !== getMonthOfDate(end)) throw fileErrors.severalMonths(month, getMonthOfDate(end))
  return { month, coveredDayCount: Number(end.slice(8)) - Number(start.slice(8)) + 1 }
}
