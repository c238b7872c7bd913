import type { Database } from './client.js'

/**
 * Defines a query that Drizzle builds once per pool or transaction, and that PostgreSQL plans once
 * per connection. `name` must be unique. For the frequent lookups whose plan suits any parameters.
 */
export function definePreparedQuery<Query>(
  name: string,
  buildQuery: (db: Database) => { prepare: (name: string) => Query },
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>()
  return (db) => {
    const query = queries.get(db) ?? buildQuery(db).prepare(name)
    queries.set(db, query)
    return query
  }
}
