import { fileErrors } from './file-errors.js'
import { MAX_COLUMN_COUNT, MAX_TEXT_LENGTH } from './limits.js'

/** A workbook cell whose meaning depends on its number format, or a formula error. */
export type TypedCell =
  | { type: 'duration'; dayCount: number; text: string }
  /** `text` is the ISO date. */
  | { type: 'date'; text: string }
  | { type: 'error'; text: string }

export type Cell = string | number | TypedCell | undefined

export type SheetRow = { rowNumber: number; cells: Cell[] }

export type Sheet = {
  name: string
  format: 'csv' | 'xlsx'
  isHidden: boolean
  /** Blank rows are omitted. */
  rows: SheetRow[]
}

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
/** `="007"` and `'007` are how exports stop a spreadsheet from converting text to a number. */
const TEXT_GUARD = /^="(.*)"$|^'(?=[\d@])(.*)$/
const PLACEHOLDER = /^[-–—]*$/

export function getCellText(cell: Cell): string {
  if (cell === undefined) return ''
  if (typeof cell === 'number') return String(cell)
  if (typeof cell === 'object') return cell.text
  return cell.replace(INVISIBLE_CHARACTERS, '').trim().replace(TEXT_GUARD, '$1$2')
}

/** Returns bounded text that PostgreSQL can store: no control characters or lone surrogates. */
export function getDisplayText(cell: Cell): string {
  return getCellText(cell)
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/\p{Cs}/gu, '')
    .trim()
}

/** Whether `cell` is empty or holds only a dash. */
export function isBlankCell(cell: Cell): boolean {
  return cell === undefined || PLACEHOLDER.test(getCellText(cell))
}

export function countFilledCells(cells: Cell[]): number {
  return cells.filter((cell) => !isBlankCell(cell)).length
}

/** Returns null for a blank row, and refuses one with a value past `MAX_COLUMN_COUNT`. */
export function createSheetRow(rowNumber: number, cells: Cell[]): SheetRow | null {
  const lastIndex = cells.findLastIndex((cell) => cell !== '' && !isBlankCell(cell))
  if (lastIndex >= MAX_COLUMN_COUNT) throw fileErrors.tooManyColumns()
  if (lastIndex < 0) return null
  if (cells.length > MAX_COLUMN_COUNT) cells.length = MAX_COLUMN_COUNT
  return { rowNumber, cells }
}
