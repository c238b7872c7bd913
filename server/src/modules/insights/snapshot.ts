import { and, eq, sql } from 'drizzle-orm'
import { runInTransaction, type Context } from '../../context.js'
import { acquireAdvisoryLock } from '../../db/advisory-lock.js'
import { splitIntoChunks } from '../../lib/chunks.js'
import { shiftMonth } from '../../lib/months.js'
import type { Session } from '../auth/sessions.js'
import { findDisplayedRecap } from '../recaps/displayed-recap.js'
import { findRecap } from '../recaps/store.js'
import type { Recap } from '../recaps/tables.js'
import { loadCreatorFigures } from './creator-figures.js'
import { rankInsights, type RankedInsight } from './ranking.js'
import { RULES_VERSION } from './rules.js'
import type { InsightSummary } from './schemas.js'
import { insightEntries, insightSnapshots } from './tables.js'

const EMPTY_SUMMARY: InsightSummary = {
  month: null,
  isProvisional: false,
  counts: [],
  topEarnerSharePct: null,
}

type Source = { agencyId: string; key: string; current: Recap; previous: Recap | undefined }

async function findSummary(context: Context, source: Source): Promise<InsightSummary | undefined> {
  const [snapshot] = await context.db
    .select({ summary: insightSnapshots.summary })
    .from(insightSnapshots)
    .where(
      and(
        eq(insightSnapshots.agencyId, source.agencyId),
        eq(insightSnapshots.sourceKey, source.key),
      ),
    )
  return snapshot?.summary
}

async function replaceEntries(
  context: Context,
  agencyId: string,
  entries: RankedInsight[],
): Promise<void> {
  await context.db.delete(insightEntries).where(eq(insightEntries.agencyId, agencyId))
  for (const chunk of splitIntoChunks(entries)) {
    const json = JSON.stringify(chunk)
    await context.db.execute(sql`
      insert into ${insightEntries} (agency_id, kind, rank, creator_id, insight)
      select ${agencyId}, insight->>'kind', rank, "creatorId", insight
      from jsonb_to_recordset(${json}::jsonb) as entry(rank int, "creatorId" uuid, insight jsonb)
    `)
  }
}

async function rebuildSnapshot(context: Context, source: Source): Promise<InsightSummary> {
  const { agencyId, key: sourceKey, current } = source
  const creators = await loadCreatorFigures(context, agencyId, current.month)
  const { summary, entries } = await rankInsights(creators, source)
  await replaceEntries(context, agencyId, entries)
  await context.db
    .insert(insightSnapshots)
    .values({ agencyId, sourceKey, summary })
    .onConflictDoUpdate({ target: insightSnapshots.agencyId, set: { sourceKey, summary } })
  return summary
}

/**
 * Returns the summary of the month that Home shows. The first call after a calculation of that
 * month or the one before it rebuilds `insightEntries`, so call it before reading them.
 */
export async function getInsightSummary(
  context: Context,
  session: Session,
): Promise<InsightSummary> {
  const { agencyId } = session
  const current = await findDisplayedRecap(context, agencyId, session.timeZone)
  if (!current) return EMPTY_SUMMARY
  const previous = await findRecap(context, agencyId, shiftMonth(current.month, -1))
  const key = [RULES_VERSION, current.calculationId, previous?.calculationId].join(':')
  const source = { agencyId, key, current, previous }
  return (
    (await findSummary(context, source)) ??
    runInTransaction(context, async (context) => {
      await acquireAdvisoryLock(context.db, `insights:${agencyId}`)
      return (await findSummary(context, source)) ?? rebuildSnapshot(context, source)
    })
  )
}
