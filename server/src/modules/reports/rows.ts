import { and, eq, gt, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { unnestRows } from '../../db/unnest.js'
import { CHUNK_SIZE, mapInChunks, selectInChunks, splitIntoChunks } from '../../lib/chunks.js'
import type { ParsedRow } from './parser/types.js'
import type { CheckedRow, ReportRow } from './row-checks.js'
import { reportRows } from './tables.js'

export function toReportRows(parsedRows: ParsedRow[]): Promise<ReportRow[]> {
  // `Object.assign` is several times faster here than rest and spread.
  return mapInChunks(parsedRows, (row) =>
    Object.assign({ cellProblem: row.problem, linkedCreatorId: null }, row),
  )
}

export function loadRows(context: Context, importId: string): Promise<ReportRow[]> {
  return selectInChunks<ReportRow>(async (lastRow) => {
    const rows = await context.db
      .select()
      .from(reportRows)
      .where(
        and(eq(reportRows.importId, importId), gt(reportRows.rowNumber, lastRow?.rowNumber ?? 0)),
      )
      .orderBy(reportRows.rowNumber)
      .limit(CHUNK_SIZE)
    return rows.map((row) => {
      const { creatorId, problemCode, relatedRowNumber } = row
      return Object.assign(row, { storedOutcome: { creatorId, problemCode, relatedRowNumber } })
    })
  })
}

function isOutcomeStored({ row: { storedOutcome }, outcome }: CheckedRow): boolean {
  return (
    storedOutcome?.creatorId === outcome.creatorId &&
    storedOutcome.problemCode === outcome.problemCode &&
    storedOutcome.relatedRowNumber === outcome.relatedRowNumber
  )
}

/** Inserts the new ones of `checkedRows`, and updates those whose outcome has changed. */
export async function saveRows(
  context: Context,
  importId: string,
  checkedRows: CheckedRow[],
): Promise<void> {
  for (const chunk of splitIntoChunks(checkedRows.filter((row) => !isOutcomeStored(row)))) {
    const records = chunk.map(({ row, outcome }) =>
      Object.assign({}, row, outcome, {
        cellProblemJson: row.cellProblem && JSON.stringify(row.cellProblem),
      }),
    )
    const values = unnestRows(records, {
      rowNumber: 'int',
      externalId: 'text',
      handle: 'text',
      displayName: 'text',
      diamonds: 'bigint',
      liveMinutes: 'bigint',
      validDays: 'bigint',
      cellProblemJson: 'jsonb',
      linkedCreatorId: 'uuid',
      creatorId: 'uuid',
      problemCode: 'text',
      relatedRowNumber: 'int',
    })
    await context.db.execute(sql`
      insert into ${reportRows} (
        import_id, row_number, external_id, handle, display_name, diamonds, live_minutes,
        valid_days, cell_problem, linked_creator_id, creator_id, problem_code, related_row_number
      )
      select ${importId}, * from ${values}
      on conflict (import_id, row_number) do update set
        creator_id = excluded.creator_id,
        problem_code = excluded.problem_code,
        related_row_number = excluded.related_row_number`)
  }
}
