import { sql } from 'drizzle-orm'
import { index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { idColumn, instantColumn } from '../../db/columns.js'
import type { Language } from '../../http/language.js'
import { agencies, agencyIdColumn } from '../agencies/tables.js'
import { sessionIdColumn } from '../auth/tables.js'

export const NOTIFICATION_KINDS = ['withdrawal', 'report', 'promotion', 'platform'] as const

export const PUSH_PLATFORMS = ['ios', 'android'] as const

export type NotificationTexts = Record<Language, { title: string; body: string }>

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    texts: jsonb().$type<NotificationTexts>().notNull(),
    targetRoute: text().notNull(),
    /** An agency gets at most one notification per key. */
    deduplicationKey: text(),
    readAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.agencyId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.agencyId, table.createdAt, table.id)
      .where(sql`${table.readAt} is null`),
    unique().on(table.agencyId, table.deduplicationKey),
  ],
)

export type Notification = typeof notifications.$inferSelect

/** The platform's news items that have been delivered. A null `agencyId` means every agency. */
export const newsItems = pgTable('news_items', {
  id: uuid().primaryKey(),
  agencyId: uuid().references(() => agencies.id),
})

export const pushDevices = pgTable(
  'push_devices',
  {
    /** The APNs or FCM device token. */
    token: text().primaryKey(),
    sessionId: sessionIdColumn(),
    platform: text({ enum: PUSH_PLATFORMS }).notNull(),
    language: text().$type<Language>().notNull(),
  },
  (table) => [index().on(table.sessionId)],
)
