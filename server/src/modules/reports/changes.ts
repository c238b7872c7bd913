import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { unnestRows } from '../../db/unnest.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import { CHUNK_SIZE, forEachInChunks, selectInChunks, splitIntoChunks } from '../../lib/chunks.js'
import { maxAmount } from '../../lib/money.js'
import { creators } from '../creators/tables.js'
import type { RecapRow } from '../recaps/store.js'
import { creatorMonths, type Recap } from '../recaps/tables.js'
import { getAvailableNets, loadDebitedCreatorIds } from '../withdrawals/available-net.js'
import type { changeOutput } from './schemas.js'
import { reportChanges } from './tables.js'

/** `previousNetIdr` is null for a creator who joins the month, `netIdr` for one who drops out. */
export type NetChange = Omit<
  typeof reportChanges.$inferSelect,
  'importId' | 'sortGroup' | 'differenceIdr'
>

const getDifference = (change: NetChange): bigint =>
  (change.netIdr ?? 0n) - (change.previousNetIdr ?? 0n)

function loadNets(
  context: Context,
  { agencyId, month }: Recap,
): Promise<Pick<RecapRow, 'creatorId' | 'netIdr'>[]> {
  const { creatorId, netIdr } = creatorMonths
  return selectInChunks((lastRow) =>
    context.db
      .select({ creatorId, netIdr })
      .from(creatorMonths)
      .where(
        and(
          eq(creatorMonths.agencyId, agencyId),
          eq(creatorMonths.month, month),
          lastRow && sql`(${netIdr}, ${creatorId}) > (${lastRow.netIdr}, ${lastRow.creatorId})`,
        ),
      )
      .orderBy(netIdr, creatorId)
      .limit(CHUNK_SIZE),
  )
}

async function compareNets(context: Context, recap: Recap, rows: RecapRow[]): Promise<NetChange[]> {
  const previousRows = await loadNets(context, recap)
  const previousNets = new Map<string, bigint>()
  await forEachInChunks(previousRows, (row) => previousNets.set(row.creatorId, row.netIdr))

  const changes: NetChange[] = []
  await forEachInChunks(rows, ({ creatorId, netIdr }) => {
    const previousNetIdr = previousNets.get(creatorId) ?? null
    previousNets.delete(creatorId)
    if (previousNetIdr !== netIdr) {
      changes.push({ creatorId, previousNetIdr, netIdr, overpaidIdr: 0n })
    }
  })
  for (const [creatorId, previousNetIdr] of previousNets) {
    changes.push({ creatorId, previousNetIdr, netIdr: null, overpaidIdr: 0n })
  }
  return changes
}

/** Lists how `rows` differ from `recap`, with the amount by which each creator ends up overpaid. */
export async function findNetChanges(
  context: Context,
  recap: Recap,
  rows: RecapRow[],
): Promise<NetChange[]> {
  const changes = await compareNets(context, recap, rows)
  if (recap.isProvisional || recap.isPaidExternally) return changes
  // A net is never negative, so a creator without a withdrawal cannot be overpaid.
  const debitedCreatorIds = await loadDebitedCreatorIds(context, recap.agencyId)
  const decreases = changes.filter(
    (change) => getDifference(change) < 0n && debitedCreatorIds.has(change.creatorId),
  )
  for (const chunk of splitIntoChunks(decreases)) {
    const creatorIds = chunk.map((change) => change.creatorId)
    const availableNets = await getAvailableNets(context, creatorIds)
    for (const change of chunk) {
      const availableNetIdr = (availableNets.get(change.creatorId) ?? 0n) + getDifference(change)
      change.overpaidIdr = maxAmount(0n, -availableNetIdr)
    }
  }
  return changes
}

export async function saveNetChanges(
  context: Context,
  importId: string,
  changes: NetChange[],
): Promise<void> {
  await context.db.delete(reportChanges).where(eq(reportChanges.importId, importId))
  for (const chunk of splitIntoChunks(changes)) {
    const values = unnestRows(chunk, {
      creatorId: 'uuid',
      previousNetIdr: 'bigint',
      netIdr: 'bigint',
      overpaidIdr: 'bigint',
    })
    await context.db.execute(sql`
      insert into ${reportChanges} (import_id, creator_id, previous_net_idr, net_idr, overpaid_idr)
      select ${importId}, * from ${values}`)
  }
}

/** Lists overpaid creators, then those who drop out, then the rest, each by largest difference. */
export async function listNetChanges(
  context: Context,
  importId: string,
  query: PageQuery,
): Promise<Page<z.input<typeof changeOutput>>> {
  const { sortGroup, differenceIdr, creatorId } = reportChanges
  const keyset = createKeyset(query, 'desc', [sortGroup, differenceIdr, creatorId])
  const rows = await context.db
    .select({
      ...getTableColumns(reportChanges),
      handle: creators.handle,
      displayName: creators.displayName,
    })
    .from(reportChanges)
    .innerJoin(creators, eq(creators.id, creatorId))
    .where(and(eq(reportChanges.importId, importId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.sortGroup, row.differenceIdr, row.creatorId])
}
