import i18next from 'i18next'
import { z } from 'zod/v3'
import { formatInteger } from './format'

// Form rules with messages in the owner's language. Pass the limits from `api/input-limits.json`.

/** A schema that accepts `Input` and yields `Output`. */
export type Schema<Output, Input = Output> = z.ZodType<Output, z.ZodTypeDef, Input>

export const getRequiredError = (): { message: string } => ({
  message: i18next.t('common.validation.required'),
})

export function createTextRule({
  minLength = 0,
  maxLength,
}: {
  minLength?: number
  maxLength: number
}): Schema<string> {
  return z
    .string()
    .trim()
    .refine((text) => text.length >= minLength, getRequiredError)
    .refine(
      (text) => text.length <= maxLength,
      () => ({ message: i18next.t('common.validation.maxLength', { maxLength }) }),
    )
}

/** For a `NumberField`, whose value is `null` while it is empty. */
export function createNumberRule(
  { minimum, maximum }: { minimum: number; maximum: number },
  format: (value: number) => string = formatInteger,
): Schema<number, number | null> {
  const rangeRule = z
    .number({ errorMap: getRequiredError })
    .refine(
      (value) => value >= minimum,
      () => ({ message: i18next.t('common.validation.minimum', { minimum: format(minimum) }) }),
    )
    .refine(
      (value) => value <= maximum,
      () => ({ message: i18next.t('common.validation.maximum', { maximum: format(maximum) }) }),
    )
  return z.number().nullable().pipe(rangeRule)
}
