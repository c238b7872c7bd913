import { and, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { requireRow } from '../../http/errors.js'
import { creators, type Creator } from './tables.js'

const creatorQuery = definePreparedQuery('creator', (db) =>
  db
    .select()
    .from(creators)
    .where(
      and(
        eq(creators.agencyId, sql.placeholder('agencyId')),
        eq(creators.id, sql.placeholder('id')),
      ),
    ),
)

export async function getCreator(context: Context, agencyId: string, id: string): Promise<Creator> {
  return requireRow(await creatorQuery(context.db).execute({ agencyId, id }), 'creator')
}

/** For platform routes, which are not limited to one agency. */
export async function getCreatorOfAnyAgency(context: Context, id: string): Promise<Creator> {
  return requireRow(await context.db.select().from(creators).where(eq(creators.id, id)), 'creator')
}
