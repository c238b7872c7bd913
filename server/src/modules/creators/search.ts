import { ilike, or, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { toContainsPattern } from '../../db/rows.js'
import { normalizeHandle } from './handle.js'
import { creators } from './tables.js'

const TRIGRAM_LENGTH = 3

/** The index serves `text` shorter than a trigram only at the start of a word. */
function matchText(column: PgColumn, text: string): SQL | undefined {
  const pattern = toContainsPattern(text)
  if (text.length >= TRIGRAM_LENGTH) return ilike(column, pattern)
  const prefixPattern = pattern.slice(1)
  return or(ilike(column, prefixPattern), ilike(column, `% ${prefixPattern}`))
}

/** Matches creators by part of their name or handle, ignoring case and a leading `@`. */
export function createSearchFilter(search = ''): SQL | undefined {
  const handlePart = normalizeHandle(search)
  if (handlePart === '') return undefined
  return or(matchText(creators.handle, handlePart), matchText(creators.displayName, search))
}
