import { randomBytes } from 'node:crypto'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import * as XLSX from 'xlsx'
import { ApiError } from '../../src/http/errors.js'
import {
  MAX_CELL_COUNT,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
  WORKER_LIMITS,
} from '../../src/modules/reports/parser/limits.js'
import { createReportParser } from '../../src/modules/reports/parser/parse-report.js'
import { assertWorkbookSize } from '../../src/modules/reports/parser/workbook-size.js'
import { createEditedWorkbook, createWorkbook, HEADERS, parseContent } from './support.js'

const workbook = createWorkbook({ Data: [HEADERS, ['ayu', 5, 1]] })

function createCsv(rowCount: number): Buffer {
  return Buffer.from(`${HEADERS}\n${'ayu,5,1\n'.repeat(rowCount)}`)
}

function createEncryptedWorkbook(): Buffer {
  const container = XLSX.CFB.utils.cfb_new()
  XLSX.CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(64))
  return XLSX.CFB.write(container, { type: 'buffer' })
}

/** Returns a workbook whose headers declare `byteCount` as the worksheet's unpacked size. */
function createWorkbookDeclaring(byteCount: number, extraParts = {}): Buffer {
  const content = createEditedWorkbook((xml) => xml + ' '.repeat(2 ** 20), extraParts)
  const path = 'xl/worksheets/sheet1.xml'
  // The offsets from an entry's name back to its size, in the local and the central header.
  content.writeUInt32LE(byteCount, content.indexOf(path) - 8)
  content.writeUInt32LE(byteCount, content.lastIndexOf(path) - 22)
  return content
}

function appendRows(rowsXml: string): Buffer {
  return createEditedWorkbook((xml) => xml.replace('</sheetData>', `${rowsXml}</sheetData>`))
}

describe('file refusals', () => {
  test.each<[string, string, () => string | Buffer]>([
    [
      'a zip bomb under the size limit',
      'report_unpacked_too_large',
      () => createWorkbookDeclaring(50 * 2 ** 20),
    ],
    [
      'a zip bomb beside an incompressible image',
      'report_unpacked_too_large',
      () => createWorkbookDeclaring(50 * 2 ** 20, { '/xl/media/a.png': randomBytes(2 ** 20) }),
    ],
    ['an empty file', 'report_empty', () => ''],
    ['headers alone', 'report_empty', () => createCsv(0)],
    ['a PDF', 'report_unsupported_format', () => '%PDF-1.7\n1 0 obj\n'],
    ['a web page', 'report_unsupported_format', () => '<!doctype html>\n<p>Sign in</p>'],
    ['an image', 'report_unsupported_format', () => Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
    [
      'an ODS file',
      'report_unsupported_format',
      () => XLSX.write(XLSX.read(workbook), { type: 'buffer', bookType: 'ods' }),
    ],
    ['an encrypted workbook', 'report_password_protected', createEncryptedWorkbook],
    ['a truncated workbook', 'report_corrupt', () => workbook.subarray(0, 2_000)],
    ['an unclosed quote', 'report_unbalanced_quote', () => `${HEADERS}\n"ayu,5,1\nbayu,6,1`],
    [
      'rows of two months',
      'report_several_months',
      () => `data month,${HEADERS}\n202611,a,5,1\n202612,b,6,1`,
    ],
    ['50,001 rows', 'report_too_many_rows', () => createCsv(MAX_ROW_COUNT + 1)],
    [
      '60,000 worksheet rows',
      'report_too_many_rows',
      () => appendRows('<row><c><v>1</v></c></row>'.repeat(60_000)),
    ],
    ['201 columns', 'report_too_many_columns', () => `${HEADERS}${',x'.repeat(198)}\nayu,5,1`],
    [
      'a cell in the last column',
      'report_too_many_columns',
      () => appendRows('<row r="9"><c r="XFD9"><v>1</v></c></row>'),
    ],
    [
      'a huge declared range',
      'report_range_too_large',
      () => createEditedWorkbook((xml) => xml.replace('A1:C2', 'A1:XFD1048576')),
    ],
    [
      'a zip bomb',
      'report_unpacked_too_large',
      () => createWorkbookDeclaring(MAX_UNPACKED_BYTES + 1),
    ],
    [
      'a zip bomb that declares a small size',
      'report_corrupt',
      () => createWorkbookDeclaring(1_000),
    ],
    ['a zip bomb that declares no size', 'report_corrupt', () => createWorkbookDeclaring(0)],
  ])('%s is refused as %s', async (_name, code, createContent) => {
    await expect(parseContent(createContent())).rejects.toMatchObject({ status: 422, code })
  })

  test('exactly 50,000 rows are read', async () => {
    expect((await parseContent(createCsv(MAX_ROW_COUNT))).rows).toHaveLength(MAX_ROW_COUNT)
  })

  test('a file with random bytes changed is read or refused, and never crashes the parser', async () => {
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 40 })
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(workbook, createCsv(4)), edits, async (original, edits) => {
        const content = Buffer.from(original)
        for (const [offset, byte] of edits) content[offset % content.length] = byte
        await parseContent(content).catch((error) => expect(error).toBeInstanceOf(ApiError))
      }),
      { numRuns: 400 },
    )
  })
})

describe('the cell limit', () => {
  const createPart = (path: string, cellCount: number) => ({
    path,
    content: Buffer.from('<c><v></v></c>'.repeat(cellCount)),
  })
  const fullSheet = createPart('xl/worksheets/sheet1.xml', MAX_CELL_COUNT)

  test('admits a workbook with exactly that many cells', () => {
    expect(() => assertWorkbookSize([fullSheet])).not.toThrow()
  })

  test('counts all parts together', () => {
    expect(() => assertWorkbookSize([fullSheet, createPart('xl/other.xml', 1)])).toThrow(
      expect.objectContaining({ code: 'report_too_many_cells' }),
    )
  })
})

describe('worker limits', () => {
  const request = { content: createCsv(1), knownMappings: {} }

  test('a parse past the timeout is refused', async () => {
    const { parseReport } = createReportParser({ ...WORKER_LIMITS, timeoutMs: 1 })
    await expect(parseReport(request)).rejects.toMatchObject({ code: 'report_parse_timeout' })
  })

  test('a parse past the heap limit is refused, and the next file is read', async () => {
    const { parseReport } = createReportParser({
      ...WORKER_LIMITS,
      maxHeapMegabytes: 64,
      maxWorkerCount: 1,
    })
    const content = Buffer.from(`${HEADERS}\n${`${'12,'.repeat(130)}1\n`.repeat(MAX_ROW_COUNT)}`)
    await expect(parseReport({ ...request, content })).rejects.toMatchObject({
      code: 'report_out_of_memory',
    })
    expect((await parseReport(request)).rows).toHaveLength(1)
  })

  test('files wait for a worker until the queue is full', async () => {
    const { parseReport } = createReportParser({
      ...WORKER_LIMITS,
      maxWorkerCount: 1,
      maxQueuedCount: 1,
    })
    expect(await Promise.allSettled([request, request, request].map(parseReport))).toMatchObject([
      { status: 'fulfilled' },
      { status: 'fulfilled' },
      { reason: { status: 503, code: 'report_parser_busy' } },
    ])
  })
})
