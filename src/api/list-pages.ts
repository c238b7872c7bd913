import type { InfiniteData } from '@tanstack/react-query'

/** The server's maximum. A refetch repeats every loaded page, so later pages are few and large. */
export const NEXT_PAGE_LIMIT = 200

const RETAINED_PAGE_COUNT = 2

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data
}

export function isLongList(data: unknown): data is InfiniteData<unknown> {
  return isPagedData(data) && data.pages.length > RETAINED_PAGE_COUNT
}

/** Returns the first pages of a long list, and any other `data` unchanged. */
export function trimPages(data: unknown): unknown {
  if (!isLongList(data)) return data
  return {
    pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
  }
}
