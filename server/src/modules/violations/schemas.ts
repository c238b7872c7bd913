import { z } from 'zod'
import { pageQuery } from '../../http/pagination.js'
import {
  amountInput,
  amountOutput,
  createTextInput,
  idSchema,
  instantOutput,
  monthSchema,
} from '../../http/schemas.js'
import { VIOLATION_CATEGORIES } from './tables.js'

const categorySchema = z.enum(VIOLATION_CATEGORIES)

export const violationInput = z.object({
  creatorId: idSchema,
  month: monthSchema,
  category: categorySchema,
  note: createTextInput(500),
  deductionIdr: amountInput.nullish(),
})

export const creatorMonthParams = z.object({ id: idSchema, month: monthSchema })

export const boardQuery = pageQuery.extend({ category: categorySchema.optional() })

const violationFields = z.object({
  month: monthSchema,
  category: categorySchema,
  note: z.string(),
  deductionIdr: amountOutput,
  reversedAt: instantOutput.nullable(),
  createdAt: instantOutput,
})

export const violationOutput = violationFields.extend({
  id: idSchema,
  creatorId: idSchema,
  handle: z.string(),
})

export const boardEntryOutput = violationFields.extend({
  key: z.string().describe('Unique on the board. No route accepts it'),
  maskedHandle: z.string(),
})

export const monthViolationsOutput = z.object({
  remainingBonusIdr: amountOutput
    .nullable()
    .describe('What can still be deducted. Null if the month has no recap'),
  overpaymentThresholdIdr: amountOutput
    .nullable()
    .describe(
      'A larger deduction leaves the creator overpaid. Null if the month is not withdrawable',
    ),
  violations: z.array(violationOutput),
})
