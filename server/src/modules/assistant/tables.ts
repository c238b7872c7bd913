import { sql } from 'drizzle-orm'
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { idColumn, instantColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'

export const MESSAGE_ROLES = ['user', 'assistant', 'summary'] as const
export const MESSAGE_STATUSES = ['generating', 'complete', 'stopped', 'failed'] as const

export const aiThreads = pgTable(
  'ai_threads',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    title: text().notNull(),
    updatedAt: instantColumn().notNull(),
  },
  (table) => [index('ai_threads_updated_index').on(table.agencyId, table.updatedAt, table.id)],
)

export const aiMessages = pgTable(
  'ai_messages',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    threadId: uuid()
      .notNull()
      .references(() => aiThreads.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    role: text({ enum: MESSAGE_ROLES }).notNull(),
    status: text({ enum: MESSAGE_STATUSES }).notNull(),
    text: text().notNull(),
    /** The month of the recap that the model was given. */
    recapMonth: text(),
    /** The client's id for a question, which makes sending it idempotent. */
    requestId: uuid(),
    /** Extended by the process that generates the text. Once it expires, the message fails. */
    leaseExpiresAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique('ai_messages_position_unique').on(table.threadId, table.position),
    unique('ai_messages_request_unique').on(table.agencyId, table.requestId),
    index('ai_messages_generating_index')
      .on(table.agencyId)
      .where(sql`${table.status} = 'generating'`),
  ],
)

export type AiMessage = typeof aiMessages.$inferSelect
