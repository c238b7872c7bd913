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
  const httpServer = createServer(createApp(context, middleware))
  authenticateSockets(io, context)
  io.attach(httpServer)
  const worker = runsJobs ? await startWorker(context, jobs) : undefined
  await once(httpServer.listen(config.PORT), 'listening')

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    /** Stops accepting connections, then waits for the requests and jobs in progress. */
    async stop() {
      await Promise.all([io.close(), worker?.stop()])
      await pool.end()
    },
  }
}
