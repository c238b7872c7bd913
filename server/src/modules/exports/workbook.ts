import writeExcelFile, {
  type CellObject,
  type Feature,
  type FileContent,
  type Row,
} from 'write-excel-file/node'
import { COLORS } from './colors.js'
import type { DocumentHeader } from './document-header.js'
import { EXPORT_TEXTS } from './texts.js'

const NUMBER_FORMATS = {
  integer: '#,##0',
  hours: '#,##0.00',
  percent: '0.00%',
  rupiah: '"Rp "#,##0;-"Rp "#,##0',
  rate: '"Rp "#,##0.00##',
  dateTime: 'yyyy-mm-dd hh:mm',
}

type Format = keyof typeof NUMBER_FORMATS | 'text'
type Value = string | number | bigint | Date | null

export type Column<Item> = {
  title: string
  width: number
  format: Format
  getValue: (item: Item) => Value
  isSummed?: boolean
}

export type SummaryLine = { label: string; value: Value; format: Format; isTotal?: boolean }

export type Worksheet = {
  sheet: string
  data: Row[]
  columns: { width: number }[]
  stickyRowsCount?: number
  showGridLines?: boolean
  orientation?: 'landscape'
}

const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: COLORS.inverseText,
  backgroundColor: COLORS.text,
  alignVertical: 'center',
  wrap: true,
  height: 32,
} as const
const TOTAL_STYLE = {
  fontWeight: 'bold',
  backgroundColor: COLORS.surfaceMuted,
  height: 20,
  alignVertical: 'center',
} as const

/** Text is a string cell with the Text format, so it is not a formula even after it is edited. */
function createCell(value: Value, format: Format): CellObject {
  if (value === null) return {}
  if (typeof value === 'string') return { value, type: String, format: '@' }
  const cellValue = typeof value === 'bigint' ? Number(value) : value
  return {
    value: cellValue,
    format: format === 'text' ? undefined : NUMBER_FORMATS[format],
    align: getAlignment(format),
  }
}

function getAlignment(format: Format): 'left' | 'right' {
  return format === 'text' || format === 'dateTime' ? 'left' : 'right'
}

function createTitleRows(title: string, documentHeader: DocumentHeader): Row[] {
  const { agencyName, periodText, issuedText, notice } = documentHeader
  const createRow = (text: string, style: Omit<CellObject, 'value' | 'type'>): Row => [
    { ...createCell(text, 'text'), ...style },
  ]
  return [
    createRow(`${title} · ${periodText}`, { fontSize: 16, fontWeight: 'bold', height: 26 }),
    createRow(`${agencyName} · ${issuedText}`, { textColor: COLORS.textSecondary }),
    notice ? createRow(notice, { textColor: COLORS.warning, fontWeight: 'bold' }) : [],
  ]
}

export function createSummarySheet(
  title: string,
  documentHeader: DocumentHeader,
  groups: SummaryLine[][],
): Worksheet {
  const createRow = ({ label, value, format, isTotal }: SummaryLine): Row => {
    const style = isTotal
      ? TOTAL_STYLE
      : ({
          height: 20,
          alignVertical: 'center',
          bottomBorderStyle: 'thin',
          bottomBorderColor: COLORS.border,
        } as const)
    return [createCell(label, 'text'), createCell(value, format)].map((cell) => ({
      ...cell,
      ...style,
    }))
  }
  return {
    sheet: EXPORT_TEXTS[documentHeader.language].summary,
    data: [
      ...createTitleRows(title, documentHeader),
      ...groups.flatMap((lines) => [...lines.map(createRow), []]),
    ],
    columns: [{ width: 46 }, { width: 26 }],
    showGridLines: false,
  }
}

/** Totals are values, because the previewers of phones and chat apps do not evaluate formulas. */
export function createTableSheet<Item>(
  title: string,
  documentHeader: DocumentHeader,
  columns: Column<Item>[],
  items: Item[],
): Worksheet {
  const headerRow = columns.map((column) => ({
    value: column.title,
    align: getAlignment(column.format),
    ...HEADER_STYLE,
  }))
  const totalRow = columns.map(({ getValue, format, isSummed }, index) => {
    const label = index === 0 ? EXPORT_TEXTS[documentHeader.language].total : null
    const value = isSummed ? items.reduce((sum, item) => sum + Number(getValue(item)), 0) : label
    return { ...createCell(value, format), ...TOTAL_STYLE }
  })
  const topRows = [...createTitleRows(title, documentHeader), headerRow]
  const itemRows = items.map((item) =>
    columns.map(({ getValue, format }) => createCell(getValue(item), format)),
  )
  return {
    sheet: title,
    data: [...topRows, ...itemRows, totalRow],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: topRows.length,
    orientation: 'landscape',
  }
}

export function createAmountColumn<Item>(
  title: string,
  getValue: (item: Item) => bigint | null,
): Column<Item> {
  return { title, width: 19, format: 'rupiah', getValue, isSummed: true }
}

/** Makes a printed sheet one page wide, for which the writer has no option. */
const FIT_TO_PAGE_WIDTH: Feature<FileContent | string> = {
  files: {
    transform: {
      'xl/worksheets/sheet{id}.xml': {
        transform: (xml) =>
          xml
            .replace(/<worksheet[^>]*>/, '$&<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>')
            .replace('<pageSetup ', '$&fitToHeight="0" '),
      },
    },
  },
}

export function writeWorkbook(sheets: Worksheet[]): Promise<Buffer> {
  return writeExcelFile(sheets, {
    fontFamily: 'Arial',
    fontSize: 10,
    features: [FIT_TO_PAGE_WIDTH],
  }).toBuffer()
}
