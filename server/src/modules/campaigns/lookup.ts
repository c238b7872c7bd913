import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { campaigns, type Campaign } from './tables.js'

export async function getCampaign(
  context: Context,
  agencyId: string,
  id: string,
): Promise<Campaign> {
  const rows = await context.db
    .select()
    .from(campaigns)
    .where(and(eq(campaigns.agencyId, agencyId), eq(campaigns.id, id)))
  return requireRow(rows, 'campaign')
}
