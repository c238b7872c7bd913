import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { idColumn, instantColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'

export const ACCOUNT_ROLES = ['owner', 'creator', 'admin'] as const

export const accounts = pgTable('accounts', {
  id: idColumn(),
  agencyId: agencyIdColumn(),
  name: text().notNull(),
  email: text().notNull().unique(),
  role: text({ enum: ACCOUNT_ROLES }).notNull(),
  passwordHash: text().notNull(),
  pinHash: text(),
  pinFailCount: integer().notNull().default(0),
  /** Locks since the last correct PIN. */
  pinLockCount: integer().notNull().default(0),
  pinLockedUntil: instantColumn(),
})

export type Account = typeof accounts.$inferSelect

export const accountIdColumn = () =>
  uuid()
    .notNull()
    .references(() => accounts.id)

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    accountId: accountIdColumn(),
    tokenHash: text().notNull().unique(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.accountId)],
)

/** A row with this column is deleted with its session. */
export const sessionIdColumn = () =>
  uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' })
