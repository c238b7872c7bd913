import { and, eq, exists, getTableColumns, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import { failExpiredReplies, listMessages, updateGeneratingMessages } from './messages.js'
import type { Thread, threadItemOutput } from './schemas.js'
import { aiMessages, aiThreads } from './tables.js'

const matchThread = (agencyId: string, id: string): SQL | undefined =>
  and(eq(aiThreads.agencyId, agencyId), eq(aiThreads.id, id))

export async function getThread(context: Context, agencyId: string, id: string): Promise<Thread> {
  const thread = requireRow(
    await context.db.select().from(aiThreads).where(matchThread(agencyId, id)),
    'thread',
  )
  await failExpiredReplies(context, agencyId)
  const messages = await listMessages(context, id)
  const summary = messages.findLast(
    ({ role, status }) => role === 'summary' && status === 'complete',
  )
  return {
    ...thread,
    messages: messages.map((message) => ({ ...message, at: message.createdAt })),
    summary: summary?.text ?? null,
  }
}

export async function listThreads(
  context: Context,
  agencyId: string,
  query: PageQuery,
): Promise<Page<z.input<typeof threadItemOutput>>> {
  const keyset = createKeyset(query, 'desc', [aiThreads.updatedAt, aiThreads.id])
  const summaries = context.db
    .select()
    .from(aiMessages)
    .where(
      and(
        eq(aiMessages.threadId, aiThreads.id),
        eq(aiMessages.role, 'summary'),
        eq(aiMessages.status, 'complete'),
      ),
    )
  const rows = await context.db
    .select({ ...getTableColumns(aiThreads), hasSummary: exists(summaries).mapWith(Boolean) })
    .from(aiThreads)
    .where(and(eq(aiThreads.agencyId, agencyId), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.updatedAt, row.id])
}

export async function deleteThread(context: Context, agencyId: string, id: string): Promise<void> {
  requireRow(
    await context.db.delete(aiThreads).where(matchThread(agencyId, id)).returning(),
    'thread',
  )
}

/** The generating process, whichever it is, sees the new status at its next write and aborts. */
export async function stopReply(context: Context, agencyId: string, id: string): Promise<Thread> {
  await updateGeneratingMessages(
    context,
    and(eq(aiMessages.agencyId, agencyId), eq(aiMessages.threadId, id)),
    { status: 'stopped' },
  )
  return getThread(context, agencyId, id)
}
