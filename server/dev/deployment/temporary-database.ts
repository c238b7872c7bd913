import { randomBytes } from 'node:crypto'
import pg from 'pg'
import { migrateDatabase } from '../../src/db/migrate.js'
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../databases.js'

export type TemporaryDatabase = { url: string; pool: pg.Pool; drop: () => Promise<void> }

export async function createTemporaryDatabase({
  isMigrated = true,
} = {}): Promise<TemporaryDatabase> {
  const name = `sanggar_temporary_${randomBytes(6).toString('hex')}`
  const url = getDatabaseUrl(name)
  await createDatabaseIfMissing(name)
  if (isMigrated) await migrateDatabase(url)
  // A drill restarts PostgreSQL, which ends the pool's idle connections.
  const pool = new pg.Pool({ connectionString: url }).on('error', () => {})
  return { url, pool, drop: () => pool.end().then(() => dropDatabase(name)) }
}
