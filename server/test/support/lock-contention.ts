import { sql } from 'drizzle-orm'
import { expect, vi } from 'vitest'
import { runInTransaction } from '../../src/context.js'
import { lockWallet } from '../../src/modules/wallet/ledger.js'
import type { TestServer } from './test-server.js'

async function countBlockedConnections(server: TestServer): Promise<number> {
  const { rows } = await server.context.db.execute(sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`)
  return rows.length
}

/**
 * Holds the agency's wallet lock until all `operations`, started in order, are blocked.
 * An operation that reads before it locks then acts on stale data on every run.
 */
export async function runContended<Result>(
  server: TestServer,
  agencyId: string,
  operations: (() => PromiseLike<Result>)[],
): Promise<Result[]> {
  const results: Promise<Result>[] = []
  await runInTransaction(server.context, async (context) => {
    await lockWallet(context, agencyId)
    for (const startOperation of operations) {
      results.push(Promise.resolve(startOperation()))
      await vi.waitFor(
        async () => expect(await countBlockedConnections(server)).toBe(results.length),
        10_000,
      )
    }
  })
  return Promise.all(results)
}
