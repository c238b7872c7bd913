import { ilike, or, type SQL } from 'drizzle-orm'
import { toContainsPattern } from '../../db/rows.js'
import { normalizeHandle } from './handle.js'
import { creators } from './tables.js'

/** Matches creators whose name or handle contains `search`, ignoring case and a leading `@`. */
export function createSearchFilter(search = ''): SQL | undefined {
  const handlePart = normalizeHandle(search)
  if (handlePart === '') return undefined
  return or(
    ilike(creators.handle, toContainsPattern(handlePart)),
    ilike(creators.displayName, toContainsPattern(search)),
  )
}
