import { useIsFocused } from '@react-navigation/native'
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'
import { sendRequest } from '@/api/http'
import { NEXT_PAGE_LIMIT } from '@/api/list-pages'
import { createQueryOptions } from '@/api/query-client'
import type { ApiRequest } from '@/api/request'
import type { Page } from '@/api/types'
import { useIsOffline } from '@/stores/connectivity'

type Options = {
  enabled?: boolean
  /** Shows the previous request's data while this one loads, as for a search. */
  keepsPreviousData?: boolean
}

/** Offline, the new request would never load, and the previous data would be shown as its result. */
function usePlaceholder(keepsPreviousData = false): typeof keepPreviousData | undefined {
  return !useIsOffline() && keepsPreviousData ? keepPreviousData : undefined
}

/** Reads `request` through the cache. Only the visible screen refetches. */
export function useApiQuery<Result>(
  request: ApiRequest<Result>,
  {
    keepsPreviousData,
    ...options
  }: Options & {
    refetchInterval?: UseQueryOptions<Result, Error, Result, (string | object)[]>['refetchInterval']
  } = {},
): UseQueryResult<Result> {
  return useQuery({
    ...createQueryOptions(request),
    ...options,
    subscribed: useIsFocused(),
    placeholderData: usePlaceholder(keepsPreviousData),
  })
}

export type ListQuery<Item> = UseInfiniteQueryResult<Item[]>

const flattenPages = <Item>({ pages }: { pages: Page<Item>[] }): Item[] =>
  pages.flatMap((page) => page.items)

/** Reads a paginated list. `data` holds the items of all loaded pages. */
export function useApiList<Item>(
  request: ApiRequest<Page<Item>>,
  { keepsPreviousData, enabled }: Options = {},
): ListQuery<Item> {
  return useInfiniteQuery({
    queryKey: [request.path, request.query ?? {}, 'pages'],
    queryFn({ pageParam: cursor, signal }) {
      const pageQuery = cursor ? { cursor, limit: NEXT_PAGE_LIMIT } : {}
      return sendRequest({ ...request, query: { ...request.query, ...pageQuery } }, { signal })
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    enabled,
    subscribed: useIsFocused(),
    placeholderData: usePlaceholder(keepsPreviousData),
  })
}
