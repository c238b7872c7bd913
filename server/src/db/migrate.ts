import { fileURLToPath } from 'node:url'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { runMigrations } from 'graphile-worker'
import pg from 'pg'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url))

/** Applies the application's and the job queue's migrations. Concurrent callers run in turn. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl)
  await client.connect()
  try {
    await client.query("select pg_advisory_lock(hashtext('sanggar-migrations'))")
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY })
    await runMigrations({ connectionString: databaseUrl })
  } finally {
    await client.end()
  }
}
