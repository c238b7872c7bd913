import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import pg from 'pg'
import type { Logger } from 'pino'

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
  })
  // An `error` event without a listener, on the pool or on a checked-out client, ends the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost')
  pool.on('error', logError)
  pool.on('connect', (client) => client.on('error', logError))
  return pool
}

export function createDatabase(pool: pg.Pool): Database {
  return drizzle(pool, { casing: 'snake_case' })
}
