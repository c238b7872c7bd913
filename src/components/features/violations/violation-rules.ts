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
