import { addDays } from 'date-fns/addDays'
import { addHours } from 'date-fns/addHours'
import { startOfHour } from 'date-fns/startOfHour'
import i18next from 'i18next'
import type { Control } from 'react-hook-form'
import { z } from 'zod/v3'
import type { EventDetail, EventInput } from '@/api/events'
import inputLimits from '@/api/input-limits.json'
import { createNumberRule, createTextRule } from '@/lib/validation'

export const EVENT_LIMITS = inputLimits['post /events']

const DEFAULT_DURATION_DAYS = 7

const prizeTierSchema = z.object({
  rank: createNumberRule(EVENT_LIMITS['prizes.rank']),
  prize: createTextRule(EVENT_LIMITS['prizes.prize']),
})

export const eventFormSchema = z
  .object({
    name: createTextRule(EVENT_LIMITS.name),
    metric: z.enum(['diamonds', 'hours']),
    startAt: z.date(),
    endAt: z.date(),
    prizes: z.array(prizeTierSchema),
  })
  .superRefine(({ startAt, endAt, prizes }, context) => {
    const addIssue = (path: (string | number)[], message: string): void =>
      context.addIssue({ code: 'custom', path, message })
    if (endAt <= startAt) addIssue(['endAt'], i18next.t('events.errors.event_end_before_start'))
    else if (endAt <= new Date()) addIssue(['endAt'], i18next.t('events.errors.event_end_in_past'))
    prizes.forEach(({ rank }, index) => {
      if (prizes.findIndex((tier) => tier.rank === rank) < index) {
        addIssue(['prizes', index, 'rank'], i18next.t('events.form.rankTaken'))
      }
    })
  })
  .transform((values): EventInput => ({
    ...values,
    startAt: values.startAt.toISOString(),
    endAt: values.endAt.toISOString(),
  }))

export type EventFormValues = z.input<typeof eventFormSchema>
export type EventFormControl = Control<EventFormValues, unknown, EventInput>

export function createDefaultValues(event: EventDetail | undefined): EventFormValues {
  if (event) {
    const { name, metric, prizes } = event
    return { name, metric, prizes, startAt: new Date(event.startAt), endAt: new Date(event.endAt) }
  }
  const startAt = startOfHour(addHours(new Date(), 1))
  return {
    name: '',
    metric: 'diamonds',
    startAt,
    endAt: addDays(startAt, DEFAULT_DURATION_DAYS),
    prizes: [{ rank: 1, prize: '' }],
  }
}
