import * as XLSX from 'xlsx'
import { fileErrors } from './file-errors.js'
import { MAX_COLUMN_COUNT, MAX_SHEET_ROW_COUNT } from './limits.js'

const DECLARED_RANGE = /<(?:\w+:)?dimension ref="([A-Z]{1,4}\d{1,10}:[A-Z]{1,4}\d{1,10})"/
const PROLOGUE_BYTES = 4_096

/** Formatting a whole row or column widens the declared range, so only its area is limited. */
function assertDeclaredRange(xml: Buffer): void {
  const range = DECLARED_RANGE.exec(xml.toString('latin1', 0, PROLOGUE_BYTES))?.[1]
  if (!range) return
  const end = XLSX.utils.decode_range(range).e
  if ((end.r + 1) * (end.c + 1) > MAX_SHEET_ROW_COUNT * MAX_COLUMN_COUNT) {
    throw fileErrors.rangeTooLarge(range)
  }
}

/** Counts the rows that contain `valueTag`. Rows with formatting only have none. */
function countRowsWithTag(xml: Buffer, valueTag: string): number {
  let rowCount = 0
  let offset = xml.indexOf(valueTag)
  while (offset >= 0) {
    rowCount += 1
    const rowEnd = xml.indexOf('</row>', offset)
    offset = rowEnd < 0 ? -1 : xml.indexOf(valueTag, rowEnd)
  }
  return rowCount
}

/** Refuses an oversized worksheet from its raw XML, before the slow cell parsing starts. */
export function assertWorksheetSize(xml: Buffer): void {
  if (['</v>', '</is>'].some((tag) => countRowsWithTag(xml, tag) > MAX_SHEET_ROW_COUNT)) {
    throw fileErrors.tooManyRows()
  }
  assertDeclaredRange(xml)
}
