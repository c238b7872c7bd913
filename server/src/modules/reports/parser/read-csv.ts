import { legacyHookDecode } from '@exodus/bytes/encoding.js'
import Papa from 'papaparse'
import { fileErrors } from './file-errors.js'
import { countKnownHeaders } from './headers.js'
import { MAX_COLUMN_COUNT, MAX_SHEET_ROW_COUNT } from './limits.js'
import { createSheetRow, type Sheet, type SheetRow } from './sheet.js'

const DELIMITERS = ['\t', ';', ',', '|']
const SAMPLE_LENGTH = 16_384
/** The last row of a spreadsheet. Bounds the work on a file of blank lines. */
const MAX_ROW_NUMBER = 2 ** 20
const OTHER_TEXT_FORMAT = /^\s*(?:%PDF|<[?!a-z]|\{|\[\s*[{[])/i
const MAX_BINARY_CHARACTER_RATIO = 0.1

function isDelimitedText(sample: string): boolean {
  const binaryCharacterCount = sample.match(/[^\P{Cc}\t\n]|\ufffd/gu)?.length ?? 0
  return (
    binaryCharacterCount <= sample.length * MAX_BINARY_CHARACTER_RATIO &&
    !OTHER_TEXT_FORMAT.test(sample)
  )
}

/**
 * Prefers the delimiter that reveals the most known headers, then the one that splits the most
 * rows. Title rows and decimal commas mislead papaparse's own detection.
 */
function chooseDelimiter(sample: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n' }).data
    return {
      delimiter,
      headerCount: Math.max(
        0,
        ...rows.map((row) => countKnownHeaders(row.slice(0, MAX_COLUMN_COUNT))),
      ),
      splitRowCount: rows.filter((row) => row.length > 2).length,
    }
  })
  candidates.sort((a, b) => b.headerCount - a.headerCount || b.splitRowCount - a.splitRowCount)
  return candidates[0]!.delimiter
}

export function readCsv(content: Uint8Array): Sheet {
  const text = legacyHookDecode(content).replace(/\r\n?/g, '\n')
  const sample = text.slice(0, SAMPLE_LENGTH)
  if (!isDelimitedText(sample)) throw fileErrors.unsupportedFormat()

  const rows: SheetRow[] = []
  let rowNumber = 0
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(sample),
    newline: '\n',
    fastMode: false,
    step: ({ data, errors }) => {
      rowNumber += 1
      // After an unbalanced quote, the following rows are read as part of one cell.
      if (errors.length > 0) throw fileErrors.unbalancedQuote(rowNumber)
      const row = createSheetRow(rowNumber, data)
      if (row) rows.push(row)
      if (rows.length > MAX_SHEET_ROW_COUNT || rowNumber > MAX_ROW_NUMBER + 1) {
        throw fileErrors.tooManyRows()
      }
    },
  })
  return { name: '', format: 'csv', isHidden: false, rows }
}
