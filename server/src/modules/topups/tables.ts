import { pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { amountColumn, instantColumn } from '../../db/columns.js'
import { transactions } from '../wallet/tables.js'

export const TOPUP_FAILURE_REASONS = [
  'declined',
  'expired',
  'amount_mismatch',
  'checkout_unavailable',
] as const

/** What a top-up adds to its transaction, which holds the agency, the amount and the status. */
export const topups = pgTable('topups', {
  id: uuid()
    .primaryKey()
    .references(() => transactions.id),
  /** Null until the platform has answered the checkout call. */
  checkoutUrl: text(),
  expiresAt: instantColumn().notNull(),
  failureReason: text({ enum: TOPUP_FAILURE_REASONS }),
  /** The amount that the platform reported as paid. */
  paidAmountIdr: amountColumn(),
})

export type TopupFailureReason = (typeof TOPUP_FAILURE_REASONS)[number]
