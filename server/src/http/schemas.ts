import { z } from 'zod'
import { MAX_AMOUNT_IDR, scaleDecimal, unscaleDecimal } from '../lib/money.js'

// Names ending in Input parse request values. Names ending in Output serialise response values.

export const idSchema = z.guid().toLowerCase()
export const idParams = z.object({ id: idSchema })
export const monthSchema = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Expected a month as YYYY-MM')
export const monthParams = z.object({ month: monthSchema })
export const languageSchema = z.enum(['en', 'id'])
export const emptySchema = z.object({})

export const amountInput = z.int().min(0).max(Number(MAX_AMOUNT_IDR)).transform(BigInt)
export const positiveAmountInput = z.int().min(1).max(Number(MAX_AMOUNT_IDR)).transform(BigInt)
export const amountOutput = z.bigint().transform(Number).pipe(z.int())

/** Bounded, because neither PostgreSQL nor `instantOutput` accepts an ISO year outside 1 to 9999. */
export const instantInput = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date('2020-01-01')).max(new Date('2100-01-01')))
export const instantOutput = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.iso.datetime())

export const httpsUrlInput = z.url({ protocol: /^https$/, normalize: true }).max(2000)

/** Trimmed text. NUL and lone surrogates are refused because PostgreSQL cannot store them. */
export function createTextInput(maxLength: number, minLength = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Contains an invalid character')
}

export const searchInput = createTextInput(100, 0).optional()

/** Parses a number with at most `decimals` decimals into an integer scaled by 10^decimals. */
export function createDecimalInput(
  range: z.ZodNumber,
  decimals: number,
): z.ZodType<number, number> {
  return range
    .refine(
      (value) => Number(value.toFixed(decimals)) === value,
      `Expected at most ${decimals} decimals`,
    )
    .transform((value) => scaleDecimal(value, decimals))
}

export function createDecimalOutput(decimals: number): z.ZodType<number, number> {
  return z
    .number()
    .transform((scaledValue) => unscaleDecimal(scaledValue, decimals))
    .pipe(z.number())
}
