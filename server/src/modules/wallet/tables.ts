import { sql } from 'drizzle-orm'
import { bigserial, check, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { amountColumn, idColumn, instantColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'

export const TRANSACTION_TYPES = [
  'topup',
  'settlement',
  'owner_payout',
  'withdrawal',
  'withdrawal_reversal',
  'bonus_payout',
  'campaign_hold',
  'campaign_refund',
  'promotion',
  'promotion_refund',
] as const

export const TRANSACTION_STATUSES = ['pending', 'success', 'failed'] as const

export const wallets = pgTable(
  'wallets',
  {
    agencyId: agencyIdColumn().primaryKey(),
    balanceIdr: amountColumn()
      .notNull()
      .default(sql`0`),
  },
  (table) => [check('wallets_balance_not_negative', sql`${table.balanceIdr} >= 0`)],
)

export const transactions = pgTable(
  'transactions',
  {
    id: idColumn(),
    /** Orders transactions that have the same `createdAt`. */
    sequence: bigserial({ mode: 'number' }),
    agencyId: agencyIdColumn(),
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    /** Positive for a credit, negative for a debit. */
    amountIdr: amountColumn().notNull(),
    status: text({ enum: TRANSACTION_STATUSES }).notNull(),
    /** The id of the record that caused the transaction. */
    refId: uuid().notNull(),
    /** The creator's name or the campaign's or promotion's title at the time. */
    label: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique().on(table.type, table.refId),
    index().on(table.agencyId, table.createdAt, table.sequence),
    index().on(table.agencyId, table.type, table.createdAt, table.sequence),
    index('transactions_unsuccessful_index')
      .on(table.agencyId, table.createdAt, table.sequence)
      .where(sql`${table.status} <> 'success'`),
  ],
)

export type Transaction = typeof transactions.$inferSelect

/** A cache of the amount owed to creators. `owed.ts` rebuilds a missing row on the next read. */
export const owedSnapshots = pgTable('owed_snapshots', {
  agencyId: agencyIdColumn().primaryKey(),
  owedIdr: amountColumn().notNull(),
})
