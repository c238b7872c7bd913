import { z } from 'zod'
import { pageQuery } from '../../http/pagination.js'
import { createTextInput, idSchema, instantInput, instantOutput } from '../../http/schemas.js'
import { EVENT_STATUSES } from './status.js'
import { EVENT_METRICS } from './tables.js'

/** The number of entries in an event's detail and in `leaderboard:update`. */
export const LIVE_ENTRY_COUNT = 20

const prizeTierSchema = z.object({
  rank: z.int().min(1).max(LIVE_ENTRY_COUNT),
  prize: createTextInput(80),
})

export const eventInput = z.object({
  name: createTextInput(80),
  metric: z.enum(EVENT_METRICS),
  startAt: instantInput,
  endAt: instantInput,
  prizes: z.array(prizeTierSchema).min(1).max(LIVE_ENTRY_COUNT),
})

export type EventInput = z.output<typeof eventInput>

export const eventsQuery = pageQuery.extend({ status: z.enum(EVENT_STATUSES).optional() })

export const leaderboardQuery = pageQuery.extend({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
})

export const leaderboardEntryOutput = z.object({
  rank: z.int(),
  creatorId: idSchema,
  handle: z.string(),
  displayName: z.string(),
  value: z.number().describe('Diamonds, or hours truncated to two decimals'),
})

export type LeaderboardEntry = z.input<typeof leaderboardEntryOutput>

export const eventOutput = z.object({
  id: idSchema,
  name: z.string(),
  metric: z.enum(EVENT_METRICS),
  status: z.enum(EVENT_STATUSES),
  startAt: instantOutput,
  endAt: instantOutput,
  prizes: z.array(prizeTierSchema),
})

export const eventSummaryOutput = eventOutput.extend({ leader: leaderboardEntryOutput.nullable() })

export const liveLeaderboardOutput = z.object({
  entries: z.array(leaderboardEntryOutput),
  sequence: z.int().describe('An update supersedes these entries only if its sequence is higher'),
  serverTime: instantOutput,
})

export const eventDetailOutput = eventOutput.extend(liveLeaderboardOutput.shape)

const activityInput = z.object({
  id: idSchema,
  creatorId: idSchema,
  occurredAt: instantInput,
  diamonds: z.int().min(0).max(1_000_000_000).default(0),
  liveMinutes: z.int().min(0).max(1440).default(0),
})

export type Activity = z.output<typeof activityInput>

export const activityBatchInput = z.object({ activities: z.array(activityInput).min(1).max(1000) })

export const activityBatchOutput = z.object({
  acceptedCount: z.int().describe('Activities that were new and belong to a known creator'),
  unknownCreatorIds: z.array(idSchema),
})
