import type { UseQueryResult } from '@tanstack/react-query'
import i18next from 'i18next'
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod/v3'
import inputLimits from '@/api/input-limits.json'
import type { PromotionQuote } from '@/api/promotions'
import { usePromotionQuote } from '@/hooks/promotions'
import { createResolver } from '@/lib/form-resolver'
import { createNumberRule, createTextRule } from '@/lib/validation'

const DEFAULT_DAYS = 7
const LIMITS = inputLimits['post /promotions']

export const DAY_LIMITS = LIMITS.days

/** React Native's `URL` does not validate, so the address is checked by pattern. */
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#.]+(\.[^\s/?#.]+)+([/?#]\S*)?$/i

const promotionSchema = z.object({
  title: createTextRule(LIMITS.title),
  targetUrl: createTextRule(LIMITS.targetUrl).refine(
    (url) => HTTPS_URL_PATTERN.test(url),
    () => ({ message: i18next.t('promotions.form.httpsRequired') }),
  ),
  days: createNumberRule(LIMITS.days),
})

type Values = z.input<typeof promotionSchema>
type Terms = z.output<typeof promotionSchema>
export type PromotionControl = Control<Values, unknown, Terms>

export function usePromotionForm({
  title = '',
  targetUrl = '',
}: Partial<Values> = {}): UseFormReturn<Values, unknown, Terms> {
  return useForm({
    resolver: createResolver(promotionSchema),
    mode: 'onTouched',
    defaultValues: { title, targetUrl, days: DEFAULT_DAYS },
  })
}

type FormQuote = {
  query: UseQueryResult<PromotionQuote>
  hasValidDays: boolean
  /** Undefined while `query` holds the quote for an earlier number of days. */
  current?: PromotionQuote
}

/** The caller renders on each change of the days, so it must not be the screen. */
export function useFormQuote(control: PromotionControl): FormQuote {
  const days = promotionSchema.shape.days.safeParse(useWatch({ control, name: 'days' })).data
  const query = usePromotionQuote(days)
  return {
    query,
    hasValidDays: days !== undefined,
    current: query.data?.days === days ? query.data : undefined,
  }
}
