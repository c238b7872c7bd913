import { mapInChunks } from '../../lib/chunks.js'
import { matchRow, type CreatorIndex, type Match, type RowIdentity } from './matching.js'
import { CELL_PROBLEM_CODES, type CellProblem, type ParsedRow } from './parser/types.js'

export const ROW_PROBLEM_CODES = [
  ...CELL_PROBLEM_CODES,
  'too_many_hours',
  'too_many_days',
  'conflicting_repeat',
  'identical_repeat',
  'unknown_creator',
  'id_conflict',
  'no_identity',
] as const

export type RowProblemCode = (typeof ROW_PROBLEM_CODES)[number]

export type RowOutcome = {
  creatorId: string | null
  problemCode: RowProblemCode | null
  relatedRowNumber: number | null
}

export type ReportRow = Omit<ParsedRow, 'problem'> &
  RowIdentity & {
    cellProblem: CellProblem | null
    /** Undefined for a row that is not stored yet. */
    storedOutcome?: RowOutcome
  }

export type CheckedRow = { row: ReportRow; match: Match; outcome: RowOutcome }

export type RowRules = { dayCount: number; requiresValidDays: boolean }

/** The first row of one creator, and the first later row that differs from it. */
type RowGroup = { firstRow: ReportRow; differingRow?: ReportRow }

function findValueProblem(row: ReportRow, rules: RowRules): RowProblemCode | null {
  const { cellProblem } = row
  const isOptionalCell =
    cellProblem?.field === 'validDays' && cellProblem.code === 'missing' && !rules.requiresValidDays
  if (cellProblem && !isOptionalCell) return cellProblem.code
  if ((row.liveMinutes ?? 0) > rules.dayCount * 24 * 60) return 'too_many_hours'
  return (row.validDays ?? 0) > rules.dayCount ? 'too_many_days' : null
}

function hasSameValues(first: ReportRow, second: ReportRow): boolean {
  return (
    first.diamonds === second.diamonds &&
    first.liveMinutes === second.liveMinutes &&
    first.validDays === second.validDays &&
    (!first.externalId || !second.externalId || first.externalId === second.externalId)
  )
}

function getGroupKey(row: ReportRow, { creator }: Match): string {
  if (creator) return creator.id
  if (row.externalId) return `id:${row.externalId}`
  return row.handle ? `handle:${row.handle}` : `row:${row.rowNumber}`
}

function getOutcome(row: ReportRow, match: Match, group: RowGroup, rules: RowRules): RowOutcome {
  const createOutcome = (code: RowProblemCode | null, relatedRow?: ReportRow): RowOutcome => ({
    creatorId: match.creator?.id ?? null,
    problemCode: code,
    relatedRowNumber: relatedRow?.rowNumber ?? null,
  })
  const valueProblem = findValueProblem(row, rules)
  if (valueProblem) return createOutcome(valueProblem)
  const { firstRow, differingRow } = group
  if (differingRow) {
    const relatedRow = hasSameValues(row, firstRow) ? differingRow : firstRow
    return createOutcome('conflicting_repeat', relatedRow)
  }
  if (row !== firstRow) return createOutcome('identical_repeat', firstRow)
  return createOutcome(match.failure ?? null)
}

/** Matches each of `rows` to a creator and finds the problem, if any, for which it is skipped. */
export async function checkRows(
  rows: ReportRow[],
  index: CreatorIndex,
  rules: RowRules,
): Promise<CheckedRow[]> {
  const groups = new Map<string, RowGroup>()
  const groupedRows = await mapInChunks(rows, (row) => {
    const match = matchRow(row, index)
    const groupKey = getGroupKey(row, match)
    const group = groups.get(groupKey) ?? { firstRow: row }
    groups.set(groupKey, group)
    if (!hasSameValues(row, group.firstRow)) group.differingRow ??= row
    return { row, match, group }
  })
  return mapInChunks(groupedRows, ({ row, match, group }) => ({
    row,
    match,
    outcome: getOutcome(row, match, group, rules),
  }))
}

/** Returns one row per unknown handle. */
export function listUnknownCreators(matchedRows: Pick<CheckedRow, 'row' | 'match'>[]): ReportRow[] {
  const rowsByHandle = new Map<string, ReportRow>()
  for (const { row, match } of matchedRows) {
    if (match.failure !== 'unknown_creator' || !row.handle) continue
    if (!rowsByHandle.has(row.handle)) rowsByHandle.set(row.handle, row)
  }
  return [...rowsByHandle.values()]
}
