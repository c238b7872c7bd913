import { and, eq, gte, lt } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Language } from '../../http/language.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import { getMonthStart, shiftMonth, type Month } from '../../lib/months.js'
import type { Session } from '../auth/sessions.js'
import { getCashFlow } from '../wallet/cash-flow.js'
import { transactions, type Transaction } from '../wallet/tables.js'
import { createLetterhead, type Letterhead } from './letterhead.js'
import { packRows, readSnapshot, type PackedRows } from './snapshot.js'

export type WalletExport = {
  letterhead: Letterhead
  timeZone: string
  openingBalanceIdr: bigint
  /** Oldest first. */
  rows: PackedRows<Transaction>
}

async function listOldestFirst(
  context: Context,
  { agencyId, timeZone }: Session,
  month: Month | undefined,
  query: PageQuery,
): Promise<Page<Transaction>> {
  const keyset = createKeyset(query, 'asc', [transactions.createdAt, transactions.sequence])
  const monthFilters = month
    ? [
        gte(transactions.createdAt, getMonthStart(month, timeZone)),
        lt(transactions.createdAt, getMonthStart(shiftMonth(month, 1), timeZone)),
      ]
    : []
  const rows = await context.db
    .select()
    .from(transactions)
    .where(and(eq(transactions.agencyId, agencyId), ...monthFilters, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.createdAt, row.sequence])
}

export function getWalletExport(
  context: Context,
  session: Session,
  month: Month | undefined,
  language: Language,
): Promise<WalletExport> {
  return readSnapshot(context, async (context) => ({
    letterhead: await createLetterhead(context, session.agencyId, language, { month }),
    timeZone: session.timeZone,
    openingBalanceIdr: month ? (await getCashFlow(context, session, month)).openingBalanceIdr : 0n,
    rows: await packRows((query) => listOldestFirst(context, session, month, query)),
  }))
}
