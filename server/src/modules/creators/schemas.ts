import { z } from 'zod'
import { pageQuery } from '../../http/pagination.js'
import {
  amountOutput,
  createTextInput,
  idSchema,
  instantOutput,
  monthSchema,
  searchInput,
} from '../../http/schemas.js'
import { MAX_HANDLE_LENGTH, normalizeHandle } from './handle.js'
import { CREATOR_STATUSES } from './tables.js'

const statusSchema = z.enum(CREATOR_STATUSES)

export const creatorInput = z.object({
  agencyId: idSchema,
  handle: z.string().overwrite(normalizeHandle).pipe(createTextInput(MAX_HANDLE_LENGTH)),
  displayName: createTextInput(100),
  status: statusSchema.optional(),
  bankLabel: createTextInput(100).nullish(),
  externalId: z
    .string()
    .regex(/^\d{15,20}$/, 'Expected 15 to 20 digits')
    .nullish(),
})

export const creatorChangesInput = z
  .object({
    status: statusSchema.exclude(['left']).optional(),
    ugcEnabled: z.boolean().optional(),
  })
  .refine((changes) => Object.keys(changes).length > 0, 'Expected status or ugcEnabled')

export const creatorListQuery = pageQuery.extend({
  search: searchInput,
  status: statusSchema.optional(),
  sort: z.enum(['diamonds', 'name']).default('diamonds'),
})

export const creatorOutput = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  status: statusSchema,
  ugcEnabled: z.boolean(),
})

export const creatorListItemOutput = creatorOutput.extend({
  diamonds: z.int().nullable().describe("Null if the month's report has no row for the creator"),
  levelReached: z.int().nullable(),
})

export const creatorProfileOutput = creatorOutput.extend({
  agencyId: idSchema,
  externalId: z.string().nullable(),
  bankLabel: z.string().nullable(),
  joinedAt: instantOutput,
  aliases: z.array(z.string()).describe('Former and linked handles'),
  availableNetIdr: amountOutput.describe('Negative if the creator is overpaid'),
  overpaidIdr: amountOutput,
})

export const rosterOutput = z.object({
  month: monthSchema.nullable().describe('The month whose diamonds the creator list shows'),
  isProvisional: z.boolean(),
  counts: z.object({ active: z.int(), inactive: z.int(), left: z.int() }),
  inactiveUgcEnabledCount: z.int(),
})
