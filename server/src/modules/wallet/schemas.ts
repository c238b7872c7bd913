import { z } from 'zod'
import { pageQuery } from '../../http/pagination.js'
import { amountOutput, idSchema, instantOutput, monthSchema } from '../../http/schemas.js'
import { topupDetailsOutput } from '../topups/schemas.js'
import { TRANSACTION_STATUSES, TRANSACTION_TYPES } from './tables.js'

export const historyQuery = pageQuery.extend({
  type: z
    .enum(['topup', 'settlement', 'owner_payout', 'withdrawal', 'campaign', 'promotion'])
    .describe('Selects the refunds and reversals of that type too. Bonus payouts are withdrawals.')
    .optional(),
  status: z.enum(TRANSACTION_STATUSES).optional(),
  month: monthSchema.optional(),
})

export type HistoryQuery = z.output<typeof historyQuery>

export const transactionOutput = z.object({
  id: idSchema,
  type: z.enum(TRANSACTION_TYPES),
  amountIdr: amountOutput,
  status: z.enum(TRANSACTION_STATUSES),
  refId: idSchema,
  label: z.string().nullable(),
  createdAt: instantOutput,
})

export const transactionDetailOutput = transactionOutput.extend({
  topup: topupDetailsOutput.nullable(),
})

export const cashFlowOutput = z.object({
  month: monthSchema,
  openingBalanceIdr: amountOutput,
  inflowIdr: amountOutput,
  outflowIdr: amountOutput,
  closingBalanceIdr: amountOutput,
  lines: z.array(
    z.object({ type: z.enum(TRANSACTION_TYPES), amountIdr: amountOutput, count: z.int() }),
  ),
})
