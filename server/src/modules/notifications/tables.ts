import { index, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core'
import { idColumn, instantColumn } from '../../db/columns.js'
import type { Language } from '../../http/language.js'
import { agencyIdColumn } from '../agencies/tables.js'

export const NOTIFICATION_KINDS = ['withdrawal', 'report', 'promotion', 'platform'] as const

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
    unique().on(table.agencyId, table.deduplicationKey),
  ],
)
