import { TZDate } from '@date-fns/tz'
import { format } from 'date-fns'
import { and, desc, eq, lte } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { PERCENT_DECIMALS, unscaleDecimal } from '../../lib/money.js'
import type { Month } from '../../lib/months.js'
import { truncateText } from '../../lib/text.js'
import { getAgency } from '../agencies/service.js'
import type { Session } from '../auth/sessions.js'
import { getBonusLevels } from '../bonus-levels/service.js'
import { campaigns } from '../campaigns/tables.js'
import { listInsightsOfKind } from '../insights/lists.js'
import type { InsightSummary } from '../insights/schemas.js'
import { getInsightSummary } from '../insights/snapshot.js'
import { recaps } from '../recaps/tables.js'

// Everything that leaves the server for the model is selected here, field by field.

const MONTH_COUNT = 6
const CREATORS_PER_INSIGHT = 5
const CAMPAIGN_COUNT = 5
const MAX_NAME_LENGTH = 80
const MAX_BRIEF_LENGTH = 200

function loadRecaps(context: Context, agencyId: string, latestMonth: Month) {
  const { month, isProvisional, coveredDayCount, creatorCount, diamonds, liveMinutes } = recaps
  const { royaltyIdr, commissionIdr, bonusIdr, deductionIdr, netIdr } = recaps
  const period = { month, isProvisional, coveredDayCount }
  const amounts = { royaltyIdr, commissionIdr, bonusIdr, deductionIdr, netIdr }
  return context.db
    .select({ ...period, creatorCount, diamonds, liveMinutes, ...amounts })
    .from(recaps)
    .where(and(eq(recaps.agencyId, agencyId), lte(month, latestMonth)))
    .orderBy(desc(month))
    .limit(MONTH_COUNT)
}

async function loadInsights(context: Context, session: Session, summary: InsightSummary) {
  const lists = []
  for (const { kind, count } of summary.counts) {
    const page = await listInsightsOfKind(context, session, kind, { limit: CREATORS_PER_INSIGHT })
    const creators = page.items.map(({ displayName, insight }) => ({
      name: truncateText(displayName, MAX_NAME_LENGTH),
      ...insight,
    }))
    lists.push({ kind, count, creators })
  }
  return lists
}

async function loadCampaigns(context: Context, agencyId: string) {
  const { type, title, brief, status, rewardIdr, quota, approvedCount, deadline } = campaigns
  const rows = await context.db
    .select({ type, title, brief, status, rewardIdr, quota, approvedCount, deadline })
    .from(campaigns)
    .where(eq(campaigns.agencyId, agencyId))
    // In descending order the statuses are published, draft, closed.
    .orderBy(desc(status), desc(campaigns.statusChangedAt))
    .limit(CAMPAIGN_COUNT)
  return rows.map((row) => ({ ...row, brief: truncateText(row.brief, MAX_BRIEF_LENGTH) }))
}

/** Loads the model's summary of the session's agency. Its size does not grow with the agency's. */
export async function loadAgencyData(context: Context, session: Session) {
  const { agencyId, timeZone } = session
  const agency = await getAgency(context, agencyId)
  const summary = await getInsightSummary(context, session)
  const [recap, ...earlierRecaps] = summary.month
    ? await loadRecaps(context, agencyId, summary.month)
    : []
  return {
    today: format(new TZDate(context.clock.now(), timeZone), 'yyyy-MM-dd'),
    agencyName: truncateText(agency.name, MAX_NAME_LENGTH),
    commissionPct: unscaleDecimal(agency.commissionBasisPoints, PERCENT_DECIMALS),
    bonusLevels: await getBonusLevels(context, agencyId),
    recap,
    earlierRecaps,
    topFiveIncomeSharePct: summary.topEarnerSharePct,
    insights: await loadInsights(context, session, summary),
    campaigns: await loadCampaigns(context, agencyId),
  }
}

export type AgencyData = Awaited<ReturnType<typeof loadAgencyData>>
