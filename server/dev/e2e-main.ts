import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'
import express from 'express'
import { runCommand } from '../src/cli/run-command.js'
import { migrateDatabase } from '../src/db/migrate.js'
import { createLogger } from '../src/lib/logger.js'
import { DEV_PLATFORM_API_KEY } from './credentials.js'
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from './databases.js'
import { seedDemoDataIfEmpty } from './demo/seed.js'
import { startEnvironment } from './environment.js'

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url))

// The backend of one Playwright worker: a temporary database, free ports and the exported preview.
// It sends its addresses to the parent process, and stops when the parent disconnects.
runCommand(async () => {
  const databaseName = `sanggar_e2e_${process.pid}`
  const databaseUrl = getDatabaseUrl(databaseName)
  await createDatabaseIfMissing(databaseName)
  await migrateDatabase(databaseUrl)
  const environment = await startEnvironment({
    databaseUrl,
    host: '127.0.0.1',
    apiPort: 0,
    simulatorPort: 0,
    logger: createLogger('error'),
    runsJobs: true,
  })
  await seedDemoDataIfEmpty(environment.context)

  const previewServer = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(0, '127.0.0.1')
  await once(previewServer, 'listening')

  process.send?.({
    apiUrl: environment.url,
    simulatorUrl: environment.simulator.url,
    previewUrl: `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`,
    platformKey: DEV_PLATFORM_API_KEY,
  })
  await once(process, 'disconnect')
  await environment.stop()
  await dropDatabase(databaseName)
  process.exit()
})
