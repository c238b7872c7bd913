import { bigserial, pgTable, timestamp } from 'drizzle-orm/pg-core'
import { bytesColumn } from '../db/columns.js'

/** Used by the Socket.IO PostgreSQL adapter for payloads above NOTIFY's 8,000-byte limit. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).unique(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytesColumn(),
})
