import { sql, type SQL } from 'drizzle-orm'

/** Returns the first row of a statement that always yields one, such as an aggregate or insert. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows
  if (row === undefined) throw new Error('Expected the statement to return a row')
  return row
}

/** Binds `values` as one array parameter, for `unnest` and `any`, whatever its length. */
export function bindArray(
  values: unknown[],
  elementType: 'uuid' | 'text' | 'int' | 'bigint' | 'boolean' | 'jsonb',
): SQL {
  return sql`${sql.param(values)}::${sql.raw(elementType)}[]`
}

/** Returns a LIKE pattern that matches `text` literally, anywhere in the value. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`
}
