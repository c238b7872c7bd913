import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { RequestHandler } from 'express'
import type { Logger } from 'pino'
import { createApp } from './app.js'
import type { Config } from './config.js'
import type { Context } from './context.js'
import { createDatabase, createPool } from './db/client.js'
import { startWorker } from './jobs/worker.js'
import type { Clock } from './lib/clock.js'
import { jobs } from './modules/index.js'
import {
  authenticateSockets,
  createSocketPublisher,
  SocketServer,
} from './realtime/socket-server.js'

/** Longer than a proxy's usual 60 s, so that it never reuses a connection as the server closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000

export type ServerOptions = {
  config: Config
  clock: Clock
  logger: Logger
  middleware?: RequestHandler[]
  runsJobs?: boolean
}

export type RunningServer = { context: Context; port: number; stop: () => Promise<void> }

export async function startServer({
  config,
  clock,
  logger,
  middleware,
  runsJobs = true,
}: ServerOptions): Promise<RunningServer> {
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger)
  const io = new SocketServer(config.DATABASE_URL, logger)
  const context: Context = {
    config,
    clock,
    logger,
    pool,
    db: createDatabase(pool),
    publisher: createSocketPublisher(io),
  }
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context, middleware),
  )
  authenticateSockets(io, context)
  io.attach(httpServer)
  const worker = runsJobs ? await startWorker(context, jobs) : undefined
  await once(httpServer.listen(config.PORT), 'listening')

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    /** Stops accepting connections, then waits for the requests and jobs in progress. */
    async stop() {
      // A client could otherwise keep sending requests on a connection that is already open.
      httpServer.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      )
      const idleConnectionSweep = setInterval(() => httpServer.closeIdleConnections(), 100)
      await Promise.all([io.close(), worker?.stop()])
      clearInterval(idleConnectionSweep)
      await pool.end()
    },
  }
}
