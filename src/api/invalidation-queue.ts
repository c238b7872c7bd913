import type { Query } from '@tanstack/react-query'
import { isLongList } from './list-pages'
import { isUnderPrefix, queryClient } from './query-client'

const FIRST_FLUSH_DELAY_MS = 250
const NEXT_FLUSH_DELAY_MS = 2000

export type InvalidationQueue = {
  addPrefixes: (pathPrefixes: string[]) => void
  clear: () => void
}

/** A long list costs a request per page, so it is only marked stale until its next visit. */
async function invalidatePrefixes(pathPrefixes: string[]): Promise<void> {
  const isAffected = (query: Query): boolean =>
    pathPrefixes.some((prefix) => isUnderPrefix(query, prefix))
  await queryClient.invalidateQueries({ predicate: isAffected, refetchType: 'none' })
  await queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => isAffected(query) && !isLongList(query.state.data),
  })
}

/**
 * Batches the invalidations of server events. An invalidation restarts a refetch in progress, so
 * without batching a burst of events on a slow connection would let none finish.
 */
export function createInvalidationQueue(): InvalidationQueue {
  const pendingPrefixes = new Set<string>()
  let timer: ReturnType<typeof setTimeout> | undefined

  async function flushPrefixes(): Promise<void> {
    const prefixes = [...pendingPrefixes]
    pendingPrefixes.clear()
    await invalidatePrefixes(prefixes)
    timer = pendingPrefixes.size > 0 ? setTimeout(flushPrefixes, NEXT_FLUSH_DELAY_MS) : undefined
  }

  return {
    addPrefixes(pathPrefixes) {
      for (const prefix of pathPrefixes) pendingPrefixes.add(prefix)
      timer ??= setTimeout(flushPrefixes, FIRST_FLUSH_DELAY_MS)
    },
    clear() {
      clearTimeout(timer)
      timer = undefined
      pendingPrefixes.clear()
    },
  }
}
