import { isSameDay } from 'date-fns/isSameDay'
import i18next from 'i18next'
import type { EventDetail, EventMetric, EventSummary } from '@/api/events'
import { formatDate, formatDateTime, formatTime } from '@/lib/dates'
import { formatHours, formatInteger } from '@/lib/format'

const SHARED_ENTRY_COUNT = 10

const padNumber = (value: number): string => String(value).padStart(2, '0')

/** `128.950` for diamonds, `19,9 h` for hours. */
export function formatScore(value: number, metric: EventMetric): string {
  if (metric === 'diamonds') return formatInteger(value)
  return i18next.t('events.hoursValue', { value: formatHours(Math.round(value * 60)) })
}

/** `4d 06h`, `6h 05m`, and `14m 59s` in the last hour. */
export function formatRemainingTime(seconds: number): string {
  const days = Math.floor(seconds / 86_400)
  const hours = Math.floor(seconds / 3600) % 24
  const minutes = Math.floor(seconds / 60) % 60
  if (days > 0) return i18next.t('events.countdown.days', { days, hours: padNumber(hours) })
  if (hours > 0) return i18next.t('events.countdown.hours', { hours, minutes: padNumber(minutes) })
  return i18next.t('events.countdown.minutes', { minutes, seconds: padNumber(seconds % 60) })
}

/** `4 Jan – 14 Jan`, and `4 Jan, 19:00 – 22:00` within one day. */
export function formatPeriod({ startAt, endAt }: Pick<EventSummary, 'startAt' | 'endAt'>): string {
  if (isSameDay(startAt, endAt)) return `${formatDateTime(startAt)} – ${formatTime(endAt)}`
  return `${formatDate(startAt)} – ${formatDate(endAt)}`
}

export function findPrize(event: Pick<EventSummary, 'prizes'>, rank: number): string | undefined {
  return event.prizes.find((tier) => tier.rank === rank)?.prize
}

/** Lists the top entries and every prize winner, or the prizes if `event.entries` is empty. */
export function createShareText(event: EventDetail, agencyName: string): string {
  const entryLines = event.entries
    .filter(({ rank }) => rank <= SHARED_ENTRY_COUNT || findPrize(event, rank))
    .map(({ rank, displayName, handle, value }) =>
      [
        `${rank}. ${displayName} (@${handle})`,
        formatScore(value, event.metric),
        findPrize(event, rank),
      ]
        .filter(Boolean)
        .join(' · '),
    )
  const prizeLines = event.prizes.map(({ rank, prize }) => `${rank}. ${prize}`)
  const heading = event.status === 'finished' ? 'results' : 'standings'
  return [
    `${event.name} · ${agencyName}`,
    `${i18next.t(`events.goals.${event.metric}`)} · ${formatDateTime(event.startAt)} – ${formatDateTime(event.endAt)}`,
    '',
    ...(entryLines.length > 0
      ? [i18next.t(`events.share.${heading}`), ...entryLines]
      : [i18next.t('events.prizes'), ...prizeLines]),
  ].join('\n')
}
