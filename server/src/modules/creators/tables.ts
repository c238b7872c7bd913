import { boolean, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core'
import { idColumn, instantColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'

export const CREATOR_STATUSES = ['active', 'inactive', 'left'] as const

export const creators = pgTable(
  'creators',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    /** Lower case, without a leading `@`. */
    handle: text().notNull(),
    displayName: text().notNull(),
    /** The 15 to 20 digit "Creator ID" of report files. */
    externalId: text(),
    status: text({ enum: CREATOR_STATUSES }).notNull().default('active'),
    ugcEnabled: boolean().notNull().default(true),
    /** The payout account that the platform holds, as the owner may see it. */
    bankLabel: text(),
    joinedAt: instantColumn().notNull(),
  },
  (table) => [
    unique('creators_handle_unique').on(table.agencyId, table.handle),
    unique('creators_external_id_unique').on(table.agencyId, table.externalId),
  ],
)

export type Creator = typeof creators.$inferSelect

export const creatorIdColumn = () =>
  uuid()
    .notNull()
    .references(() => creators.id)

/** Former and linked handles that reports may use for a creator. */
export const creatorAliases = pgTable(
  'creator_aliases',
  { agencyId: agencyIdColumn(), handle: text().notNull(), creatorId: creatorIdColumn() },
  (table) => [primaryKey({ columns: [table.agencyId, table.handle] })],
)
