import type { DehydratedState } from '@tanstack/react-query'
import type { PersistedClient } from '@tanstack/react-query-persist-client'
import { trimPages } from '@/api/list-pages'

/** Android's AsyncStorage cannot read back a value of more than 2 MB. */
export const MAX_SNAPSHOT_LENGTH = 1_200_000

type StoredQuery = DehydratedState['queries'][number]

/** The JSON of a snapshot's queries by their version, which the next snapshot reuses. */
type SnapshotEntries = Map<string, string>

const getVersion = ({ queryHash, state }: StoredQuery): string =>
  [queryHash, state.dataUpdatedAt, state.dataUpdateCount, state.isInvalidated].join()

/** Keeps a list's first pages, and stores data whose refetch failed as a plain success. */
function serializeQuery(query: StoredQuery): string {
  return JSON.stringify({
    ...query,
    state: {
      ...query.state,
      data: trimPages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  })
}

/** Serialises the most recently updated `queries` that fit in `MAX_SNAPSHOT_LENGTH` characters. */
function createEntries(queries: StoredQuery[], previousEntries: SnapshotEntries): SnapshotEntries {
  const newestFirst = [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  )
  const entries: SnapshotEntries = new Map()
  let length = 0
  for (const query of newestFirst) {
    const version = getVersion(query)
    const json = previousEntries.get(version) ?? serializeQuery(query)
    length += json.length
    if (length > MAX_SNAPSHOT_LENGTH) break
    entries.set(version, json)
  }
  return entries
}

/** The returned function serialises only the queries that changed since its previous call. */
export function createSnapshotSerializer(): (client: PersistedClient) => string {
  let entries: SnapshotEntries = new Map()
  return ({ timestamp, buster, clientState }) => {
    entries = createEntries(clientState.queries, entries)
    const stateJson = `{"mutations":[],"queries":[${[...entries.values()].join()}]}`
    return `{"timestamp":${timestamp},"buster":${JSON.stringify(buster)},"clientState":${stateJson}}`
  }
}
