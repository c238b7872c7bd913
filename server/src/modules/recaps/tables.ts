import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { amountColumn, instantColumn, largeCountColumn } from '../../db/columns.js'
import { agencyIdColumn } from '../agencies/tables.js'
import { levelTableColumn } from '../bonus-levels/tables.js'
import { creatorIdColumn } from '../creators/tables.js'

const createFigureColumns = () => ({
  diamonds: largeCountColumn().notNull(),
  liveMinutes: largeCountColumn().notNull(),
  royaltyIdr: amountColumn().notNull(),
  commissionIdr: amountColumn().notNull(),
  bonusIdr: amountColumn().notNull(),
  deductionIdr: amountColumn().notNull(),
  netIdr: amountColumn().notNull(),
})

/** A calculated month: the terms that it used, and the sums of its `creatorMonths`. */
export const recaps = pgTable(
  'recaps',
  {
    agencyId: agencyIdColumn(),
    month: text().notNull(),
    scaledRate: largeCountColumn().notNull(),
    commissionBasisPoints: integer().notNull(),
    levels: levelTableColumn().notNull(),
    isProvisional: boolean().notNull(),
    isPaidExternally: boolean().notNull(),
    /** How many days of the month the report covers. */
    coveredDayCount: integer().notNull(),
    creatorCount: integer().notNull(),
    ...createFigureColumns(),
    /** Changes whenever the month's rows are replaced. */
    calculationId: uuid().notNull().defaultRandom(),
    calculatedAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.agencyId, table.month] })],
)

export type Recap = typeof recaps.$inferSelect

export const creatorMonths = pgTable(
  'creator_months',
  {
    creatorId: creatorIdColumn(),
    month: text().notNull(),
    /** The creator's agency, repeated here so that one index serves a month's list. */
    agencyId: uuid().notNull(),
    validDays: integer().notNull(),
    levelReached: integer(),
    ...createFigureColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.creatorId, table.month] }),
    index('creator_months_net_index').on(
      table.agencyId,
      table.month,
      table.netIdr,
      table.creatorId,
    ),
    index('creator_months_diamonds_index').on(
      table.agencyId,
      table.month,
      table.diamonds,
      table.creatorId,
    ),
    index('creator_months_live_minutes_index').on(
      table.agencyId,
      table.month,
      table.liveMinutes,
      table.creatorId,
    ),
  ],
)

export type CreatorMonth = typeof creatorMonths.$inferSelect
