import type { Creator } from '../creators/tables.js'

export type KnownCreator = Pick<Creator, 'id' | 'handle' | 'externalId'>

export type CreatorIndex = Record<
  'byId' | 'byExternalId' | 'byHandle' | 'byAlias',
  Map<string, KnownCreator>
>

export type RowIdentity = {
  handle: string | null
  externalId: string | null
  linkedCreatorId: string | null
}

export type MatchFailure = 'unknown_creator' | 'id_conflict' | 'no_identity'

export type Match =
  | { creator: KnownCreator; method: 'link' | 'externalId' | 'handle'; failure?: undefined }
  | { creator?: undefined; method?: undefined; failure: MatchFailure }

/** Matches `row` by the owner's link, then by creator id, then by current or former handle. */
export function matchRow(row: RowIdentity, index: CreatorIndex): Match {
  const linkedCreator = row.linkedCreatorId && index.byId.get(row.linkedCreatorId)
  if (linkedCreator) return { creator: linkedCreator, method: 'link' }

  const identifiedCreator = row.externalId && index.byExternalId.get(row.externalId)
  if (identifiedCreator) return { creator: identifiedCreator, method: 'externalId' }
  if (row.handle === null) return { failure: 'no_identity' }

  const creator = index.byHandle.get(row.handle) ?? index.byAlias.get(row.handle)
  if (!creator) return { failure: 'unknown_creator' }
  if (row.externalId === null || creator.externalId === null) return { creator, method: 'handle' }
  // A former handle with another id has passed to a new person, who can be added under it.
  return { failure: creator.handle === row.handle ? 'id_conflict' : 'unknown_creator' }
}
