import { sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { unnestRows } from '../../db/unnest.js'
import { splitIntoChunks } from '../../lib/chunks.js'
import { creatorAliases, creators } from '../creators/tables.js'
import type { CreatorIndex } from './matching.js'
import type { CheckedRow } from './row-checks.js'

type HandleUpdate = { creatorId: string; handle: string; formerHandle: string }

/** What a report teaches about its creators. It is stored when the report is confirmed. */
export type IdentityUpdates = {
  renames: HandleUpdate[]
  aliases: HandleUpdate[]
  externalIds: { creatorId: string; externalId: string }[]
}

/** Drops each rename whose handle stays with another creator. Swaps and longer cycles remain. */
function selectPossibleRenames(candidates: HandleUpdate[], index: CreatorIndex): HandleUpdate[] {
  const renamesByHandle = new Map(candidates.map((rename) => [rename.handle, rename]))
  const releasedHandles = new Set([...renamesByHandle.values()].map((item) => item.formerHandle))
  for (const { handle } of candidates) {
    if (!index.byHandle.has(handle) || releasedHandles.has(handle)) continue
    // A dropped rename keeps its former handle, which blocks the rename to that handle.
    let blockedRename = renamesByHandle.get(handle)
    while (blockedRename) {
      renamesByHandle.delete(blockedRename.handle)
      blockedRename = renamesByHandle.get(blockedRename.formerHandle)
    }
  }
  return [...renamesByHandle.values()]
}

/** Without `allowsRenames`, as for an old report, a known id's other handle becomes an alias. */
export function planIdentityUpdates(
  readyRows: CheckedRow[],
  index: CreatorIndex,
  allowsRenames: boolean,
): IdentityUpdates {
  const updates: IdentityUpdates = { renames: [], aliases: [], externalIds: [] }
  const claimedExternalIds = new Set<string>()
  for (const { row, match } of readyRows) {
    if (!match.creator) continue
    const { id: creatorId, handle: formerHandle } = match.creator
    const { handle, externalId } = row
    if (handle && handle !== formerHandle) {
      const update = { creatorId, handle, formerHandle }
      if (allowsRenames && match.method === 'externalId') updates.renames.push(update)
      else if (!index.byHandle.has(handle) && !index.byAlias.has(handle)) {
        updates.aliases.push(update)
      }
    }
    if (!externalId || match.creator.externalId) continue
    if (index.byExternalId.has(externalId) || claimedExternalIds.has(externalId)) continue
    claimedExternalIds.add(externalId)
    updates.externalIds.push({ creatorId, externalId })
  }
  return { ...updates, renames: selectPossibleRenames(updates.renames, index) }
}

export async function saveIdentityUpdates(
  context: Context,
  agencyId: string,
  { renames, aliases, externalIds }: IdentityUpdates,
): Promise<void> {
  // Uniqueness is checked row by row, so all renamed creators release their handles first.
  const placeholders = renames.map(({ creatorId }) => ({ creatorId, handle: `@${creatorId}` }))
  for (const chunk of [...splitIntoChunks(placeholders), ...splitIntoChunks(renames)]) {
    await context.db.execute(sql`
      update ${creators} set handle = updates.handle
      from ${unnestRows(chunk, { creatorId: 'uuid', handle: 'text' })} as updates (id, handle)
      where ${creators.id} = updates.id`)
  }
  const formerHandles = renames.map((rename) => ({ ...rename, handle: rename.formerHandle }))
  for (const chunk of splitIntoChunks([...formerHandles, ...aliases])) {
    await context.db.execute(sql`
      insert into ${creatorAliases} (agency_id, creator_id, handle)
      select distinct on (handle) ${agencyId}::uuid, id, handle
      from ${unnestRows(chunk, { creatorId: 'uuid', handle: 'text' })} as updates (id, handle)
      on conflict (agency_id, handle) do update set creator_id = excluded.creator_id`)
  }
  for (const chunk of splitIntoChunks(externalIds)) {
    await context.db.execute(sql`
      update ${creators} set external_id = updates.external_id
      from ${unnestRows(chunk, { creatorId: 'uuid', externalId: 'text' })} as updates (id, external_id)
      where ${creators.id} = updates.id`)
  }
}
