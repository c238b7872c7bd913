import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { agencyIdColumn } from '../agencies/tables.js'
import { INSIGHT_KINDS, type Insight, type InsightSummary } from './schemas.js'

// Both tables are derived from the recaps. Deleting a snapshot makes the next read rebuild them.

export const insightSnapshots = pgTable('insight_snapshots', {
  agencyId: agencyIdColumn().primaryKey(),
  /** The version of the rules and the calculations that the snapshot was built from. */
  sourceKey: text().notNull(),
  summary: jsonb().$type<InsightSummary>().notNull(),
})

/** No foreign keys: checking them would be most of the cost of a rebuild. */
export const insightEntries = pgTable(
  'insight_entries',
  {
    agencyId: uuid().notNull(),
    kind: text({ enum: INSIGHT_KINDS }).notNull(),
    rank: integer().notNull(),
    creatorId: uuid().notNull(),
    insight: jsonb().$type<Insight>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.agencyId, table.kind, table.rank] }),
    index('insight_entries_creator_index').on(table.creatorId),
  ],
)
