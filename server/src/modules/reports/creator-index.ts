import { and, eq, gt } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { CHUNK_SIZE, forEachInChunks, selectInChunks } from '../../lib/chunks.js'
import { creatorAliases, creators } from '../creators/tables.js'
import type { CreatorIndex, KnownCreator } from './matching.js'

/** Loads all of the agency's creators, whatever their status: a departed one keeps their earnings. */
export async function loadCreatorIndex(context: Context, agencyId: string): Promise<CreatorIndex> {
  const knownCreators = await selectInChunks<KnownCreator>((lastCreator) =>
    context.db
      .select({ id: creators.id, handle: creators.handle, externalId: creators.externalId })
      .from(creators)
      .where(
        and(
          eq(creators.agencyId, agencyId),
          lastCreator && gt(creators.handle, lastCreator.handle),
        ),
      )
      .orderBy(creators.handle)
      .limit(CHUNK_SIZE),
  )
  const aliases = await context.db
    .select({ handle: creatorAliases.handle, creatorId: creatorAliases.creatorId })
    .from(creatorAliases)
    .where(eq(creatorAliases.agencyId, agencyId))

  const index: CreatorIndex = {
    byId: new Map(),
    byExternalId: new Map(),
    byHandle: new Map(),
    byAlias: new Map(),
  }
  await forEachInChunks(knownCreators, (creator) => {
    index.byId.set(creator.id, creator)
    index.byHandle.set(creator.handle, creator)
    if (creator.externalId) index.byExternalId.set(creator.externalId, creator)
  })
  for (const { handle, creatorId } of aliases) {
    const creator = index.byId.get(creatorId)
    if (creator) index.byAlias.set(handle, creator)
  }
  return index
}
