import { bigserial, index, pgTable, text } from 'drizzle-orm/pg-core'
import { amountColumn, instantColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'
import { accountIdColumn } from '../auth/tables.js'

export const AUDIT_ACTIONS = [
  'signed_in',
  'pin_set',
  'pin_changed',
  'pin_locked',
  'pin_reset',
  'report_imported',
  'report_restored',
  'report_recalculated',
  'month_marked_paid',
  'month_marked_unpaid',
  'levels_saved',
  'withdrawal_approved',
  'withdrawal_rejected',
  'bonuses_paid',
  'topup_started',
  'violation_added',
  'bonus_cut',
  'bonus_restored',
  'campaign_published',
  'campaign_closed',
  'submissions_approved',
  'promotion_submitted',
] as const

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    agencyId: agencyIdColumn(),
    accountId: accountIdColumn(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    /** What the action applied to, in no language: a handle, a title or a file name. */
    subject: text(),
    month: text(),
    amountIdr: amountColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.agencyId, table.id)],
)
