import { sql } from 'drizzle-orm'
import { expect, vi } from 'vitest'
import { runInTransaction, type Context } from '../../src/context.js'
import { lockWallet } from '../../src/modules/wallet/ledger.js'
import type { TestServer } from './test-server.js'

async function countBlockedConnections(server: TestServer): Promise<number> {
  const { rows } = await server.context.db.execute(sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`)
  return rows.length
}

type Operation<Result> = () => PromiseLike<Result>

/** Keeps the transaction of `prepare` open until all `operations`, started in order, are blocked. */
export async function runDuringTransaction<Result>(
  server: TestServer,
  prepare: (context: Context) => Promise<unknown>,
  operations: Operation<Result>[],
): Promise<Result[]> {
  const results: Promise<Result>[] = []
  await runInTransaction(server.context, async (context) => {
    await prepare(context)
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

/**
 * Holds the agency's wallet lock until all `operations`, started in order, are blocked.
 * An operation that reads before it locks then acts on stale data on every run.
 */
export function runContended<Result>(
  server: TestServer,
  agencyId: string,
  operations: Operation<Result>[],
): Promise<Result[]> {
  return runDuringTransaction(server, (context) => lockWallet(context, agencyId), operations)
}

/**
 * Blocks the first of `operations` at its audit entry, after its writes and before its commit, and
 * starts the others meanwhile. One that takes no wallet lock then acts on stale data on every run.
 * The first operation must be one that succeeds, because a refusal writes no audit entry.
 */
export function runOverlapping<Result>(
  server: TestServer,
  operations: Operation<Result>[],
): Promise<Result[]> {
  const lockAuditLog = ({ db }: Context) => db.execute(sql`lock table audit_entries in share mode`)
  return runDuringTransaction(server, lockAuditLog, operations)
}
