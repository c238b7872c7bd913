import { readDatabaseUrl } from '../config.js'
import { migrateDatabase } from '../db/migrate.js'
import { runCommand } from './run-command.js'

runCommand(async () => {
  await migrateDatabase(readDatabaseUrl(process.env))
  console.log('The database is up to date.')
})
