import { sql } from 'drizzle-orm'
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { amountColumn, bytesColumn, idColumn, instantColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'

export const PROMOTION_STATUSES = [
  'pending_review',
  'approved',
  'rejected',
  'cancelled',
  'live',
  'ended',
] as const

export const IMAGE_STATUSES = ['queued', 'generating', 'ready', 'failed'] as const

export const bannerImages = pgTable('banner_images', {
  id: idColumn(),
  agencyId: agencyIdColumn(),
  status: text({ enum: IMAGE_STATUSES }).notNull(),
  /** The title that is set on a generated image. Null for an upload. */
  title: text(),
  /** A JPEG of the banner's size. Null unless the status is `ready`. */
  content: bytesColumn(),
  createdAt: instantColumn().notNull(),
})

export const promotions = pgTable(
  'promotions',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    title: text().notNull(),
    targetUrl: text().notNull(),
    imageId: uuid()
      .notNull()
      .references(() => bannerImages.id),
    aiGenerated: boolean().notNull(),
    days: integer().notNull(),
    costIdr: amountColumn().notNull(),
    status: text({ enum: PROMOTION_STATUSES }).notNull(),
    /** The platform's reason for a rejection. */
    reason: text(),
    submittedAt: instantColumn().notNull(),
    /** When it was approved, rejected or cancelled. */
    decidedAt: instantColumn(),
    /** The planned start while it is `approved`, then the actual one. */
    startsAt: instantColumn(),
    endsAt: instantColumn(),
  },
  (table) => [
    index().on(table.agencyId, table.submittedAt, table.id),
    index().on(table.imageId),
    index('promotions_scheduled_index')
      .on(table.status, table.startsAt, table.id)
      .where(sql`${table.status} in ('approved', 'live')`),
  ],
)

export type Promotion = typeof promotions.$inferSelect
