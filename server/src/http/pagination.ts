import { asc, desc, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { z } from 'zod'
import { ApiError } from './errors.js'
import { createTextInput, idSchema } from './schemas.js'

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(200).default(50),
  cursor: z.string().max(1000).optional(),
})

export type PageQuery = z.output<typeof pageQuery>
export type Page<Item> = { items: Item[]; nextCursor: string | null }
type SortValue = string | number | bigint | Date

export function createPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}

const integerTextSchema = z.string().regex(/^-?\d{1,18}$/)
/** PostgreSQL has no year 0. */
const instantTextSchema = z.iso.datetime().refine((text) => !text.startsWith('0000'))

function getCursorValueSchema(column: PgColumn): z.ZodType<string> {
  if (column.getSQLType() === 'uuid') return idSchema
  if (column.dataType === 'date') return instantTextSchema
  return column.dataType === 'string' ? createTextInput(500, 0) : integerTextSchema
}

function decodeCursor(cursor: string, columns: PgColumn[]): SQL[] {
  const values = new URLSearchParams(Buffer.from(cursor, 'base64url').toString())
  return columns.map((column, index) => {
    const result = getCursorValueSchema(column).safeParse(values.get(String(index)))
    if (!result.success) {
      throw new ApiError(400, 'invalid_request', 'cursor is not valid for this list.')
    }
    const isInteger = column.dataType === 'number' || column.dataType === 'bigint'
    return isInteger ? sql`${result.data}::bigint` : sql`${result.data}`
  })
}

function encodeCursor(values: SortValue[]): string {
  const texts = values.map((value) => (value instanceof Date ? value.toISOString() : String(value)))
  const parameters = new URLSearchParams(
    texts.map((text, index): [string, string] => [String(index), text]),
  )
  return Buffer.from(parameters.toString()).toString('base64url')
}

/**
 * Keyset pagination over the non-null `columns`, the last of which must be unique.
 * Pass `where`, `orderBy` and `limit` to the query, and its rows to `toPage`.
 */
export function createKeyset(query: PageQuery, direction: 'asc' | 'desc', columns: PgColumn[]) {
  const comparison = sql.raw(direction === 'asc' ? '>' : '<')
  return {
    where: query.cursor
      ? sql`${columns} ${comparison} ${decodeCursor(query.cursor, columns)}`
      : undefined,
    orderBy: columns.map((column) => (direction === 'asc' ? asc(column) : desc(column))),
    limit: query.limit + 1,
    toPage<Row>(rows: Row[], getSortValues: (row: Row) => SortValue[]): Page<Row> {
      const items = rows.slice(0, query.limit)
      const lastItem = items.at(-1)
      const hasNextPage = rows.length > query.limit && lastItem !== undefined
      return { items, nextCursor: hasNextPage ? encodeCursor(getSortValues(lastItem)) : null }
    },
  }
}
