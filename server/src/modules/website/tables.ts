import { boolean, index, pgTable, text, unique } from 'drizzle-orm/pg-core'
import { idColumn, instantColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'

/** An agency has no row until its owner first saves the settings. */
export const websiteSettings = pgTable('website_settings', {
  agencyId: agencyIdColumn().primaryKey(),
  introduction: text().notNull(),
  showsBonusLevels: boolean().notNull(),
  showsEvents: boolean().notNull(),
})

export const applications = pgTable(
  'applications',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    name: text().notNull(),
    handle: text().notNull(),
    /** In E.164 format. */
    phone: text().notNull(),
    message: text().notNull(),
    /** True if the applicant came through the referral link. */
    isReferred: boolean().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.agencyId, table.createdAt, table.id),
    unique().on(table.agencyId, table.phone, table.handle),
  ],
)

export type Application = typeof applications.$inferSelect
