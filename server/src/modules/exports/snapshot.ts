import { deserialize, serialize } from 'node:v8'
import type { Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import type { Page, PageQuery } from '../../http/pagination.js'

const PAGE_SIZE = 1_000
export const MAX_EXPORT_ROW_COUNT = 100_000

/** Serialised pages of `Row`. A worker receives them as bytes, which is cheap for the sender. */
export type PackedRows<Row> = { pages: Uint8Array[]; rowType?: Row }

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

/** Reads a whole list a page at a time, so that no single step blocks the event loop. */
export async function packRows<Row>(
  getPage: (query: PageQuery) => Promise<Page<Row>>,
): Promise<PackedRows<Row>> {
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

export function unpackRows<Row>({ pages }: PackedRows<Row>): Row[] {
  return pages.flatMap((page) => deserialize(page) as Row[])
}
