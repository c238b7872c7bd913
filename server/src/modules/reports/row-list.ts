import { and, eq } from 'drizzle-orm'
import * as XLSX from 'xlsx'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { createKeyset, type Page } from '../../http/pagination.js'
import { creators } from '../creators/tables.js'
import type { ColumnMapping, ReportField } from './parser/types.js'
import type { RowProblemCode } from './row-checks.js'
import type { rowOutput, rowsQuery } from './schemas.js'
import { reportRows, type ReportImport } from './tables.js'

type RowOutput = z.input<typeof rowOutput>

const FILTER_CONDITIONS = {
  all: undefined,
  problems: eq(reportRows.sortGroup, 0),
  ready: eq(reportRows.sortGroup, 1),
}

const LIMIT_PROBLEM_FIELDS: Partial<Record<RowProblemCode, ReportField>> = {
  too_many_hours: 'duration',
  too_many_days: 'validDays',
}

function describeProblem(
  row: typeof reportRows.$inferSelect,
  mapping: ColumnMapping,
): RowOutput['problem'] {
  const { problemCode: code, cellProblem, relatedRowNumber } = row
  if (code === null) return null
  if (code === cellProblem?.code) return { ...cellProblem, relatedRowNumber }
  const field = LIMIT_PROBLEM_FIELDS[code] ?? 'handle'
  const cell = XLSX.utils.encode_col(mapping.columns[field] ?? 0) + row.rowNumber
  return { code, field, cell, text: null, relatedRowNumber }
}

/** Lists the rows with problems first, each group in the file's order. */
export async function listRows(
  context: Context,
  report: ReportImport,
  query: z.output<typeof rowsQuery>,
): Promise<Page<RowOutput>> {
  const keyset = createKeyset(query, 'asc', [reportRows.sortGroup, reportRows.rowNumber])
  const records = await context.db
    .select({ row: reportRows, creator: { id: creators.id, handle: creators.handle } })
    .from(reportRows)
    .leftJoin(creators, eq(creators.id, reportRows.creatorId))
    .where(and(eq(reportRows.importId, report.id), FILTER_CONDITIONS[query.filter], keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  const rows = records.map(({ row, creator }) => ({
    ...row,
    creator,
    isLinked: row.linkedCreatorId !== null,
    problem: describeProblem(row, report.layout.mapping),
  }))
  return keyset.toPage(rows, (row) => [row.sortGroup, row.rowNumber])
}
