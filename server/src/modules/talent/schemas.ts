import { z } from 'zod'
import { pageQuery } from '../../http/pagination.js'
import { createTextInput, idSchema, instantOutput, searchInput } from '../../http/schemas.js'
import { MAX_HANDLE_LENGTH, normalizeHandle } from '../creators/handle.js'
import { FOLLOWER_BANDS, PROSPECT_CATEGORIES } from './tables.js'

export const prospectInput = z.object({
  handle: createTextInput(MAX_HANDLE_LENGTH).transform(normalizeHandle),
  contact: createTextInput(254).describe('A phone number or an email address'),
  category: z.enum(PROSPECT_CATEGORIES),
  followerCount: z.int().min(0),
  city: createTextInput(100).optional(),
})

export const prospectsQuery = pageQuery.extend({
  search: searchInput.describe('Matches the masked handle or the city'),
  category: z.enum(PROSPECT_CATEGORIES).optional(),
  followerBand: z.enum(FOLLOWER_BANDS).optional(),
  isInvited: z.stringbool().optional().describe('Lists only invited prospects, by invitedAt'),
})

export const prospectOutput = z.object({
  id: idSchema,
  maskedHandle: z.string(),
  maskedContact: z.string(),
  category: z.enum(PROSPECT_CATEGORIES),
  followerBand: z.enum(FOLLOWER_BANDS),
  city: z.string().nullable(),
  invitedAt: instantOutput.nullable(),
})
