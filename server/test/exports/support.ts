import type { Test } from 'supertest'
import * as XLSX from 'xlsx'

export async function downloadFile(request: Test): Promise<Buffer> {
  return (await request.responseType('blob').expect(200)).body
}

export async function downloadWorkbook(request: Test): Promise<XLSX.WorkBook> {
  return XLSX.read(await downloadFile(request), { cellNF: true })
}

/** Returns the rows below the title rows, keyed by header. The last one is the total. */
export function readTable(workbook: XLSX.WorkBook, name: string): Record<string, unknown>[] {
  return XLSX.utils.sheet_to_json(workbook.Sheets[name]!, { range: 3 })
}

export function readSummary(workbook: XLSX.WorkBook): Record<string, unknown> {
  const sheet = workbook.Sheets[workbook.SheetNames[0]!]!
  const options = { header: 1, range: 3, blankrows: false }
  return Object.fromEntries(XLSX.utils.sheet_to_json<[string, unknown]>(sheet, options))
}
