import * as XLSX from 'xlsx'
import { fileErrors } from './file-errors.js'
import { MAX_CELL_COUNT, MAX_COLUMN_COUNT, MAX_SHEET_ROW_COUNT } from './limits.js'
import { isWorksheet, type WorkbookPart } from './unpack-workbook.js'

const DECLARED_RANGE = /<(?:\w+:)?dimension ref="([A-Z]{1,4}\d{1,10}:[A-Z]{1,4}\d{1,10})"/
const PROLOGUE_BYTES = 4_096
/** A cell is a `c` element with a `v` element. */
const MAX_ELEMENT_COUNT = 2 * MAX_CELL_COUNT
const LESS_THAN_BYTE = '<'.charCodeAt(0)
const SLASH_BYTE = '/'.charCodeAt(0)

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

/** Parsing time follows the number of elements in any part, such as the shared strings. */
function assertElementCount(parts: WorkbookPart[]): void {
  let elementCount = 0
  for (const { content } of parts) {
    for (let index = 0; index < content.length; index++) {
      if (content[index] !== LESS_THAN_BYTE || content[index + 1] === SLASH_BYTE) continue
      elementCount += 1
      if (elementCount > MAX_ELEMENT_COUNT) throw fileErrors.tooManyCells()
    }
  }
}

/** Refuses an oversized workbook from its raw XML, before the slow cell parsing starts. */
export function assertWorkbookSize(parts: WorkbookPart[]): void {
  assertElementCount(parts)
  for (const { content } of parts.filter(isWorksheet)) {
    if (['</v>', '</is>'].some((tag) => countRowsWithTag(content, tag) > MAX_SHEET_ROW_COUNT)) {
      throw fileErrors.tooManyRows()
    }
    assertDeclaredRange(content)
  }
}
