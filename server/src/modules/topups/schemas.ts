import { z } from 'zod'
import { amountOutput, idSchema, instantOutput, positiveAmountInput } from '../../http/schemas.js'
import { TRANSACTION_STATUSES } from '../wallet/tables.js'
import { TOPUP_FAILURE_REASONS } from './tables.js'

const MIN_TOPUP_IDR = 10_000
const MAX_TOPUP_IDR = 500_000_000

export const topupInput = z.object({
  amountIdr: z.int().min(MIN_TOPUP_IDR).max(MAX_TOPUP_IDR).transform(BigInt),
})

export const topupStatusOutput = z.object({ id: idSchema, status: z.enum(TRANSACTION_STATUSES) })

export const startedTopupOutput = topupStatusOutput.extend({ checkoutUrl: z.string().nullable() })

export const topupDetailsOutput = z.object({
  checkoutUrl: z.string().nullable(),
  expiresAt: instantOutput,
  failureReason: z.enum(TOPUP_FAILURE_REASONS).nullable(),
  paidAmountIdr: amountOutput.nullable(),
})

export const topupResultInput = z.discriminatedUnion('status', [
  z.object({ status: z.literal('success'), amountIdr: positiveAmountInput }),
  z.object({ status: z.literal('failed') }),
])

export type TopupResult = z.output<typeof topupResultInput>
