import { MAX_CELL_VALUE } from './limits.js'
import { getCellText, isBlankCell, type Cell } from './sheet.js'
import type { CellProblem } from './types.js'

/** A cell's value, or the reason why it has none. */
export type NumberResult = number | CellProblem['code']

const MAX_NUMBER_LENGTH = 64
const NEGATIVE = /^[-−–] ?(.+)$|^\((.+)\)$|^(.+)-$/
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3}$/
const DECIMAL = /^(.*)([.,])(\d+)$/
const SCIENTIFIC = /^\d(?:[.,](\d+))?e([+-]?\d{1,2})$/
const COUNT_UNIT = / ?(?:diamonds?|berlian|💎|days?|d|hari)$/u

/** Whether `text`, such as `1.250`, is valid both as a grouped integer and as a decimal. */
export function hasAmbiguousSeparator(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text)
}

function parseInteger(text: string): number | null {
  if (/^\d+$/.test(text)) return Number(text)
  return GROUPED_INTEGER.test(text) ? Number(text.replace(/\D/g, '')) : null
}

/** Accepts `1.2000e+04` but not `1.2e+04`, whose last digits may have been rounded away. */
function parseScientific(text: string): number | null {
  const [, fraction = '', exponent] = SCIENTIFIC.exec(text) ?? []
  return fraction.length >= Number(exponent) ? Number(text.replace(',', '.')) : null
}

/** Parses an unsigned number in either convention. `1.250` and `1,250` are read as 1250. */
export function parseNumber(text: string): number | null {
  const value = parseInteger(text) ?? parseScientific(text)
  if (value !== null) return value
  const [, wholeText = '', separator, fraction] = DECIMAL.exec(text) ?? []
  if (!separator || wholeText.includes(separator)) return null
  const whole = parseInteger(wholeText || '0')
  return whole === null ? null : whole + Number(`0.${fraction}`)
}

/** Applies the blank and sign rules that all numeric cells share, and `parseMagnitude` to the rest. */
export function parseSignedCell(
  cell: Cell,
  parseMagnitude: (text: string) => NumberResult,
): NumberResult {
  if (isBlankCell(cell)) return 'missing'
  const cellText = getCellText(cell)
  if (cellText.length > MAX_NUMBER_LENGTH) return 'unreadable'
  const text = cellText.normalize('NFKC').toLowerCase().replace(/^\+/, '')
  const magnitudeText = text.replace(NEGATIVE, '$1$2$3')
  const result = parseMagnitude(magnitudeText)
  return magnitudeText !== text && typeof result === 'number' && result > 0 ? 'negative' : result
}

export function checkCount(value: number | null): NumberResult {
  if (value !== null && value < 0) return 'negative'
  const isValid = value !== null && Number.isInteger(value) && value <= MAX_CELL_VALUE
  return isValid ? Math.abs(value) : 'unreadable'
}

/** Parses a whole number of diamonds or days. */
export function parseCount(cell: Cell): NumberResult {
  // A formula's result may be off in the digits past the 15 that a spreadsheet shows.
  if (typeof cell === 'number') return checkCount(Number(cell.toPrecision(15)))
  return parseSignedCell(cell, (text) => checkCount(parseNumber(text.replace(COUNT_UNIT, ''))))
}
