import { eq, sql } from 'drizzle-orm'
import { runInTransaction, type Context } from '../../context.js'
import { acquireAdvisoryLock } from '../../db/advisory-lock.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { getFirstRow } from '../../db/rows.js'
import { selectAgencyNets } from '../withdrawals/available-net.js'
import { owedSnapshots, wallets } from './tables.js'

type WalletSummary = { balanceIdr: bigint; owedIdr: bigint }

const summaryQuery = definePreparedQuery('wallet_summary', (db) =>
  db
    .select({ balanceIdr: wallets.balanceIdr, owedIdr: owedSnapshots.owedIdr })
    .from(wallets)
    .innerJoin(owedSnapshots, eq(owedSnapshots.agencyId, wallets.agencyId))
    .where(eq(wallets.agencyId, sql.placeholder('agencyId'))),
)

/** Keeps a rebuild from storing an amount that misses the writes of an uncommitted transaction. */
function lockSnapshot(context: Context, agencyId: string): Promise<void> {
  return acquireAdvisoryLock(context.db, `owed-snapshot:${agencyId}`)
}

async function rebuildSnapshot(context: Context, agencyId: string): Promise<WalletSummary> {
  await lockSnapshot(context, agencyId)
  // A concurrent request may have rebuilt the snapshot while this one waited for the lock.
  const [summary] = await summaryQuery(context.db).execute({ agencyId })
  if (summary) return summary
  await context.db.execute(sql`
    insert into ${owedSnapshots} (agency_id, owed_idr)
    select ${agencyId}, coalesce(sum(available_net_idr), 0)
    from (${selectAgencyNets(agencyId)}) as nets
    where available_net_idr > 0
  `)
  return getFirstRow(await summaryQuery(context.db).execute({ agencyId }))
}

/** Returns the balance, and as `owedIdr` the sum of the agency's positive available nets. */
export async function getWalletSummary(context: Context, agencyId: string): Promise<WalletSummary> {
  const [summary] = await summaryQuery(context.db).execute({ agencyId })
  return summary ?? runInTransaction(context, (context) => rebuildSnapshot(context, agencyId))
}

/** Call this or `reduceOwedAmount` in every transaction that changes a creator's available net. */
export async function invalidateOwedAmount(context: Context, agencyId: string): Promise<void> {
  await lockSnapshot(context, agencyId)
  await context.db.delete(owedSnapshots).where(eq(owedSnapshots.agencyId, agencyId))
}

/** Subtracts payments that total `paidIdr`. None of them may exceed its creator's available net. */
export async function reduceOwedAmount(
  context: Context,
  agencyId: string,
  paidIdr: bigint,
): Promise<void> {
  await lockSnapshot(context, agencyId)
  await context.db
    .update(owedSnapshots)
    .set({ owedIdr: sql`${owedSnapshots.owedIdr} - ${paidIdr}` })
    .where(eq(owedSnapshots.agencyId, agencyId))
}
