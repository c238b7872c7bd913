import { z } from 'zod'
import { amountInput, amountOutput, monthSchema } from '../../http/schemas.js'

const MAX_LEVEL_COUNT = 30

const thresholdFields = {
  level: z.int().min(1).max(100),
  minDiamonds: z.int().min(0).max(1e12),
  minHours: z
    .int()
    .min(0)
    .max(31 * 24),
  minValidDays: z.int().min(0).max(31).default(0),
}

export const levelTableInput = z
  .array(z.object({ ...thresholdFields, bonusIdr: amountInput }))
  .max(MAX_LEVEL_COUNT)
  .refine(
    (levels) => new Set(levels.map(({ level }) => level)).size === levels.length,
    'Each level number must be unique',
  )

export const bonusLevelOutput = z.object({ ...thresholdFields, bonusIdr: amountOutput })

const tableCostOutput = z.object({
  bonusIdr: amountOutput,
  deductionIdr: amountOutput,
  /** The bonuses less the deductions. */
  costIdr: amountOutput,
  levels: z.array(z.object({ level: z.int(), creatorCount: z.int() })),
})

export const simulationOutput = z.object({
  /** The months that can be simulated, newest first. */
  months: z.array(monthSchema),
  comparison: z
    .object({
      month: monthSchema,
      isProvisional: z.boolean(),
      creatorCount: z.int(),
      gainingCreatorCount: z.int(),
      losingCreatorCount: z.int(),
      current: tableCostOutput,
      draft: tableCostOutput,
    })
    .nullable(),
})
