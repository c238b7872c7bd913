import { index, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { instantColumn } from '../../db/columns.js'
import { accountIdColumn, sessionIdColumn } from '../auth/tables.js'

export const pinTokens = pgTable(
  'pin_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: sessionIdColumn(),
    requestHash: text().notNull(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.sessionId)],
)

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    accountId: accountIdColumn(),
    key: text().notNull(),
    requestHash: text().notNull(),
    responseStatus: integer().notNull(),
    responseBody: json().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.key] })],
)
