import { sql } from 'drizzle-orm'
import { index, pgTable, text } from 'drizzle-orm/pg-core'
import { amountColumn, idColumn, instantColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'
import { creatorIdColumn } from '../creators/tables.js'

export const VIOLATION_CATEGORIES = ['content', 'schedule', 'conduct', 'other'] as const

export const violations = pgTable(
  'violations',
  {
    id: idColumn(),
    agencyId: agencyIdColumn(),
    creatorId: creatorIdColumn(),
    month: text().notNull(),
    category: text({ enum: VIOLATION_CATEGORIES }).notNull(),
    note: text().notNull(),
    deductionIdr: amountColumn()
      .notNull()
      .default(sql`0`),
    /** When the deduction was reversed. The amount stays as a record. */
    reversedAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.agencyId, table.createdAt, table.id),
    index().on(table.agencyId, table.category, table.createdAt, table.id),
    index().on(table.creatorId, table.month),
  ],
)

export type Violation = typeof violations.$inferSelect
