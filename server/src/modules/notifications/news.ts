import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { assertFieldsUnchanged } from '../../http/errors.js'
import { splitIntoChunks } from '../../lib/chunks.js'
import { getAgency } from '../agencies/service.js'
import { agencies } from '../agencies/tables.js'
import { createNotifications } from './create.js'
import type { newsInput } from './schemas.js'
import { newsItems } from './tables.js'

const BATCH_SIZE = 500

async function listRecipientIds(context: Context, agencyId: string | null): Promise<string[]> {
  if (agencyId) return [agencyId]
  const rows = await context.db.select({ id: agencies.id }).from(agencies)
  return rows.map((agency) => agency.id)
}

/** Delivers the news item `id` once. A repeated call changes nothing. */
export async function publishNews(
  context: Context,
  id: string,
  news: z.output<typeof newsInput>,
): Promise<void> {
  const { agencyId = null, texts, targetRoute } = news
  if (agencyId) await getAgency(context, agencyId)
  await runInTransaction(context, async (context) => {
    const inserted = await context.db
      .insert(newsItems)
      .values({ id, agencyId })
      .onConflictDoNothing()
      .returning()
    if (inserted.length === 0) {
      const stored = await context.db.select().from(newsItems).where(eq(newsItems.id, id))
      return assertFieldsUnchanged(getFirstRow(stored), { agencyId })
    }
    const recipientIds = await listRecipientIds(context, agencyId)
    for (const batch of splitIntoChunks(recipientIds, BATCH_SIZE)) {
      await createNotifications(
        context,
        batch.map((agencyId) => ({ agencyId, kind: 'platform', texts, targetRoute })),
      )
    }
  })
}
