import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import type { Language } from '../../http/language.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import type { Month } from '../../lib/months.js'
import type { Session } from '../auth/sessions.js'
import { getCashFlow } from '../wallet/cash-flow.js'
import { createMonthFilter } from '../wallet/history.js'
import { transactions, type Transaction } from '../wallet/tables.js'
import { createDocumentHeader, type DocumentHeader } from './document-header.js'
import {
  acquireWorkbookLock,
  serializeRows,
  readSnapshot,
  type SerializedRows,
} from './snapshot.js'

export type WalletExport = {
  documentHeader: DocumentHeader
  timeZone: string
  openingBalanceIdr: bigint
  /** Oldest first. */
  rows: SerializedRows<Transaction>
}

async function listOldestFirst(
  context: Context,
  { agencyId, timeZone }: Session,
  month: Month | undefined,
  query: PageQuery,
): Promise<Page<Transaction>> {
  const keyset = createKeyset(query, 'asc', [transactions.createdAt, transactions.sequence])
  const monthFilter = month ? createMonthFilter(month, timeZone) : undefined
  const rows = await context.db
    .select()
    .from(transactions)
    .where(and(eq(transactions.agencyId, agencyId), monthFilter, keyset.where))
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
  return readSnapshot(context, async (context) => {
    await acquireWorkbookLock(context, session.agencyId)
    return {
      documentHeader: await createDocumentHeader(context, session.agencyId, language, { month }),
      timeZone: session.timeZone,
      openingBalanceIdr: month
        ? (await getCashFlow(context, session, month)).openingBalanceIdr
        : 0n,
      rows: await serializeRows((query) => listOldestFirst(context, session, month, query)),
    }
  })
}
