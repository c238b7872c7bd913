import { eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import type { BonusLevel } from '../recaps/calculation.js'
import { levelTables } from './tables.js'

const levelTableQuery = definePreparedQuery('level_table', (db) =>
  db
    .select()
    .from(levelTables)
    .where(eq(levelTables.agencyId, sql.placeholder('agencyId'))),
)

export async function getBonusLevels(context: Context, agencyId: string): Promise<BonusLevel[]> {
  const [table] = await levelTableQuery(context.db).execute({ agencyId })
  return table?.levels ?? []
}

/** Replaces the agency's table. Recaps keep the table that they were calculated with. */
export async function saveBonusLevels(
  context: Context,
  agencyId: string,
  unsortedLevels: BonusLevel[],
): Promise<BonusLevel[]> {
  const levels = unsortedLevels.toSorted((first, second) => first.level - second.level)
  await context.db
    .insert(levelTables)
    .values({ agencyId, levels })
    .onConflictDoUpdate({ target: levelTables.agencyId, set: { levels } })
  return levels
}
