import type { DehydratedState, InfiniteData } from '@tanstack/react-query'
import type { PersistedClient } from '@tanstack/react-query-persist-client'

/** Android's AsyncStorage cannot read back a value of more than 2 MB. */
export const MAX_SNAPSHOT_LENGTH = 1_200_000
const MAX_PAGE_COUNT = 3

type StoredQuery = DehydratedState['queries'][number]

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data
}

/** Keeps a list's first pages, and stores data whose refetch failed as a plain success. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state
  const trimmedData = isPagedData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }
}

/** Serialises the most recently updated queries that fit in `MAX_SNAPSHOT_LENGTH` characters. */
export function serializeSnapshot(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  )
  const queries: StoredQuery[] = []
  let remainingLength = MAX_SNAPSHOT_LENGTH
  for (const query of newestFirst.map(trimQuery)) {
    const { length } = JSON.stringify(query)
    if (length > remainingLength) continue
    remainingLength -= length
    queries.push(query)
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } })
}
