import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import { runOnce } from 'graphile-worker'
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest'
import { DEV_PLATFORM_API_KEY } from '../../dev/credentials.js'
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js'
import {
  startEnvironment,
  type Environment,
  type EnvironmentOptions,
} from '../../dev/environment.js'
import { createWorkerOptions } from '../../src/jobs/worker.js'
import { createLogger } from '../../src/lib/logger.js'
import { jobs } from '../../src/modules/index.js'
import { saveDiamondRate } from '../../src/modules/pricing/service.js'
import { createClient, type Client } from './client.js'
import { expectInvariantsToHold } from './invariants.js'

/** The server's time at the start of every test: 10 January 2027, 12:00 in Jakarta. */
export const TEST_TIME = '2027-01-10T05:00:00Z'

export type TestServer = Environment & {
  clock: Environment['simulator']['clock']
  anonymous: Client
  platform: Client
  /** Runs the queued jobs, delayed ones included, until none is due. */
  runJobs: () => Promise<void>
}

/**
 * Gives the calling test file a server on its own database, with a rate of Rp 75 from 2020.
 * The money invariants are checked after every test.
 */
export function useTestServer(options: Partial<EnvironmentOptions> = {}): TestServer {
  const databaseName = `sanggar_test_${randomUUID().replaceAll('-', '')}`
  const server = {} as TestServer

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseName, inject('templateDatabaseName'))
    const environment = await startEnvironment({
      databaseUrl: getDatabaseUrl(databaseName),
      host: '127.0.0.1',
      apiPort: 0,
      simulatorPort: 0,
      logger: createLogger(process.env.LOG_LEVEL ?? 'error'),
      runsJobs: false,
      ...options,
    })
    Object.assign(server, environment, {
      clock: environment.simulator.clock,
      anonymous: createClient(environment.url),
      platform: createClient(environment.url, DEV_PLATFORM_API_KEY),
      async runJobs() {
        await server.context.db.execute(sql`
          select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`)
        await runOnce(createWorkerOptions(server.context, jobs))
      },
    })
    await saveDiamondRate(server.context, '2020-01', 750_000)
  })

  beforeEach(() => {
    server.clock.set(TEST_TIME)
    server.simulator.faultSwitch.set({ kind: 'none' })
  })

  afterEach(() => expectInvariantsToHold(server.context))

  afterAll(async () => {
    await server.stop()
    await dropDatabase(databaseName)
  })

  return server
}
