import i18next from 'i18next'
import { z } from 'zod/v3'
import inputLimits from '@/api/input-limits.json'
import { VIOLATION_CATEGORIES } from '@/api/violations'
import { formatRupiah } from '@/lib/format'
import { createNumberRule, createTextRule, type Schema } from '@/lib/validation'

export const violationSchema = z.object({
  category: z.enum(VIOLATION_CATEGORIES),
  note: createTextRule(inputLimits['post /violations'].note),
})

export type ViolationFormValues = z.input<typeof violationSchema> & { deductionIdr: number | null }

/** `remainingBonusIdr` comes from the server, which checks it again. */
export function createDeductionRule(remainingBonusIdr: number): Schema<number, number | null> {
  const limits = inputLimits['post /violations/{id}/deduction'].deductionIdr
  return createNumberRule(limits, formatRupiah).refine(
    (amountIdr) => amountIdr <= remainingBonusIdr,
    () => ({
      message: i18next.t('violations.errors.deduction_exceeds_bonus', { remainingBonusIdr }),
    }),
  )
}

/** With no bonus left to cut, the field is hidden, so an amount typed earlier is discarded. */
export function createOptionalDeductionRule(remainingBonusIdr: number): Schema<number | null> {
  if (remainingBonusIdr === 0) {
    return z
      .number()
      .nullable()
      .transform(() => null)
  }
  return createDeductionRule(remainingBonusIdr).or(z.literal(0).nullable())
}
