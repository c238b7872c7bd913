import type { Pool } from 'pg'
import type { Logger } from 'pino'
import type { Config } from './config.js'
import type { Database } from './db/client.js'
import type { Clock } from './lib/clock.js'
import { bufferPublisher, type Publisher } from './realtime/publisher.js'

/** The first parameter of every service function. */
export type Context = {
  config: Config
  /** The open transaction inside `runInTransaction`, otherwise the pool. */
  db: Database
  pool: Pool
  clock: Clock
  logger: Logger
  publisher: Publisher
}

/**
 * Runs `work` in a transaction, or in a savepoint if `context` is already in one.
 * Realtime messages that `work` publishes are sent after the outermost commit.
 */
export async function runInTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const { publisher, flush } = bufferPublisher(context.publisher)
  const result = await context.db.transaction((db) => work({ ...context, db, publisher }))
  flush()
  return result
}
