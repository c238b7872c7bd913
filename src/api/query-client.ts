import { QueryCache, QueryClient, queryOptions, type Query } from '@tanstack/react-query'
import i18next from 'i18next'
import { showToast } from '@/lib/toast'
import { toApiError } from './errors'
import { sendRequest } from './http'
import { isLongList, trimPages } from './list-pages'
import type { ApiRequest } from './request'

function offerRetryAfterTimeout(error: unknown): void {
  if (toApiError(error).code !== 'timeout') return
  showToast({
    tone: 'error',
    message: i18next.t('errors.timeout'),
    action: { label: i18next.t('common.retry'), onPress: () => void invalidateQueries() },
  })
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: offerRetryAfterTimeout }),
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      // Anything seen stays readable offline. The persisted copy is bounded by size.
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && toApiError(error).code === 'unreachable',
    },
    // A write fails at once when offline. It is never paused and sent later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
})

/** A query's key is `[path, query]`, so one path prefix selects all of its variants. */
export function createQueryOptions<Result>(request: ApiRequest<Result>) {
  return queryOptions({
    queryKey: [request.path, request.query ?? {}],
    queryFn: ({ signal }) => sendRequest(request, { signal }),
  })
}

export const isUnderPrefix = (query: Query, pathPrefix: string): boolean =>
  String(query.queryKey[0]).startsWith(pathPrefix)

/** Marks the queries under `pathPrefix` stale. Those on the visible screen refetch at once. */
export function invalidateQueries(pathPrefix = '/'): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => isUnderPrefix(query, pathPrefix) })
}

/** For pull-to-refresh. The visible list is then at its top, so its later pages are dropped. */
export function refreshQueries(): Promise<void> {
  queryClient.setQueriesData(
    { type: 'active', predicate: (query) => isLongList(query.state.data) },
    trimPages,
  )
  return invalidateQueries()
}
