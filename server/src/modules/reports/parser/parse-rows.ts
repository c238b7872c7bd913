import * as XLSX from 'xlsx'
import { getFieldCell, selectDataRows } from './data-rows.js'
import { parseDuration, type DurationUnit } from './durations.js'
import { fileErrors } from './file-errors.js'
import type { Table } from './find-table.js'
import { isHourHeader } from './headers.js'
import { parseExternalId, parseHandle } from './identifiers.js'
import { HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT } from './limits.js'
import { parseCount, type NumberResult } from './numbers.js'
import { mergePeriods, parsePeriod, type DateRange } from './periods.js'
import { countFilledCells, getDisplayText, isBlankCell, type Cell, type SheetRow } from './sheet.js'
import type { CellProblem, ParsedReport, ParsedRow, ReportField } from './types.js'

type Periods = Map<Cell, DateRange | null>

function getDurationUnit({ mapping, headers }: Table): DurationUnit {
  if (mapping.durationUnit === 'minutes') return 'minutes'
  return isHourHeader(headers[mapping.columns.duration ?? -1]) ? 'hours' : 'assumedHours'
}

/** An unquoted `12,000` in a comma-separated row shifts every later value by one column. */
function hasShiftedCells({ sheet, headers, rows }: Table, { cells }: SheetRow): boolean {
  if (sheet.format !== 'csv' || cells.length <= headers.length) return false
  // Empty extra cells are harmless only if every row ends with them.
  return (
    countFilledCells(cells.slice(headers.length)) > 0 ||
    rows.slice(0, HEADER_SEARCH_ROW_COUNT).some((row) => row.cells.length === cells.length - 1)
  )
}

function parseRow(table: Table, row: SheetRow, unit: DurationUnit, periods: Periods): ParsedRow {
  const { columns } = table.mapping
  const getCell = (field: ReportField): Cell => getFieldCell(table, row, field)
  const problems: CellProblem[] = []
  const addProblem = (field: ReportField, code: CellProblem['code']): void => {
    const cell = XLSX.utils.encode_col(columns[field] ?? 0) + row.rowNumber
    problems.push({ code, field, cell, text: getDisplayText(getCell(field)) })
  }
  const isShifted = hasShiftedCells(table, row)
  const readNumber = (field: ReportField, parse: (cell: Cell) => NumberResult): number | null => {
    if (columns[field] === null) return null
    const result = isShifted ? 'ambiguous' : parse(getCell(field))
    if (typeof result === 'number') return result
    addProblem(field, result)
    return null
  }

  const { handle, isUnreadable } = parseHandle(getCell('handle'))
  if (isUnreadable) addProblem('handle', 'unreadable')
  if (periods.get(getCell('period')) === null) addProblem('period', 'unreadable')
  const diamonds = readNumber('diamonds', parseCount)
  const liveMinutes = readNumber('duration', (cell) => parseDuration(cell, unit))
  const validDays = readNumber('validDays', parseCount)

  const nameCell = getCell('displayName')
  return {
    rowNumber: row.rowNumber,
    externalId: parseExternalId(getCell('externalId')),
    handle,
    displayName: isBlankCell(nameCell) ? null : getDisplayText(nameCell) || null,
    diamonds,
    liveMinutes,
    validDays,
    problem: problems[0] ?? null,
  }
}

/** Parses each distinct period cell once. */
function parsePeriods(table: Table, rows: SheetRow[]): Periods {
  const cells = new Set(rows.map((row) => getFieldCell(table, row, 'period')))
  return new Map(
    [...cells].filter((cell) => !isBlankCell(cell)).map((cell) => [cell, parsePeriod(cell)]),
  )
}

export function parseRows(table: Table): Pick<ParsedReport, 'period' | 'rows'> {
  const isMapped = table.missingFields.length === 0
  const rows = isMapped ? selectDataRows(table) : table.rows
  if (rows.length === 0) throw fileErrors.empty()
  if (rows.length > MAX_ROW_COUNT) throw fileErrors.tooManyRows()

  const periods = parsePeriods(table, rows)
  const unit = getDurationUnit(table)
  return {
    period: mergePeriods([...periods.values()].filter((range) => range !== null)),
    rows: isMapped ? rows.map((row) => parseRow(table, row, unit, periods)) : [],
  }
}
