import * as XLSX from 'xlsx'
import { parseFile } from '../../src/modules/reports/parser/parse-file.js'
import type { ParsedReport, ParseRequest } from '../../src/modules/reports/parser/types.js'

export const HEADERS = ['handle', 'diamonds', 'hours']

export function parseContent(
  content: string | Buffer,
  knownMappings: ParseRequest['knownMappings'] = {},
): Promise<ParsedReport> {
  return parseFile({ content: Buffer.from(content), knownMappings })
}

/** Returns each row as `[handle, diamonds, liveMinutes]`. */
export async function parseValues(content: string | Buffer): Promise<unknown[][]> {
  const { rows } = await parseContent(content)
  return rows.map((row) => [row.handle, row.diamonds, row.liveMinutes])
}

export function createWorkbook(sheets: Record<string, unknown[][]>, hiddenName?: string): Buffer {
  const workbook = XLSX.utils.book_new()
  for (const [name, rows] of Object.entries(sheets)) {
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), name)
    if (name === hiddenName) XLSX.utils.book_set_sheet_visibility(workbook, name, 1)
  }
  return XLSX.write(workbook, { type: 'buffer' })
}

/** Returns a compressed one-row workbook with its worksheet edited by `editXml`, and `extraParts`. */
export function createEditedWorkbook(
  editXml: (xml: string) => string,
  extraParts: Record<string, Buffer> = {},
): Buffer {
  const archive = XLSX.CFB.read(createWorkbook({ Data: [HEADERS, ['ayu', 5, 1]] }), {
    type: 'buffer',
  })
  const path = '/xl/worksheets/sheet1.xml'
  const xml = Buffer.from(XLSX.CFB.find(archive, path).content).toString()
  XLSX.CFB.utils.cfb_add(archive, path, Buffer.from(editXml(xml)))
  for (const [partPath, content] of Object.entries(extraParts)) {
    XLSX.CFB.utils.cfb_add(archive, partPath, content)
  }
  return XLSX.CFB.write(archive, { fileType: 'zip', type: 'buffer', compression: true })
}
