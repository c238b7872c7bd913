import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { idColumn, instantColumn } from '../../db/columns.js'

export const agencies = pgTable('agencies', {
  id: idColumn(),
  name: text().notNull(),
  commissionBasisPoints: integer().notNull(),
  timeZone: text().notNull(),
  /** The agency website's path segment. It stays the same when the agency is renamed. */
  slug: text().notNull().unique(),
  referralCode: text().notNull().unique(),
  createdAt: instantColumn().notNull(),
})

export type Agency = typeof agencies.$inferSelect

export const agencyIdColumn = () =>
  uuid()
    .notNull()
    .references(() => agencies.id)
