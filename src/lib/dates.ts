import { addMonths } from 'date-fns/addMonths'
import { format } from 'date-fns/format'
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { enUS } from 'date-fns/locale/en-US'
import { id } from 'date-fns/locale/id'
import i18next from 'i18next'

/** A `Date`, an ISO string or milliseconds since the epoch. It is shown in the phone's time zone. */
export type Instant = Date | string | number

const MONTH_PATTERNS = { long: 'LLLL yyyy', short: 'LLL yyyy', name: 'LLL', initial: 'LLLLL' }

const getLocale = (): typeof enUS => (i18next.language === 'id' ? id : enUS)

const formatInstant = (instant: Instant, pattern: string): string =>
  format(instant, pattern, { locale: getLocale() })

const parseMonth = (month: string): Date =>
  new Date(Number(month.slice(0, 4)), Number(month.slice(5)) - 1)

/** `month` is `YYYY-MM`. */
export function formatMonth(month: string, style: keyof typeof MONTH_PATTERNS = 'long'): string {
  return formatInstant(parseMonth(month), MONTH_PATTERNS[style])
}

export function shiftMonth(month: string, offset: number): string {
  return format(addMonths(parseMonth(month), offset), 'yyyy-MM')
}

export const formatTime = (instant: Instant): string => formatInstant(instant, 'HH:mm')

export const formatDate = (instant: Instant): string =>
  formatInstant(instant, isThisYear(instant) ? 'd MMM' : 'd MMM yyyy')

export const formatDateTime = (instant: Instant): string =>
  `${formatDate(instant)}, ${formatTime(instant)}`

/** The heading of a day in a list: `Today`, `Yesterday`, `Friday, 8 January`. */
export function formatDayLabel(instant: Instant): string {
  if (isToday(instant)) return i18next.t('common.today')
  if (isYesterday(instant)) return i18next.t('common.yesterday')
  return formatInstant(instant, isThisYear(instant) ? 'EEEE, d MMMM' : 'EEEE, d MMMM yyyy')
}

/** The time alone for today, and the date too for any other day. */
export const formatRecentTime = (instant: Instant): string =>
  isToday(instant) ? formatTime(instant) : formatDateTime(instant)

/** `2 days ago`, `in 3 hours`. */
export const formatRelativeTime = (instant: Instant): string =>
  formatDistanceToNowStrict(instant, { addSuffix: true, locale: getLocale() })
