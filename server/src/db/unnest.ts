import { sql, type SQL } from 'drizzle-orm'
import { bindArray } from './rows.js'

type ElementType = Parameters<typeof bindArray>[1]

/** Returns an `unnest(...)` over `rows` with one column per key of `columnTypes`, in that order. */
export function unnestRows<Row>(
  rows: Row[],
  columnTypes: { [Field in keyof Row]?: ElementType },
): SQL {
  const columns = Object.entries(columnTypes) as [keyof Row, ElementType][]
  const arrays = columns.map(([field, elementType]) =>
    bindArray(
      rows.map((row) => row[field]),
      elementType,
    ),
  )
  return sql`unnest(${sql.join(arrays, sql`, `)})`
}
