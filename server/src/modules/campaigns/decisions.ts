import { and, eq, inArray, type SQL } from 'drizzle-orm'
import { runInTransaction, type Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import { enqueueWebhooks } from '../../integrations/webhooks.js'
import { sumAmounts } from '../../lib/money.js'
import { lockWallet } from '../wallet/ledger.js'
import { getCampaign } from './lookup.js'
import { campaigns, submissions, type Campaign, type Submission } from './tables.js'
import { submissionDecidedWebhook } from './webhooks.js'

type Decision =
  | { status: 'approved'; rewardIdr: bigint }
  | { status: 'rejected'; rewardIdr: 0n; reason: string; isExpired?: boolean }

type Approval = { approvedCount: number; rewardedIdr: bigint; campaignTitles: string[] }

/** Applies `decision` to the submissions that match `filter`, and queues a webhook for each. */
export async function recordDecision(
  context: Context,
  filter: SQL | undefined,
  decision: Decision,
): Promise<void> {
  const { rewardIdr, ...fields } = decision
  const rows = await context.db
    .update(submissions)
    .set({ ...fields, decidedAt: context.clock.now() })
    .where(filter)
    .returning()
  const items = rows.map((submission) => ({ ...submission, rewardIdr }))
  await enqueueWebhooks(context, submissionDecidedWebhook, items)
}

const matchSubmissions = (rows: Submission[]): SQL =>
  inArray(
    submissions.id,
    rows.map(({ id }) => id),
  )

/** Returns those of `ids` that are pending. Any other must already have `targetStatus`. */
async function lockPendingSubmissions(
  context: Context,
  agencyId: string,
  ids: string[],
  targetStatus: Decision['status'],
): Promise<Submission[]> {
  await lockWallet(context, agencyId)
  const rows = await context.db
    .select()
    .from(submissions)
    .where(and(eq(submissions.agencyId, agencyId), inArray(submissions.id, ids)))
  if (rows.length < new Set(ids).size) {
    throw new ApiError(404, 'not_found', 'One of submissionIds does not exist.')
  }
  const decided = rows.find(({ status }) => status !== 'pending' && status !== targetStatus)
  if (decided) {
    const message = `Submission ${decided.id} is already ${decided.status}.`
    throw new ApiError(409, 'submission_decided', message)
  }
  return rows.filter(({ status }) => status === 'pending')
}

async function assertCanApprove(
  context: Context,
  campaign: Campaign,
  batch: Submission[],
): Promise<void> {
  const remainingCount = campaign.quota - campaign.approvedCount
  if (batch.length > remainingCount) {
    const message = `The quota allows ${remainingCount} more approvals, not ${batch.length}.`
    throw new ApiError(409, 'quota_reached', message, { count: remainingCount })
  }
  const creatorIds = [...new Set(batch.map(({ creatorId }) => creatorId))]
  const earlierApprovalCount = await context.db.$count(
    submissions,
    and(
      eq(submissions.campaignId, campaign.id),
      eq(submissions.status, 'approved'),
      inArray(submissions.creatorId, creatorIds),
    ),
  )
  if (earlierApprovalCount > 0 || creatorIds.length < batch.length) {
    const message = 'A creator can have only one approved submission per campaign.'
    throw new ApiError(409, 'creator_already_rewarded', message)
  }
}

/** Approves all of `ids` or none. Call it in a transaction. */
export async function approveSubmissions(
  context: Context,
  agencyId: string,
  ids: string[],
): Promise<Approval> {
  const pending = await lockPendingSubmissions(context, agencyId, ids, 'approved')
  const batches: { title: string; rewardedIdr: bigint }[] = []
  for (const campaignId of new Set(pending.map(({ campaignId }) => campaignId))) {
    const campaign = await getCampaign(context, agencyId, campaignId)
    const { title, rewardIdr } = campaign
    const batch = pending.filter((submission) => submission.campaignId === campaignId)
    await assertCanApprove(context, campaign, batch)
    await recordDecision(context, matchSubmissions(batch), { status: 'approved', rewardIdr })
    await context.db
      .update(campaigns)
      .set({ approvedCount: campaign.approvedCount + batch.length })
      .where(eq(campaigns.id, campaignId))
    batches.push({ title, rewardedIdr: rewardIdr * BigInt(batch.length) })
  }
  return {
    approvedCount: pending.length,
    rewardedIdr: sumAmounts(batches.map(({ rewardedIdr }) => rewardedIdr)),
    campaignTitles: batches.map(({ title }) => title),
  }
}

/** Rejects all of `ids` or none, and returns how many were pending. */
export function rejectSubmissions(
  context: Context,
  agencyId: string,
  ids: string[],
  reason: string,
): Promise<number> {
  return runInTransaction(context, async (context) => {
    const pending = await lockPendingSubmissions(context, agencyId, ids, 'rejected')
    await recordDecision(context, matchSubmissions(pending), {
      status: 'rejected',
      rewardIdr: 0n,
      reason,
    })
    return pending.length
  })
}
