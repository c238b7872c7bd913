import type { Month } from '../../../lib/months.js'

export const REPORT_FIELDS = [
  'handle',
  'diamonds',
  'duration',
  'validDays',
  'externalId',
  'displayName',
  'period',
] as const

export type ReportField = (typeof REPORT_FIELDS)[number]

export type ColumnMapping = {
  /** The zero-based index in `headers` of each field's column, or null if none feeds it. */
  columns: Record<ReportField, number | null>
  /** The unit of a duration cell that is a bare number. */
  durationUnit: 'hours' | 'minutes'
}

export const CELL_PROBLEM_CODES = ['missing', 'negative', 'unreadable', 'ambiguous'] as const

export type CellProblem = {
  code: (typeof CELL_PROBLEM_CODES)[number]
  field: ReportField
  /** The cell's address, such as `C7`. */
  cell: string
  text: string
}

/** A data row. A value is null if its column is not mapped or its cell has a problem. */
export type ParsedRow = {
  /** The row's number as a spreadsheet shows it. */
  rowNumber: number
  externalId: string | null
  handle: string | null
  displayName: string | null
  diamonds: number | null
  liveMinutes: number | null
  validDays: number | null
  problem: CellProblem | null
}

export type ParsedReport = {
  headers: string[]
  /** One example value per header, for the mapping step. */
  sampleValues: string[]
  /** Equal for files with the same headers. A remembered mapping is stored under it. */
  headerSignature: string
  mapping: ColumnMapping
  /** Those of handle, diamonds and duration that have no column. If any, `rows` is empty. */
  missingFields: ReportField[]
  /** Null if the file names no period. */
  period: { month: Month; coveredDayCount: number } | null
  rows: ParsedRow[]
}

export type ParseRequest = {
  content: Buffer
  /** Mappings by header signature. A matching one replaces the detected mapping. */
  knownMappings: Record<string, ColumnMapping>
}
