import { sql } from 'drizzle-orm'
import { check, index, pgTable, text } from 'drizzle-orm/pg-core'
import { amountColumn, idColumn, instantColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'
import { creatorIdColumn } from '../creators/tables.js'

export const WITHDRAWAL_STATUSES = ['pending', 'approved', 'rejected', 'paid', 'failed'] as const

export const withdrawals = pgTable(
  'withdrawals',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    creatorId: creatorIdColumn(),
    amountIdr: amountColumn().notNull(),
    /** Null for a bonus payout to a creator whose account the platform has not labelled. */
    bankLabel: text(),
    /** The month whose bonus this pays. Null for a creator's own request. */
    bonusMonth: text(),
    status: text({ enum: WITHDRAWAL_STATUSES }).notNull(),
    /** Why the owner rejected it, or why the platform's transfer failed. */
    reason: text(),
    requestedAt: instantColumn().notNull(),
    decidedAt: instantColumn(),
    /** When the platform reported the transfer as paid or failed. */
    completedAt: instantColumn(),
  },
  (table) => [
    check('withdrawals_amount_positive', sql`${table.amountIdr} > 0`),
    index().on(table.agencyId, table.status, table.requestedAt, table.id),
    index('withdrawals_approved_index')
      .on(table.agencyId, table.decidedAt, table.id)
      .where(sql`${table.status} in ('approved', 'paid', 'failed')`),
    index('withdrawals_rejected_index')
      .on(table.agencyId, table.decidedAt, table.id)
      .where(sql`${table.status} = 'rejected'`),
    index().on(table.creatorId, table.requestedAt, table.id),
  ],
)

export type Withdrawal = typeof withdrawals.$inferSelect
