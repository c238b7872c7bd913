import { and, eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import type { Session } from '../auth/sessions.js'
import { getCreator } from '../creators/lookup.js'
import { creators } from '../creators/tables.js'
import { INSIGHT_KINDS, type CreatorInsight, type InsightKind } from './schemas.js'
import { getInsightSummary } from './snapshot.js'
import { insightEntries } from './tables.js'

function selectEntries(context: Context) {
  const { creatorId, rank, insight } = insightEntries
  const { handle, displayName, status } = creators
  return context.db
    .select({ creatorId, rank, insight, handle, displayName, status })
    .from(insightEntries)
    .innerJoin(creators, eq(creators.id, creatorId))
}

export async function listInsightsOfKind(
  context: Context,
  session: Session,
  kind: InsightKind,
  query: PageQuery,
): Promise<Page<CreatorInsight>> {
  const keyset = createKeyset(query, 'asc', [insightEntries.rank])
  const { month, isProvisional } = await getInsightSummary(context, session)
  if (!month) return { items: [], nextCursor: null }
  const rows = await selectEntries(context)
    .where(
      and(
        eq(insightEntries.agencyId, session.agencyId),
        eq(insightEntries.kind, kind),
        keyset.where,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(
    rows.map((row) => ({ ...row, month, isProvisional })),
    (row) => [row.rank],
  )
}

export async function listInsightsOfCreator(
  context: Context,
  session: Session,
  creatorId: string,
): Promise<CreatorInsight[]> {
  const creator = await getCreator(context, session.agencyId, creatorId)
  const { month, isProvisional } = await getInsightSummary(context, session)
  if (!month) return []
  const rows = await selectEntries(context).where(eq(insightEntries.creatorId, creator.id))
  return INSIGHT_KINDS.flatMap((kind) => rows.filter(({ insight }) => insight.kind === kind)).map(
    (row) => ({ ...row, month, isProvisional }),
  )
}
