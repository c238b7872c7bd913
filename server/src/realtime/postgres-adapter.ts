import { createAdapter } from '@socket.io/postgres-adapter'
import pg from 'pg'
import type { Logger } from 'pino'
import { createPool } from '../db/client.js'

const CONNECTION_TIMEOUT_MS = 10_000
const KEEP_ALIVE_DELAY_MS = 30_000

export type PostgresAdapter = {
  factory: ReturnType<typeof createAdapter>
  closeConnections: () => Promise<void>
}

/**
 * Gives the adapter two connections of its own. With the shared pool, concurrent NOTIFYs would
 * reorder messages, and every lost listener would leak a slot, since the adapter never releases it.
 * `onReconnect` runs when the listener has reconnected; messages sent meanwhile are lost.
 */
export function createPostgresAdapter(
  databaseUrl: string,
  logger: Logger,
  onReconnect: () => void,
): PostgresAdapter {
  const publisherPool = createPool(databaseUrl, 1, logger)
  const logError = (error: Error): void => logger.warn({ err: error }, 'Socket adapter error')
  let listener: pg.Client | undefined

  async function connectListener(): Promise<pg.PoolClient> {
    const isReconnection = listener !== undefined
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'sanggar_socket_listener',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    })
    listener = client.on('error', logError)
    await client.connect()
    // `drain` follows the adapter's LISTEN, the only statement on this connection.
    if (isReconnection) client.once('drain', onReconnect)
    return Object.assign(client, { release: () => void client.end() })
  }

  const connections = { connect: connectListener, query: publisherPool.query.bind(publisherPool) }
  return {
    factory: createAdapter(connections as pg.Pool, { errorHandler: logError }),
    closeConnections: () => publisherPool.end(),
  }
}
