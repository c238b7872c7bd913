import { networkInterfaces } from 'node:os'
import { runCommand } from '../src/cli/run-command.js'
import { migrateDatabase } from '../src/db/migrate.js'
import { createLogger } from '../src/lib/logger.js'
import { createDatabaseIfMissing, getDatabaseUrl } from './databases.js'
import { TEST_LOGINS } from './demo/logins.js'
import { seedDemoDataIfEmpty } from './demo/seed.js'
import { startEnvironment } from './environment.js'

/** Returns this computer's address on the local network, which a phone can reach. */
function findNetworkHost(): string {
  const addresses = Object.values(networkInterfaces()).flat()
  return (
    addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
    'localhost'
  )
}

runCommand(async () => {
  const databaseUrl = getDatabaseUrl()
  await createDatabaseIfMissing(new URL(databaseUrl).pathname.slice(1))
  await migrateDatabase(databaseUrl)
  const environment = await startEnvironment({
    databaseUrl,
    host: process.env.DEV_HOST ?? findNetworkHost(),
    apiPort: 4000,
    simulatorPort: 4001,
    logger: createLogger('warn'),
    runsJobs: true,
    settings: process.env,
  })
  await seedDemoDataIfEmpty(environment.context)
  console.log(`
  API                 ${environment.url}
  Platform simulator  ${environment.simulator.url}

  Test logins, all with the password ${TEST_LOGINS.password}
    ${TEST_LOGINS.ownerEmail}   owner of the demo agency, PIN ${TEST_LOGINS.pin}
    ${TEST_LOGINS.newOwnerEmail}    new owner, with no PIN and no data
    ${TEST_LOGINS.creatorEmail}  a creator, whose sign-in the app refuses
`)
  process.send?.('ready')
})
