import { fileErrors } from './file-errors.js'
import { findTable, type Table } from './find-table.js'
import { hasRollingPeriod } from './headers.js'
import { HEADER_SEARCH_ROW_COUNT } from './limits.js'
import { parseRows } from './parse-rows.js'
import { readCsv } from './read-csv.js'
import { readWorkbook } from './read-workbook.js'
import { getDisplayText, isBlankCell, type Sheet } from './sheet.js'
import type { ParsedReport, ParseRequest } from './types.js'

const ZIP_SIGNATURE = '504b0304'
/** The container of both legacy XLS files and encrypted XLSX files. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0'

/** The content decides the format. File names and media types are unreliable on phones. */
async function readSheets(content: Buffer): Promise<Sheet[]> {
  const signature = content.toString('hex', 0, 4)
  if (signature === ZIP_SIGNATURE) return readWorkbook(content)
  if (signature !== COMPOUND_FILE_SIGNATURE) return [readCsv(content)]
  throw content.includes('EncryptedPackage', 0, 'utf16le')
    ? fileErrors.passwordProtected()
    : fileErrors.unsupportedFormat()
}

function getSampleValues({ headers, rows }: Table): string[] {
  const sampleRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT)
  return headers.map((_header, index) =>
    getDisplayText(sampleRows.find((row) => !isBlankCell(row.cells[index]))?.cells[index]),
  )
}

/** Parses on the calling thread. Request handlers use `parseReport` instead. */
export async function parseFile({ content, knownMappings }: ParseRequest): Promise<ParsedReport> {
  const table = findTable(await readSheets(content), knownMappings)
  const { headers, headerSignature, mapping, missingFields } = table
  if (hasRollingPeriod(headers)) throw fileErrors.rollingPeriod()
  const sampleValues = getSampleValues(table)
  return { headers, sampleValues, headerSignature, mapping, missingFields, ...parseRows(table) }
}
