import * as XLSX from 'xlsx'
import { applyCreatorDataLayout } from './creator-data-layout.js'
import { fileErrors } from './file-errors.js'
import { countKnownHeaders, getHeaderSignature, matchHeaders } from './headers.js'
import { HEADER_SEARCH_ROW_COUNT } from './limits.js'
import { parseCount } from './numbers.js'
import { countFilledCells, getDisplayText, type Sheet, type SheetRow } from './sheet.js'
import type { ColumnMapping, ParseRequest, ReportField } from './types.js'

/** A sheet's headers and the rows below them. */
export type Table = {
  sheet: Sheet
  headers: string[]
  headerSignature: string
  mapping: ColumnMapping
  missingFields: ReportField[]
  rows: SheetRow[]
}

type KnownMappings = ParseRequest['knownMappings']

const REQUIRED_FIELDS: ReportField[] = ['handle', 'diamonds', 'duration']

/** Returns the index of the row with the most known headers, else of the first full-width row. */
function findHeaderIndex(rows: SheetRow[]): number {
  const knownCounts = rows.map((row) => countKnownHeaders(row.cells))
  const maxKnownCount = Math.max(...knownCounts)
  if (maxKnownCount >= 2) return knownCounts.indexOf(maxKnownCount)
  const filledCounts = rows.map((row) => countFilledCells(row.cells))
  const maxFilledCount = Math.max(...filledCounts)
  return filledCounts.findIndex(
    (count) => count * 2 > maxFilledCount && count >= Math.min(3, maxFilledCount),
  )
}

function isDataRow({ cells }: SheetRow): boolean {
  return countKnownHeaders(cells) < 2 && cells.some((cell) => typeof parseCount(cell) === 'number')
}

function createTable(sheet: Sheet, knownMappings: KnownMappings): Table {
  const headerIndex = findHeaderIndex(sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT))
  const headerRow = sheet.rows[headerIndex]!
  // A sheet without a header row gets column letters, so that its first row is not lost.
  const hasHeaders = !isDataRow(headerRow)
  const headers = Array.from(headerRow.cells, (cell, index) =>
    hasHeaders ? getDisplayText(cell) : XLSX.utils.encode_col(index),
  )
  const rows = sheet.rows.slice(hasHeaders ? headerIndex + 1 : headerIndex)
  const headerSignature = getHeaderSignature(headers)
  const mapping =
    knownMappings[headerSignature] ?? applyCreatorDataLayout(matchHeaders(headers), rows)
  const missingFields = REQUIRED_FIELDS.filter(
    (field) => headers[mapping.columns[field] ?? -1] === undefined,
  )
  return { sheet, headers, headerSignature, mapping, missingFields, rows }
}

function countMappedFields(table: Table): number {
  return Object.values(table.mapping.columns).filter((index) => index !== null).length
}

function compareTables(a: Table, b: Table): number {
  return (
    a.missingFields.length - b.missingFields.length ||
    Number(a.sheet.isHidden) - Number(b.sheet.isHidden) ||
    countMappedFields(b) - countMappedFields(a)
  )
}

/** Chooses the sheet that looks most like a report, and refuses a tie between complete ones. */
export function findTable(sheets: Sheet[], knownMappings: KnownMappings): Table {
  const tables = sheets
    .filter((sheet) => sheet.rows.length > 0)
    .map((sheet) => createTable(sheet, knownMappings))
    .filter((table) => table.rows.length > 0)
    .sort((a, b) => compareTables(a, b) || b.rows.length - a.rows.length)
  const [bestTable] = tables
  if (!bestTable) throw fileErrors.empty()

  const tiedTables = tables.filter((table) => compareTables(table, bestTable) === 0)
  if (tiedTables.length > 1 && bestTable.missingFields.length === 0) {
    throw fileErrors.severalSheets(tiedTables.map((table) => getDisplayText(table.sheet.name)))
  }
  return bestTable
}
