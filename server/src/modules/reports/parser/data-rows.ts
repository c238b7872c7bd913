import type { Table } from './find-table.js'
import { normalizeHeader } from './headers.js'
import { parseExternalId } from './identifiers.js'
import { parseCount } from './numbers.js'
import { countFilledCells, getCellText, getDisplayText, isBlankCell } from './sheet.js'
import type { Cell, SheetRow } from './sheet.js'
import type { ReportField } from './types.js'

const TOTAL_LABEL = /^(?:(?:grand |sub[ -]?)?totals?|jumlah|sum)(?:$|[ :(])/i
const HANDLE_SHAPE = /^(?:@\s*)?[\p{L}\p{N}._-]+$/u
const VALUE_FIELDS: ReportField[] = ['diamonds', 'duration', 'validDays']

export function getFieldCell(table: Table, row: SheetRow, field: ReportField): Cell {
  const index = table.mapping.columns[field]
  return index === null ? undefined : row.cells[index]
}

/** Whether `row` is a title, a note or the header row repeated. */
function isTextRow(table: Table, row: SheetRow): boolean {
  const handleText = getCellText(getFieldCell(table, row, 'handle'))
  const valueCells = VALUE_FIELDS.map((field) => getFieldCell(table, row, field))
  if (valueCells.every(isBlankCell)) {
    // A handle without values is a data row with missing values. A sentence is not a handle.
    return isBlankCell(handleText) || !HANDLE_SHAPE.test(handleText)
  }
  if (typeof parseCount(valueCells[0]) === 'number') return false
  const diamondsHeader = table.headers[table.mapping.columns.diamonds ?? -1]
  return (
    (!isBlankCell(diamondsHeader) &&
      normalizeHeader(valueCells[0]) === normalizeHeader(diamondsHeader)) ||
    (countFilledCells(row.cells) === 1 && !/\d/.test(valueCells.map(getCellText).join('')))
  )
}

function isTotalRow(table: Table, row: SheetRow, isSum: boolean, isLast: boolean): boolean {
  const handleCell = getFieldCell(table, row, 'handle')
  if (isBlankCell(handleCell)) {
    return (isSum && isLast) || row.cells.some((cell) => TOTAL_LABEL.test(getDisplayText(cell)))
  }
  const label = getDisplayText(handleCell)
  if (!TOTAL_LABEL.test(label)) return false
  // "total" is also a valid handle, so the word alone does not make a total row.
  const hasBlankValue = (['diamonds', 'duration'] as const).some((field) =>
    isBlankCell(getFieldCell(table, row, field)),
  )
  return isSum || isLast || hasBlankValue || label !== label.toLowerCase() || /[ :]/.test(label)
}

/** Returns the table's rows without titles, notes, repeated headers and totals. */
export function selectDataRows(table: Table): SheetRow[] {
  const hasExternalId = (row: SheetRow): boolean =>
    parseExternalId(getFieldCell(table, row, 'externalId')) !== null
  const candidates = table.rows.filter((row) => hasExternalId(row) || !isTextRow(table, row))

  const dataRows: SheetRow[] = []
  let diamondSum = 0
  for (const row of candidates) {
    const diamonds = parseCount(getFieldCell(table, row, 'diamonds'))
    const isSum = dataRows.length > 1 && diamondSum > 0 && diamonds === diamondSum
    if (!hasExternalId(row) && isTotalRow(table, row, isSum, row === candidates.at(-1))) continue
    dataRows.push(row)
    if (typeof diamonds === 'number') diamondSum += diamonds
  }
  return dataRows
}
