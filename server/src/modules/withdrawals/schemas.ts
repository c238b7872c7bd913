import { z } from 'zod'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import {
  amountOutput,
  createTextInput,
  idSchema,
  instantOutput,
  monthSchema,
  positiveAmountInput,
} from '../../http/schemas.js'
import { WITHDRAWAL_STATUSES } from './tables.js'

const MAX_BATCH_SIZE = 100

export const reasonInput = createTextInput(300)

export const withdrawalRequestInput = z.object({
  creatorId: idSchema,
  amountIdr: positiveAmountInput,
  bankLabel: createTextInput(100),
})

export const transferResultInput = z.object({
  status: z.enum(['paid', 'failed']),
  reason: reasonInput.optional(),
})

export const batchApprovalInput = z.object({
  withdrawalIds: z.array(idSchema).min(1).max(MAX_BATCH_SIZE),
})

export const withdrawalListQuery = pageQuery.extend({
  status: z
    .enum(['pending', 'approved', 'rejected'])
    .default('pending')
    .describe('`approved` includes paid and failed withdrawals'),
})

export const withdrawalOutput = z.object({
  id: idSchema,
  creatorId: idSchema,
  handle: z.string(),
  displayName: z.string(),
  amountIdr: amountOutput,
  bankLabel: z.string().nullable(),
  bonusMonth: monthSchema.nullable(),
  status: z.enum(WITHDRAWAL_STATUSES),
  reason: z.string().nullable(),
  requestedAt: instantOutput,
  decidedAt: instantOutput.nullable(),
  completedAt: instantOutput.nullable(),
})

export const withdrawalWithNetOutput = withdrawalOutput.extend({ availableNetIdr: amountOutput })

export const creatorWithdrawalsOutput = createPageSchema(withdrawalOutput).extend({
  availableNetIdr: amountOutput,
})

export const pendingSummaryOutput = z.object({
  pendingCount: z.int(),
  balanceIdr: amountOutput,
})

const refusalOutput = z.object({
  code: z.enum(['withdrawal_rejected', 'exceeds_available_net', 'insufficient_balance']),
  message: z.string(),
  availableNetIdr: amountOutput.optional(),
  balanceIdr: amountOutput.optional(),
  shortfallIdr: amountOutput.optional(),
})

export const batchApprovalOutput = z.object({
  debitedIdr: amountOutput.describe('What this request took from the balance'),
  results: z.array(z.object({ withdrawal: withdrawalOutput, refusal: refusalOutput.nullable() })),
})

export type Refusal = z.input<typeof refusalOutput>

export const bonusPayoutOutput = z.object({ totalIdr: amountOutput, creatorCount: z.int() })

export const bonusPreviewOutput = bonusPayoutOutput.extend({
  bonusIdr: amountOutput,
  deductionIdr: amountOutput,
  settledIdr: amountOutput.describe("Covered by earlier payouts and creators' own requests"),
  balanceIdr: amountOutput,
  shortfallIdr: amountOutput,
  blocker: z.enum(['provisional', 'paid_externally']).nullable(),
})

export const creatorBonusOutput = z.object({
  creatorId: idSchema,
  handle: z.string(),
  displayName: z.string(),
  bankLabel: z.string().nullable(),
  levelReached: z.int().nullable(),
  bonusIdr: amountOutput,
  deductionIdr: amountOutput,
  payoutIdr: amountOutput,
})
