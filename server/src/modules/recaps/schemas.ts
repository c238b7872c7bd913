import { z } from 'zod'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import {
  amountOutput,
  createDecimalOutput,
  idSchema,
  instantOutput,
  monthSchema,
  searchInput,
} from '../../http/schemas.js'
import { PERCENT_DECIMALS, RATE_DECIMALS } from '../../lib/money.js'
import { bonusLevelOutput } from '../bonus-levels/schemas.js'
import { creatorOutput } from '../creators/schemas.js'

const performanceOutput = z.object({ diamonds: z.int(), liveMinutes: z.int(), validDays: z.int() })

const amountFields = {
  royaltyIdr: amountOutput,
  commissionIdr: amountOutput,
  bonusIdr: amountOutput,
  deductionIdr: amountOutput,
  netIdr: amountOutput,
}

const stateFields = {
  month: monthSchema,
  isProvisional: z.boolean(),
  isPaidExternally: z.boolean(),
  isWithdrawable: z.boolean(),
}

const figuresOutput = performanceOutput.extend({
  levelReached: z.int().nullable(),
  ...amountFields,
})

export const totalsOutput = z.object({
  creatorCount: z.int(),
  diamonds: z.int(),
  liveMinutes: z.int(),
  ...amountFields,
})

export const termsOutput = z.object({
  rateIdr: createDecimalOutput(RATE_DECIMALS),
  commissionPct: createDecimalOutput(PERCENT_DECIMALS),
  levels: z.array(bonusLevelOutput),
})

export const recapOutput = z.object({
  ...stateFields,
  coveredDayCount: z.int(),
  calculatedAt: instantOutput,
  terms: termsOutput,
  totals: totalsOutput,
})

export const recapPageOutput = createPageSchema(recapOutput).extend({
  displayedMonth: monthSchema
    .nullable()
    .describe('The current month if it has a recap, else the latest'),
})

export const recapRowsQuery = pageQuery.extend({
  search: searchInput,
  sort: z.enum(['net', 'diamonds', 'hours', 'name']).default('net'),
})

export const recapRowOutput = z.object({
  creatorId: idSchema,
  handle: z.string(),
  displayName: z.string(),
  ...figuresOutput.shape,
})

export const creatorMonthOutput = z.object({ ...stateFields, ...figuresOutput.shape })

export const bonusDetailOutput = creatorMonthOutput.extend({
  creator: creatorOutput,
  coveredDayCount: z.int(),
  terms: termsOutput,
  nextLevel: bonusLevelOutput.extend({ shortfall: performanceOutput }).nullable(),
})
