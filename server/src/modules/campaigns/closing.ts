import { and, eq, lte } from 'drizzle-orm'
import { runInTransaction, type Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import { enqueueWebhooks } from '../../integrations/webhooks.js'
import { defineJob } from '../../jobs/job.js'
import { lockWallet, postTransactions } from '../wallet/ledger.js'
import { recordDecision } from './decisions.js'
import { getCampaign } from './lookup.js'
import { notifyOfClosing } from './notifications.js'
import { countPendingSubmissions } from './pending-count.js'
import { calculateHeldAmount, isDueToClose, REVIEW_PERIOD_DAYS } from './rules.js'
import { campaigns, submissions, type Campaign } from './tables.js'
import { campaignClosedWebhook } from './webhooks.js'

const EXPIRY_REASON = `Not reviewed within ${REVIEW_PERIOD_DAYS} days of the deadline.`

async function lockForClosing(
  context: Context,
  agencyId: string,
  id: string,
): Promise<{ campaign: Campaign; pendingCount: number }> {
  await lockWallet(context, agencyId)
  return {
    campaign: await getCampaign(context, agencyId, id),
    pendingCount: await countPendingSubmissions(context, agencyId, id),
  }
}

/** Returns the refunded amount. */
async function closeAndRefund(context: Context, campaign: Campaign): Promise<bigint> {
  const refundIdr = calculateHeldAmount(campaign)
  if (refundIdr > 0n) {
    await postTransactions(context, campaign.agencyId, [
      { type: 'campaign_refund', amountIdr: refundIdr, refId: campaign.id, label: campaign.title },
    ])
  }
  await context.db
    .update(campaigns)
    .set({ status: 'closed', refundIdr, statusChangedAt: context.clock.now() })
    .where(eq(campaigns.id, campaign.id))
  await enqueueWebhooks(context, campaignClosedWebhook, [{ ...campaign, refundIdr }])
  return refundIdr
}

/** Closes a campaign at the owner's request. Call it in a transaction. */
export async function closeCampaign(context: Context, agencyId: string, id: string): Promise<void> {
  const { campaign, pendingCount } = await lockForClosing(context, agencyId, id)
  if (campaign.status !== 'published') {
    throw new ApiError(
      409,
      'campaign_not_published',
      `The campaign's status is ${campaign.status}.`,
    )
  }
  if (pendingCount > 0) {
    const message = `${pendingCount} submissions are still pending.`
    throw new ApiError(409, 'submissions_pending', message, { count: pendingCount })
  }
  await closeAndRefund(context, campaign)
}

export function closeCampaignIfDue(context: Context, agencyId: string, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { campaign, pendingCount } = await lockForClosing(context, agencyId, id)
    if (!isDueToClose(campaign, pendingCount, context.clock.now())) return
    await recordDecision(
      context,
      and(eq(submissions.campaignId, id), eq(submissions.status, 'pending')),
      { status: 'rejected', rewardIdr: 0n, reason: EXPIRY_REASON, isExpired: true },
    )
    await notifyOfClosing(context, campaign, await closeAndRefund(context, campaign))
  })
}

export const closeDueCampaignsJob = defineJob({
  name: 'close_due_campaigns',
  cron: '* * * * *',
  async run(context) {
    const expiredCampaigns = await context.db
      .select({ id: campaigns.id, agencyId: campaigns.agencyId })
      .from(campaigns)
      .where(and(eq(campaigns.status, 'published'), lte(campaigns.deadline, context.clock.now())))
    for (const { id, agencyId } of expiredCampaigns) {
      // One failure must not delay other agencies' refunds. The next run retries it.
      await closeCampaignIfDue(context, agencyId, id).catch((error: unknown) =>
        context.logger.error({ err: error, campaignId: id }, 'Closing a campaign failed'),
      )
    }
  },
})
