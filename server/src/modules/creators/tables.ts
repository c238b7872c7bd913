import { sql } from 'drizzle-orm'
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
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
    /** Orders lists without regard to case. It is truncated so that it always fits in a cursor. */
    sortName: text()
      .notNull()
      .generatedAlwaysAs(sql`btrim(left(lower(display_name), 40))`),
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
    index('creators_name_index').on(table.agencyId, table.sortName, table.id),
    index('creators_status_index').on(table.agencyId, table.status, table.ugcEnabled),
    index('creators_search_index').using(
      'gin',
      table.handle.op('gin_trgm_ops'),
      table.displayName.op('gin_trgm_ops'),
    ),
  ],
)

export type Creator = typeof creators.$inferSelect

export const creatorIdColumn = () =>
  uuid()
    .notNull()
    .references(() => creators.id)

/** A cache of an agency's numbers of creators. `counts.ts` rebuilds a missing or outdated row. */
export const creatorCounts = pgTable('creator_counts', {
  agencyId: agencyIdColumn().primaryKey(),
  active: integer().notNull(),
  inactive: integer().notNull(),
  left: integer().notNull(),
  inactiveWithUgc: integer().notNull(),
  /** Creators who joined at or after `monthStart` and have not left. */
  joinedThisMonth: integer().notNull(),
  monthStart: instantColumn().notNull(),
})

export type CreatorCounts = typeof creatorCounts.$inferSelect

/** Former and linked handles that reports may use for a creator. */
export const creatorAliases = pgTable(
  'creator_aliases',
  { agencyId: agencyIdColumn(), handle: text().notNull(), creatorId: creatorIdColumn() },
  (table) => [primaryKey({ columns: [table.agencyId, table.handle] })],
)
