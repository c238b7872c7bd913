import { deserialize, serialize } from 'node:v8'
import { sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { ApiError } from '../../http/errors.js'
import type { Page, PageQuery } from '../../http/pagination.js'

const PAGE_SIZE = 1_000
export const MAX_EXPORT_ROW_COUNT = 100_000

/** Serialised pages of `Row`. A worker receives them as bytes, which is cheap for the sender. */
export type SerializedRows<Row> = { pages: Uint8Array[]; rowType?: Row }

/** Runs `read` on one snapshot of the database, so that an export's totals equal its rows. */
export function readSnapshot<Result>(
  context: Context,
  read: (context: Context) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction((db) => read({ ...context, db }), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  })
}

/**
 * Refuses while another workbook of the agency is being read. A large one holds its connection for
 * seconds, so concurrent ones would exhaust the pool. Call it inside `readSnapshot`.
 */
export async function acquireWorkbookLock(context: Context, agencyId: string): Promise<void> {
  const { rows } = await context.db.execute<{ is_acquired: boolean }>(sql`
    select pg_try_advisory_xact_lock(hashtextextended(${`workbook:${agencyId}`}, 0)) as is_acquired`)
  if (!getFirstRow(rows).is_acquired) {
    throw new ApiError(503, 'export_unavailable', 'Another workbook of this agency is being read.')
  }
}

/** Reads a whole list a page at a time, so that no single step blocks the event loop. */
export async function serializeRows<Row>(
  getPage: (query: PageQuery) => Promise<Page<Row>>,
): Promise<SerializedRows<Row>> {
  const pages: Uint8Array[] = []
  let cursor: string | undefined
  do {
    if (pages.length * PAGE_SIZE >= MAX_EXPORT_ROW_COUNT) {
      const message = `The export has more than ${MAX_EXPORT_ROW_COUNT} rows.`
      throw new ApiError(422, 'export_too_large', message, { maxRowCount: MAX_EXPORT_ROW_COUNT })
    }
    const page = await getPage({ limit: PAGE_SIZE, cursor })
    pages.push(serialize(page.items))
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return { pages }
}

export function deserializeRows<Row>({ pages }: SerializedRows<Row>): Row[] {
  return pages.flatMap((page) => deserialize(page) as Row[])
}
