import { z } from 'zod'
import { amountOutput, instantOutput, monthSchema } from '../../http/schemas.js'

export const homeOutput = z.object({
  balanceIdr: amountOutput,
  month: monthSchema
    .nullable()
    .describe('The current month if it has a report, else the latest that has one.'),
  months: z
    .array(
      z.object({
        month: monthSchema,
        isProvisional: z.boolean(),
        royaltyIdr: amountOutput,
        commissionIdr: amountOutput,
        diamonds: z.int(),
        liveMinutes: z.int(),
      }),
    )
    .describe('The imported months among the 12 up to `month`, newest first.'),
  creatorCount: z.int().describe('Creators who have not left.'),
  joinedCreatorCount: z.int().describe('Those of them who joined in the current month.'),
  hasBonusLevels: z.boolean(),
  missingReportMonth: monthSchema.nullable(),
})

export const badgesOutput = z.object({
  pendingWithdrawalCount: z.int(),
  oldestPendingWithdrawalAt: instantOutput.nullable(),
  pendingSubmissionCount: z.int(),
  unreadNotificationCount: z.int(),
})
