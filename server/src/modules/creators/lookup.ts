import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { creators, type Creator } from './tables.js'

export async function getCreator(context: Context, agencyId: string, id: string): Promise<Creator> {
  const rows = await context.db
    .select()
    .from(creators)
    .where(and(eq(creators.agencyId, agencyId), eq(creators.id, id)))
  return requireRow(rows, 'creator')
}

/** For platform routes, which are not limited to one agency. */
export async function getCreatorOfAnyAgency(context: Context, id: string): Promise<Creator> {
  return requireRow(await context.db.select().from(creators).where(eq(creators.id, id)), 'creator')
}
