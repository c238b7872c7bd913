import type { TFunction } from 'i18next'
import type { CreatorInsight, Insight } from '@/api/insights'
import { formatMonth, shiftMonth } from '@/lib/dates'
import { formatDecimal } from '@/lib/format'

type Shortfall = Extract<Insight, { kind: 'near_level' }>['shortfall']

/** Exact to the minute, since truncated hours would understate what is missing. */
function describeDuration(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  return [
    hours > 0 && t('insights.units.hours', { count: hours }),
    minutes > 0 && t('insights.units.minutes', { count: minutes }),
  ]
    .filter(Boolean)
    .join(' ')
}

function describeShortfall(t: TFunction, { diamonds, liveMinutes, validDays }: Shortfall): string {
  const parts = [
    diamonds > 0 && t('insights.units.diamonds', { count: diamonds }),
    describeDuration(t, liveMinutes),
    validDays > 0 && t('insights.units.validDays', { count: validDays }),
  ].filter(Boolean)
  const last = parts.pop() || ''
  return parts.length > 0 ? t('insights.units.list', { first: parts.join(', '), last }) : last
}

/** Returns the line that the owner reads, and the message that they can send to the creator. */
export function describeInsight(
  t: TFunction,
  { insight, displayName: name, month, isProvisional }: CreatorInsight,
): { description: string; message: string } {
  switch (insight.kind) {
    case 'near_level':
    case 'on_pace': {
      const values = { ...insight, name, month, shortfall: describeShortfall(t, insight.shortfall) }
      const key = insight.kind === 'near_level' && !isProvisional ? 'missed_level' : insight.kind
      return {
        description: t(`insights.descriptions.${key}`, values),
        message: t(`insights.messages.${key}`, values),
      }
    }
    case 'declining':
    case 'rising': {
      const values = { ...insight, name, month, changePct: Math.abs(insight.changePct) }
      // A provisional month's `changePct` compares daily averages, not the two months' totals.
      const key = isProvisional ? (`${insight.kind}_per_day` as const) : insight.kind
      return {
        description: t(`insights.descriptions.${key}`, values),
        message: t(`insights.messages.${key}`, values),
      }
    }
    case 'stopped': {
      const previousMonth = formatMonth(shiftMonth(month, -1), 'name')
      return {
        description: t('insights.descriptions.stopped', { ...insight, previousMonth }),
        message: t('insights.messages.stopped', { name, month }),
      }
    }
    case 'top_earner': {
      const values = { ...insight, name, month, sharePct: formatDecimal(insight.sharePct) }
      return {
        description: t('insights.descriptions.top_earner', values),
        message: t('insights.messages.top_earner', values),
      }
    }
  }
}
