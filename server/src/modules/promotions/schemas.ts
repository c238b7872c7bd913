import { z } from 'zod'
import {
  amountInput,
  amountOutput,
  createTextInput,
  httpsUrlInput,
  idSchema,
  instantInput,
  instantOutput,
} from '../../http/schemas.js'
import { IMAGE_STATUSES, PROMOTION_STATUSES } from './tables.js'

const MAX_DAYS = 30

export const titleInput = createTextInput(80)

export const promotionInput = z.object({
  title: titleInput,
  targetUrl: httpsUrlInput,
  days: z.int().min(1).max(MAX_DAYS),
  imageId: idSchema,
  /** The quoted cost that the owner authorised. */
  costIdr: amountInput,
})

export const quoteQuery = z.object({ days: z.coerce.number().int().min(1).max(MAX_DAYS) })

export const quoteOutput = z.object({
  days: z.int(),
  dayPriceIdr: amountOutput,
  costIdr: amountOutput,
  shortfallIdr: amountOutput,
})

export const decisionInput = z.discriminatedUnion('status', [
  z.object({ status: z.literal('approved'), startsAt: instantInput.optional() }),
  z.object({ status: z.literal('rejected'), reason: createTextInput(500) }),
])

export type Decision = z.output<typeof decisionInput>

const bannerFields = {
  id: idSchema,
  title: z.string(),
  targetUrl: z.string(),
  imageUrl: z.string(),
}

export const promotionOutput = z.object({
  ...bannerFields,
  aiGenerated: z.boolean(),
  days: z.int(),
  costIdr: amountOutput,
  status: z.enum(PROMOTION_STATUSES),
  reason: z.string().nullable(),
  submittedAt: instantOutput,
  decidedAt: instantOutput.nullable(),
  startsAt: instantOutput.nullable(),
  endsAt: instantOutput.nullable(),
  /** Rounded up. Null unless the promotion is live. */
  remainingDays: z.int().nullable(),
})

export const liveBannerOutput = z.object({ ...bannerFields, agencyName: z.string() })

export const bannerImageOutput = z.object({
  id: idSchema,
  status: z.enum(IMAGE_STATUSES),
  title: z.string().nullable(),
  imageUrl: z.string().nullable(),
})
