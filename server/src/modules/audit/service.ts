import { and, eq, getTableColumns } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import type { Session } from '../auth/sessions.js'
import { accounts } from '../auth/tables.js'
import type { auditEntryOutput } from './schemas.js'
import { auditEntries } from './tables.js'

export type AuditRecord = Pick<
  typeof auditEntries.$inferInsert,
  'action' | 'subject' | 'month' | 'amountIdr'
>

export async function recordAuditEntry(
  context: Context,
  actor: Pick<Session, 'ownerId' | 'agencyId'>,
  record: AuditRecord,
): Promise<void> {
  await context.db.insert(auditEntries).values({
    ...record,
    agencyId: actor.agencyId,
    accountId: actor.ownerId,
    createdAt: context.clock.now(),
  })
}

export async function listAuditEntries(
  context: Context,
  agencyId: string,
  query: PageQuery,
): Promise<Page<z.input<typeof auditEntryOutput>>> {
  const keyset = createKeyset(query, 'desc', [auditEntries.id])
  const rows = await context.db
    .select({ ...getTableColumns(auditEntries), ownerName: accounts.name })
    .from(auditEntries)
    .innerJoin(accounts, eq(accounts.id, auditEntries.accountId))
    .where(and(eq(auditEntries.agencyId, agencyId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.id])
}
