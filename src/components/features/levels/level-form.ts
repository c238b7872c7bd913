import { useEffect, useRef } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod/v3'
import type { BonusLevel } from '@/api/bonus-levels'
import inputLimits from '@/api/input-limits.json'
import { createResolver } from '@/lib/form-resolver'
import { formatRupiah } from '@/lib/format'
import { createNumberRule } from '@/lib/validation'

const limits = inputLimits['put /bonus-levels']

export const MAX_LEVEL_COUNT = limits.levels.maxItems

export const levelFormSchema = z.object({
  levels: z.array(
    z.object({
      level: z.number(),
      minDiamonds: createNumberRule(limits['levels.minDiamonds']),
      minHours: createNumberRule(limits['levels.minHours']),
      minValidDays: createNumberRule(limits['levels.minValidDays']),
      bonusIdr: createNumberRule(limits['levels.bonusIdr'], formatRupiah),
    }),
  ),
})

type LevelFormValues = z.input<typeof levelFormSchema>

export type LevelForm = UseFormReturn<LevelFormValues, unknown, z.output<typeof levelFormSchema>>

/** The form follows `savedLevels`, which may come from a stale cache, until the owner edits it. */
export function useLevelForm(savedLevels: BonusLevel[]): LevelForm {
  const form = useForm({
    resolver: createResolver(levelFormSchema),
    defaultValues: { levels: savedLevels },
  })
  const { getValues, reset } = form
  const baseline = useRef(savedLevels)

  useEffect(() => {
    const isEdited = JSON.stringify(getValues('levels')) !== JSON.stringify(baseline.current)
    if (baseline.current === savedLevels || isEdited) return
    baseline.current = savedLevels
    reset({ levels: savedLevels })
  }, [getValues, reset, savedLevels])

  return form
}
