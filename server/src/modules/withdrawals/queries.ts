import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import { creators, type Creator } from '../creators/tables.js'
import { getBalance } from '../wallet/ledger.js'
import { getAvailableNet, getAvailableNets } from './available-net.js'
import type {
  creatorWithdrawalsOutput,
  pendingSummaryOutput,
  withdrawalListQuery,
  withdrawalWithNetOutput,
} from './schemas.js'
import { withdrawals, type Withdrawal } from './tables.js'

export type NamedWithdrawal = Withdrawal & Pick<Creator, 'handle' | 'displayName'>

const STATUS_FILTERS = {
  pending: eq(withdrawals.status, 'pending'),
  approved: inArray(withdrawals.status, ['approved', 'paid', 'failed']),
  rejected: eq(withdrawals.status, 'rejected'),
}

export function selectWithdrawals(context: Context, ...conditions: (SQL | undefined)[]) {
  return context.db
    .select({
      ...getTableColumns(withdrawals),
      handle: creators.handle,
      displayName: creators.displayName,
    })
    .from(withdrawals)
    .innerJoin(creators, eq(creators.id, withdrawals.creatorId))
    .where(and(...conditions))
}

export async function getWithdrawal(
  context: Context,
  agencyId: string,
  id: string,
): Promise<NamedWithdrawal> {
  const conditions = [eq(withdrawals.agencyId, agencyId), eq(withdrawals.id, id)]
  return requireRow(await selectWithdrawals(context, ...conditions), 'withdrawal')
}

/** For platform routes, which are not limited to one agency. */
export async function getWithdrawalOfAnyAgency(
  context: Context,
  id: string,
): Promise<NamedWithdrawal> {
  return requireRow(await selectWithdrawals(context, eq(withdrawals.id, id)), 'withdrawal')
}

/** Pending withdrawals are listed oldest request first, the others latest decision first. */
export async function listWithdrawals(
  context: Context,
  agencyId: string,
  query: z.output<typeof withdrawalListQuery>,
): Promise<Page<z.input<typeof withdrawalWithNetOutput>>> {
  const keyset =
    query.status === 'pending'
      ? createKeyset(query, 'asc', [withdrawals.requestedAt, withdrawals.id])
      : createKeyset(query, 'desc', [withdrawals.decidedAt, withdrawals.id])
  const rows = await selectWithdrawals(
    context,
    eq(withdrawals.agencyId, agencyId),
    STATUS_FILTERS[query.status],
    keyset.where,
  )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  const creatorIds = rows.map((row) => row.creatorId)
  const availableNets = await getAvailableNets(context, creatorIds)
  return keyset.toPage(
    rows.map((row) => ({ ...row, availableNetIdr: availableNets.get(row.creatorId) ?? 0n })),
    (row) => [row.decidedAt ?? row.requestedAt, row.id],
  )
}

export async function listCreatorWithdrawals(
  context: Context,
  creator: Creator,
  query: PageQuery,
): Promise<z.input<typeof creatorWithdrawalsOutput>> {
  const keyset = createKeyset(query, 'desc', [withdrawals.requestedAt, withdrawals.id])
  const rows = await selectWithdrawals(context, eq(withdrawals.creatorId, creator.id), keyset.where)
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return {
    ...keyset.toPage(rows, (row) => [row.requestedAt, row.id]),
    availableNetIdr: await getAvailableNet(context, creator.id),
  }
}

export async function getPendingSummary(
  context: Context,
  agencyId: string,
): Promise<z.input<typeof pendingSummaryOutput>> {
  const isPending = and(eq(withdrawals.agencyId, agencyId), STATUS_FILTERS.pending)
  return {
    pendingCount: await context.db.$count(withdrawals, isPending),
    balanceIdr: await getBalance(context, agencyId),
  }
}
