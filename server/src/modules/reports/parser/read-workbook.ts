import * as XLSX from 'xlsx'
import { ApiError } from '../../../http/errors.js'
import { fileErrors } from './file-errors.js'
import { createSheetRow, type Cell, type Sheet, type SheetRow } from './sheet.js'
import { isWorksheet, unpackWorkbook } from './unpack-workbook.js'
import { assertWorkbookSize } from './workbook-size.js'

const READ_OPTIONS: XLSX.ParsingOptions = {
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  // With formulas on, a formula that has no stored result is read as 0.
  cellFormula: false,
}

/** A date-time format on a serial below this is a duration that overflowed 24 hours. */
const MAX_DURATION_SERIAL = 60

/**
 * Drops the hyperlinks and whatever follows them, which is never a cell. `xlsx` would create an
 * object for each cell of a link's range, and a link on a whole column has a million.
 */
function truncateAtHyperlinks(worksheetXml: Buffer): Buffer {
  const offset = worksheetXml.indexOf('<hyperlinks', worksheetXml.lastIndexOf('sheetData'))
  return offset < 0 ? worksheetXml : worksheetXml.subarray(0, offset)
}

/** Gives `xlsx` an uncompressed archive of the checked parts: its own inflater has no size limit. */
async function repackWorkbook(content: Buffer): Promise<Buffer> {
  const parts = await unpackWorkbook(content)
  assertWorkbookSize(parts)
  const archive = XLSX.CFB.utils.cfb_new()
  for (const part of parts) {
    const xml = isWorksheet(part) ? truncateAtHyperlinks(part.content) : part.content
    XLSX.CFB.utils.cfb_add(archive, `/${part.path}`, xml, { unsafe: true })
  }
  return XLSX.CFB.write(archive, { fileType: 'zip', type: 'buffer' })
}

function convertNumberCell(value: number, format: string, date1904: boolean): Cell {
  if (format === 'General') return value
  // A handle such as 007 may be stored as 7 with the format 000.
  if (/^00+$/.test(format) && Number.isSafeInteger(value) && value >= 0) {
    return String(value).padStart(format.length, '0')
  }
  if (!XLSX.SSF.is_date(format)) return value

  const tokens = format.replace(/"[^"]*"|\\.|\[(?![hms]+\])[^\]]*\]/gi, '')
  if (/[hs]|\[m/i.test(tokens) && (!/[dy]/i.test(tokens) || value < MAX_DURATION_SERIAL)) {
    const text = (value < 0 ? '-' : '') + XLSX.SSF.format('[h]:mm:ss', Math.abs(value))
    return { type: 'duration', dayCount: value, text }
  }
  return { type: 'date', text: XLSX.SSF.format('yyyy-mm-dd', value, { date1904 }) }
}

function convertCell(cell: XLSX.CellObject, date1904: boolean): Cell {
  if (cell.t === 'e') return { type: 'error', text: XLSX.utils.format_cell(cell) || '#ERROR' }
  if (typeof cell.v === 'number') {
    return convertNumberCell(cell.v, String(cell.z ?? 'General'), date1904)
  }
  return cell.v?.toString()
}

function convertRows(worksheet: XLSX.WorkSheet, date1904: boolean): SheetRow[] {
  const rows: SheetRow[] = []
  // `Object.entries` skips the holes of a sparse array without visiting them.
  for (const [index, cells] of Object.entries(worksheet['!data'] ?? [])) {
    const convertedCells = cells.map((cell) => convertCell(cell, date1904))
    const row = createSheetRow(Number(index) + 1, convertedCells)
    if (row) rows.push(row)
  }
  return rows
}

export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    const workbook = XLSX.read(await repackWorkbook(content), { ...READ_OPTIONS })
    const date1904 = workbook.Workbook?.WBProps?.date1904 ?? false
    return workbook.SheetNames.map((name, index) => {
      const worksheet = workbook.Sheets[name]
      // `xlsx` omits a sheet that it fails to parse.
      if (!worksheet) throw fileErrors.corrupt()
      const isHidden = Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden)
      return { name, format: 'xlsx', isHidden, rows: convertRows(worksheet, date1904) }
    })
  } catch (error) {
    throw error instanceof ApiError ? error : fileErrors.corrupt()
  }
}
