import writeXlsxFile from 'write-excel-file/node'
import type { Language } from '../../http/language.js'

const HEADERS: Record<Language, string[]> = {
  en: ['Handle', 'Diamonds', 'Live hours', 'Valid days'],
  id: ['Kreator', 'Berlian', 'Jam live', 'Hari valid'],
}

/** Creates an empty workbook whose headers the parser recognises. */
export function createTemplate(language: Language): Promise<Buffer> {
  const headerRow = HEADERS[language].map((value) => ({ value, fontWeight: 'bold' as const }))
  const columns = [{ width: 28 }, { width: 14 }, { width: 14 }, { width: 14 }]
  return writeXlsxFile([headerRow], { columns, stickyRowsCount: 1 }).toBuffer()
}
