import { invalidateQueries } from './query-client'

const FLUSH_DELAY_MS = 250

export type InvalidationQueue = {
  addPrefixes: (pathPrefixes: string[]) => void
  clear: () => void
}

/**
 * Batches invalidations. An invalidation restarts a refetch in progress, so without batching a
 * burst of events on a slow connection would let none finish.
 */
export function createInvalidationQueue(): InvalidationQueue {
  const pendingPrefixes = new Set<string>()
  let timer: ReturnType<typeof setTimeout> | undefined

  function scheduleFlush(): void {
    if (pendingPrefixes.size > 0) timer ??= setTimeout(flushPrefixes, FLUSH_DELAY_MS)
  }

  async function flushPrefixes(): Promise<void> {
    const prefixes = pendingPrefixes.has('/') ? ['/'] : [...pendingPrefixes]
    pendingPrefixes.clear()
    await Promise.all(prefixes.map((prefix) => invalidateQueries(prefix)))
    timer = undefined
    scheduleFlush()
  }

  return {
    addPrefixes(pathPrefixes) {
      for (const prefix of pathPrefixes) pendingPrefixes.add(prefix)
      scheduleFlush()
    },
    clear() {
      clearTimeout(timer)
      timer = undefined
      pendingPrefixes.clear()
    },
  }
}
