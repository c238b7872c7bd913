import { TZDate } from '@date-fns/tz'

/** A calendar month as `YYYY-MM`. Months compare correctly as strings. */
export type Month = string

function formatMonth(year: number, monthIndex: number): Month {
  return new Date(Date.UTC(year, monthIndex)).toISOString().slice(0, 7)
}

function parseMonth(month: Month): { year: number; monthIndex: number } {
  return { year: Number(month.slice(0, 4)), monthIndex: Number(month.slice(5)) - 1 }
}

export function getMonth(instant: Date, timeZone: string): Month {
  const localDate = new TZDate(instant, timeZone)
  return formatMonth(localDate.getFullYear(), localDate.getMonth())
}

export function getDayOfMonth(instant: Date, timeZone: string): number {
  return new TZDate(instant, timeZone).getDate()
}

export function shiftMonth(month: Month, offset: number): Month {
  const { year, monthIndex } = parseMonth(month)
  return formatMonth(year, monthIndex + offset)
}

export function countDaysInMonth(month: Month): number {
  const { year, monthIndex } = parseMonth(month)
  return new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate()
}

/** Returns the first instant of `month` in `timeZone`. */
export function getMonthStart(month: Month, timeZone: string): Date {
  const { year, monthIndex } = parseMonth(month)
  return new Date(new TZDate(year, monthIndex, 1, timeZone).getTime())
}
