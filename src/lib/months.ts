import { shiftMonth } from './dates'

const MONTH_PATTERN = /^20\d\d-(0[1-9]|1[0-2])$/

/** Returns `value` if it is a `YYYY-MM` month. A deep link can set a route parameter to any text. */
export function parseMonthParam(value: string | undefined): string | undefined {
  return value?.match(MONTH_PATTERN)?.[0]
}

/** Returns `monthCount` consecutive months, from `latestMonth` backwards. */
export function listRecentMonths(latestMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) => shiftMonth(latestMonth, -index))
}
