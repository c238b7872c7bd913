import { and, eq, getTableColumns, gt } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import { getPrices } from '../pricing/service.js'
import {
  calculateCost,
  calculateHeldAmount,
  getReviewEnd,
  isAcceptingSubmissions,
} from './rules.js'
import type { campaignOutput, campaignsQuery } from './schemas.js'
import { campaigns, submissions, type Campaign, type Submission } from './tables.js'

type CountedCampaign = Campaign & { pendingCount: number; rejectedCount: number }
export type CampaignView = z.input<typeof campaignOutput>

function selectCountedCampaigns({ db }: Context) {
  const countSubmissions = (status: Submission['status']) =>
    db.$count(
      submissions,
      and(eq(submissions.campaignId, campaigns.id), eq(submissions.status, status)),
    )
  return db
    .select({
      ...getTableColumns(campaigns),
      pendingCount: countSubmissions('pending'),
      rejectedCount: countSubmissions('rejected'),
    })
    .from(campaigns)
}

async function createViewMapper(
  context: Context,
): Promise<(campaign: CountedCampaign) => CampaignView> {
  const { campaignFeeBasisPoints } = await getPrices(context)
  return (campaign) => {
    const feeBasisPoints = campaign.feeBasisPoints ?? campaignFeeBasisPoints
    return {
      ...campaign,
      ...calculateCost(campaign, feeBasisPoints),
      feePct: feeBasisPoints,
      rewardedIdr: campaign.rewardIdr * BigInt(campaign.approvedCount),
      heldIdr: calculateHeldAmount(campaign),
      isAcceptingSubmissions: isAcceptingSubmissions(campaign, context.clock.now()),
      reviewEndsAt: getReviewEnd(campaign.deadline),
    }
  }
}

export async function getCampaignView(
  context: Context,
  agencyId: string,
  id: string,
): Promise<CampaignView> {
  const rows = await selectCountedCampaigns(context).where(
    and(eq(campaigns.agencyId, agencyId), eq(campaigns.id, id)),
  )
  const toView = await createViewMapper(context)
  return toView(requireRow(rows, 'campaign'))
}

export async function listCampaigns(
  context: Context,
  agencyId: string,
  query: z.output<typeof campaignsQuery>,
): Promise<Page<CampaignView>> {
  const keyset = createKeyset(query, 'desc', [campaigns.statusChangedAt, campaigns.id])
  const statusFilter = query.status && eq(campaigns.status, query.status)
  const rows = await selectCountedCampaigns(context)
    .where(and(eq(campaigns.agencyId, agencyId), statusFilter, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  const toView = await createViewMapper(context)
  return keyset.toPage(rows.map(toView), (row) => [row.statusChangedAt, row.id])
}

/** Lists the campaigns that accept submissions, newest first. */
export async function listOpenCampaigns(
  context: Context,
  agencyId: string,
  query: PageQuery,
): Promise<Page<Campaign>> {
  const keyset = createKeyset(query, 'desc', [campaigns.statusChangedAt, campaigns.id])
  const isOpen = and(eq(campaigns.status, 'published'), gt(campaigns.deadline, context.clock.now()))
  const rows = await context.db
    .select()
    .from(campaigns)
    .where(and(eq(campaigns.agencyId, agencyId), isOpen, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.statusChangedAt, row.id])
}
