import i18next from 'i18next'
import { z } from 'zod'
import inputLimits from '@/api/input-limits.json'
import { VIOLATION_CATEGORIES } from '@/api/violations'
import { formatRupiah } from '@/lib/format'
import { createNumberRule, createTextRule } from '@/lib/validation'

export const violationSchema = z.object({
  category: z.enum(VIOLATION_CATEGORIES),
  note: createTextRule(inputLimits['post /violations'].note),
})

/** `remainingBonusIdr` comes from the server, which checks it again. */
export function createDeductionRule(remainingBonusIdr: number): z.ZodType<number, number | null> {
  const limits = inputLimits['post /violations/{id}/deduction'].deductionIdr
  return createNumberRule(limits, formatRupiah).refine(
    (amountIdr) => amountIdr <= remainingBonusIdr,
    {
      error: () => i18next.t('violations.errors.deduction_exceeds_bonus', { remainingBonusIdr }),
    },
  )
}
