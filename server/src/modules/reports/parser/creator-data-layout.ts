import { parseDuration } from './durations.js'
import { parseCount } from './numbers.js'
import { parsePeriod } from './periods.js'
import { getCellText, type SheetRow } from './sheet.js'
import { REPORT_FIELDS, type ColumnMapping } from './types.js'

/** Backstage's "Creator data" keeps these positions in every language. */
const COLUMNS = {
  period: 0,
  externalId: 1,
  handle: 2,
  diamonds: 7,
  duration: 8,
  validDays: 9,
  displayName: null,
}
const SAMPLE_ROW_COUNT = 20

function hasCreatorDataShape({ cells }: SheetRow): boolean {
  return (
    parsePeriod(cells[COLUMNS.period]) !== null &&
    typeof parseCount(cells[COLUMNS.diamonds]) === 'number' &&
    typeof parseCount(cells[COLUMNS.validDays]) === 'number' &&
    typeof parseDuration(cells[COLUMNS.duration], 'hours') === 'number' &&
    /\p{L}/u.test(getCellText(cells[COLUMNS.duration]))
  )
}

/** Maps by position if most rows look like "Creator data" and no matched header disagrees. */
export function applyCreatorDataLayout(mapping: ColumnMapping, rows: SheetRow[]): ColumnMapping {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT)
  const isCreatorData =
    sample.filter(hasCreatorDataShape).length * 2 >= Math.max(sample.length, 1) &&
    REPORT_FIELDS.every((field) => [null, COLUMNS[field]].includes(mapping.columns[field]))
  return isCreatorData ? { columns: { ...COLUMNS }, durationUnit: 'hours' } : mapping
}
