import { sql } from 'drizzle-orm'
import type { Database } from './client.js'

/** Waits for the lock named `key`, and holds it until the transaction `db` ends. */
export async function acquireAdvisoryLock(db: Database, key: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`)
}
