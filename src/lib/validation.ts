import i18next from 'i18next'
import { z } from 'zod'
import { formatInteger } from './format'

// Form rules with messages in the owner's language. Pass the limits from `api/input-limits.json`.

export function createTextRule({
  minLength = 0,
  maxLength,
}: {
  minLength?: number
  maxLength: number
}): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength, { error: () => i18next.t('common.validation.required') })
    .max(maxLength, { error: () => i18next.t('common.validation.maxLength', { maxLength }) })
}

/** For a `NumberField`, whose value is `null` while it is empty. */
export function createNumberRule(
  { minimum, maximum }: { minimum: number; maximum: number },
  format: (value: number) => string = formatInteger,
): z.ZodType<number, number | null> {
  const rangeRule = z
    .number({ error: () => i18next.t('common.validation.required') })
    .min(minimum, {
      error: () => i18next.t('common.validation.minimum', { minimum: format(minimum) }),
    })
    .max(maximum, {
      error: () => i18next.t('common.validation.maximum', { maximum: format(maximum) }),
    })
  return z.number().nullable().pipe(rangeRule)
}
