import { MAX_HANDLE_LENGTH, normalizeHandle } from '../../creators/handle.js'
import { getCellText, isBlankCell, type Cell } from './sheet.js'

/** A spreadsheet keeps 15 significant digits and replaces the rest with zeros. */
const ROUNDED_ID = /^\d{15}0{3,}$/
const MAX_EXACT_NUMBER = 10 ** 15 - 1
/** Control characters, lone surrogates, and the replacement for bytes that were not decoded. */
const CORRUPT_CHARACTER = /[\p{Cc}\p{Cs}\ufffd]/u

export function parseExternalId(cell: Cell): string | null {
  if (typeof cell === 'number' && cell > MAX_EXACT_NUMBER) return null
  const [, id, zeroFraction] = /^(\d{15,20})(\.0+)?$/.exec(getCellText(cell)) ?? []
  if (id === undefined || ROUNDED_ID.test(id)) return null
  // A fraction suggests a floating-point origin, which is ruled out if no double equals the id.
  const mayBeRounded =
    zeroFraction && !Number.isSafeInteger(Number(id)) && BigInt(Number(id)) === BigInt(id)
  return mayBeRounded ? null : id
}

/** `handle` is null for a blank cell and for an unreadable one. */
export function parseHandle(cell: Cell): { handle: string | null; isUnreadable: boolean } {
  if (isBlankCell(cell)) return { handle: null, isUnreadable: false }
  const handle = normalizeHandle(getCellText(cell))
  const isUnreadable =
    typeof cell === 'object' ||
    (typeof cell === 'number' && cell > MAX_EXACT_NUMBER) ||
    handle.startsWith('#') ||
    handle.length > MAX_HANDLE_LENGTH ||
    CORRUPT_CHARACTER.test(handle)
  return { handle: isUnreadable ? null : handle || null, isUnreadable }
}
