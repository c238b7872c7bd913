import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { idColumn, instantColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'

export const PROSPECT_CATEGORIES = [
  'music',
  'dance',
  'gaming',
  'talk',
  'beauty',
  'comedy',
  'cooking',
  'education',
  'other',
] as const

export const FOLLOWER_BANDS = ['under_1k', '1k_10k', '10k_100k', '100k_1m', 'over_1m'] as const

/**
 * Creators without an agency, shared by all agencies. The full handle, contact and follower count
 * are never stored, so that no search, order or cursor can reveal them.
 */
export const prospects = pgTable(
  'prospects',
  {
    id: idColumn(),
    maskedHandle: text().notNull(),
    maskedContact: text().notNull(),
    category: text({ enum: PROSPECT_CATEGORIES }).notNull(),
    followerBand: text({ enum: FOLLOWER_BANDS }).notNull(),
    city: text(),
    listedAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.listedAt, table.id),
    index().on(table.category, table.listedAt, table.id),
    index().on(table.followerBand, table.listedAt, table.id),
    index('prospects_search_index').using(
      'gin',
      table.maskedHandle.op('gin_trgm_ops'),
      table.city.op('gin_trgm_ops'),
    ),
  ],
)

export type Prospect = typeof prospects.$inferSelect

export const prospectInvites = pgTable(
  'prospect_invites',
  {
    prospectId: uuid()
      .notNull()
      .references(() => prospects.id, { onDelete: 'cascade' }),
    agencyId: agencyIdColumn(),
    invitedAt: instantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.prospectId, table.agencyId] }),
    index().on(table.agencyId, table.invitedAt, table.prospectId),
  ],
)
