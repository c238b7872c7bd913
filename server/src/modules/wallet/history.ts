import { and, eq, getTableColumns, gte, inArray, lt, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { createKeyset, type Page } from '../../http/pagination.js'
import { getMonthStart, shiftMonth, type Month } from '../../lib/months.js'
import type { Session } from '../auth/sessions.js'
import { topups } from '../topups/tables.js'
import type { HistoryQuery, transactionDetailOutput } from './schemas.js'
import { transactions, type Transaction } from './tables.js'

const TYPES_BY_FILTER: Record<NonNullable<HistoryQuery['type']>, Transaction['type'][]> = {
  topup: ['topup'],
  settlement: ['settlement'],
  owner_payout: ['owner_payout'],
  withdrawal: ['withdrawal', 'bonus_payout', 'withdrawal_reversal'],
  campaign: ['campaign_hold', 'campaign_refund'],
  promotion: ['promotion', 'promotion_refund'],
}

export function createMonthFilter(month: Month, timeZone: string): SQL | undefined {
  return and(
    gte(transactions.createdAt, getMonthStart(month, timeZone)),
    lt(transactions.createdAt, getMonthStart(shiftMonth(month, 1), timeZone)),
  )
}

export async function listTransactions(
  context: Context,
  session: Session,
  query: HistoryQuery,
): Promise<Page<Transaction>> {
  const keyset = createKeyset(query, 'desc', [transactions.createdAt, transactions.sequence])
  const rows = await context.db
    .select()
    .from(transactions)
    .where(
      and(
        eq(transactions.agencyId, session.agencyId),
        query.type && inArray(transactions.type, TYPES_BY_FILTER[query.type]),
        query.status && eq(transactions.status, query.status),
        query.month ? createMonthFilter(query.month, session.timeZone) : undefined,
        keyset.where,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.createdAt, row.sequence])
}

export async function getTransaction(
  context: Context,
  agencyId: string,
  id: string,
): Promise<z.input<typeof transactionDetailOutput>> {
  const rows = await context.db
    .select({ ...getTableColumns(transactions), topup: topups })
    .from(transactions)
    .leftJoin(topups, eq(topups.id, transactions.id))
    .where(and(eq(transactions.id, id), eq(transactions.agencyId, agencyId)))
  return requireRow(rows, 'transaction')
}
