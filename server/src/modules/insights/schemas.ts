import { z } from 'zod'
import { idSchema, monthSchema } from '../../http/schemas.js'
import { CREATOR_STATUSES } from '../creators/tables.js'

export const INSIGHT_KINDS = [
  'near_level',
  'on_pace',
  'declining',
  'stopped',
  'rising',
  'top_earner',
] as const

export const insightKindSchema = z.enum(INSIGHT_KINDS)

const levelFields = {
  level: z.int(),
  bonusIdr: z.int(),
  /** What the creator still lacks for `level`. */
  shortfall: z.object({ diamonds: z.int(), liveMinutes: z.int(), validDays: z.int() }),
}

const trendFields = {
  diamonds: z.int(),
  /** The previous month's diamonds over the same number of days. */
  baselineDiamonds: z.int(),
  changePct: z.int(),
}

export const insightSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('near_level'), ...levelFields }),
  z.object({ kind: z.literal('on_pace'), ...levelFields, projectedDiamonds: z.int() }),
  z.object({ kind: z.literal('declining'), ...trendFields }),
  z.object({
    kind: z.literal('stopped'),
    previousDiamonds: z.int(),
    previousLiveMinutes: z.int(),
  }),
  z.object({ kind: z.literal('rising'), ...trendFields }),
  z.object({ kind: z.literal('top_earner'), diamonds: z.int(), sharePct: z.number() }),
])

export const insightSummarySchema = z.object({
  /** The month that Home shows, or null before the first import. */
  month: monthSchema.nullable(),
  isProvisional: z.boolean(),
  counts: z.array(z.object({ kind: insightKindSchema, count: z.int() })),
  /** The top five creators' share of the commission. Null with five earners or fewer. */
  topEarnerSharePct: z.number().nullable(),
})

export const creatorInsightOutput = z.object({
  creatorId: idSchema,
  handle: z.string(),
  displayName: z.string(),
  status: z.enum(CREATOR_STATUSES),
  month: monthSchema,
  isProvisional: z.boolean(),
  insight: insightSchema,
})

export type InsightKind = z.output<typeof insightKindSchema>
export type Insight = z.output<typeof insightSchema>
export type InsightSummary = z.output<typeof insightSummarySchema>
export type CreatorInsight = z.output<typeof creatorInsightOutput>
