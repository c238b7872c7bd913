import { userInfo } from 'node:os'
import pg from 'pg'

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/sanggar_dev'

/** Returns `DATABASE_URL` or the development default, optionally for another database name. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL)
  url.username ||= process.env.PGUSER ?? userInfo().username
  if (databaseName) url.pathname = databaseName
  return url.href
}

async function runAsAdministrator(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'))
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const address = `${client.host}:${client.port}`
    const reason = error.message || error.code
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (${reason}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/sanggar_dev.`,
    )
  })
  try {
    await work(client)
  } finally {
    await client.end()
  }
}

export function createDatabaseIfMissing(name: string, templateName = 'template0'): Promise<void> {
  return runAsAdministrator(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name])
    if (rowCount) return
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
    )
  })
}

export function dropDatabase(name: string): Promise<void> {
  return runAsAdministrator((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  )
}
