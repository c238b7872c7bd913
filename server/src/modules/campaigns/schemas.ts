import { z } from 'zod'
import { pageQuery } from '../../http/pagination.js'
import {
  amountOutput,
  createDecimalOutput,
  createTextInput,
  httpsUrlInput,
  idSchema,
  instantInput,
  instantOutput,
  positiveAmountInput,
} from '../../http/schemas.js'
import { PERCENT_DECIMALS } from '../../lib/money.js'
import { CAMPAIGN_STATUSES, CAMPAIGN_TYPES, SUBMISSION_STATUSES } from './tables.js'

const quotaInput = z.int().min(1).max(100_000)

export const campaignInput = z.object({
  type: z.enum(CAMPAIGN_TYPES),
  title: createTextInput(80),
  brief: createTextInput(2000),
  rewardIdr: positiveAmountInput,
  quota: quotaInput,
  deadline: instantInput,
})

export const quoteQuery = z.object({
  rewardIdr: z.coerce.number().int().pipe(positiveAmountInput),
  quota: z.coerce.number().int().pipe(quotaInput),
})

export const campaignsQuery = pageQuery.extend({
  status: z.enum(CAMPAIGN_STATUSES).optional(),
})

const costFields = {
  rewardIdr: amountOutput,
  quota: z.int(),
  rewardsIdr: amountOutput.describe('rewardIdr × quota'),
  feePct: createDecimalOutput(PERCENT_DECIMALS),
  feeIdr: amountOutput,
  totalIdr: amountOutput,
}

export const quoteOutput = z.object({ ...costFields, shortfallIdr: amountOutput })

/** What creators see of a campaign. */
export const campaignTermsOutput = z.object({
  id: idSchema,
  agencyId: idSchema,
  type: z.enum(CAMPAIGN_TYPES),
  title: z.string(),
  brief: z.string(),
  rewardIdr: amountOutput,
  quota: z.int(),
  approvedCount: z.int(),
  deadline: instantOutput,
})

export const campaignOutput = campaignTermsOutput.extend({
  ...costFields,
  status: z.enum(CAMPAIGN_STATUSES),
  statusChangedAt: instantOutput,
  isAcceptingSubmissions: z.boolean(),
  reviewEndsAt: instantOutput,
  pendingCount: z.int(),
  rejectedCount: z.int(),
  rewardedIdr: amountOutput,
  heldIdr: amountOutput,
  refundIdr: amountOutput,
})

export const submissionInput = z.object({
  campaignId: idSchema,
  creatorId: idSchema,
  contentUrl: httpsUrlInput,
})

export const submissionIdsInput = z.array(idSchema).min(1).max(200)

export const submissionsQuery = pageQuery.extend({
  status: z.enum(SUBMISSION_STATUSES).optional(),
})

export const submissionOutput = z.object({
  id: idSchema,
  campaignId: idSchema,
  creatorId: idSchema,
  contentUrl: z.string(),
  status: z.enum(SUBMISSION_STATUSES),
  reason: z.string().nullable(),
  isExpired: z.boolean(),
  submittedAt: instantOutput,
  decidedAt: instantOutput.nullable(),
})

export const reviewedSubmissionOutput = submissionOutput.extend({
  handle: z.string(),
  displayName: z.string(),
})

export const approvalOutput = z.object({
  approvedCount: z.int().describe('Excludes submissions that were already approved'),
  rewardedIdr: amountOutput,
  campaignTitles: z.array(z.string()),
})
