import { customType, pgTable } from 'drizzle-orm/pg-core'
import { agencyIdColumn } from '../agencies/tables.js'
import type { BonusLevel } from '../recaps/calculation.js'

type StoredLevel = Omit<BonusLevel, 'bonusIdr'> & { bonusIdr: number }

/** A level table as JSON. Amounts are at most 10^15, so a JSON number holds them exactly. */
export const levelTableColumn = customType<{
  data: BonusLevel[]
  driverData: StoredLevel[] | string
}>({
  dataType: () => 'jsonb',
  toDriver: (levels) =>
    JSON.stringify(levels.map((level) => ({ ...level, bonusIdr: Number(level.bonusIdr) }))),
  fromDriver: (levels) =>
    (levels as StoredLevel[]).map((level) => ({ ...level, bonusIdr: BigInt(level.bonusIdr) })),
})

export const levelTables = pgTable('level_tables', {
  agencyId: agencyIdColumn().primaryKey(),
  levels: levelTableColumn().notNull(),
})
