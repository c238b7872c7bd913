import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { ApiError } from '../../http/errors.js'
import { enqueueWebhooks } from '../../integrations/webhooks.js'
import { maxAmount } from '../../lib/money.js'
import { getPrices } from '../pricing/service.js'
import { getBalance, lockWallet, postTransactions } from '../wallet/ledger.js'
import { getCampaign } from './lookup.js'
import { assertWithinAmountLimit, calculateCost, type Budget } from './rules.js'
import type { campaignInput, quoteOutput } from './schemas.js'
import { campaigns, type Campaign } from './tables.js'
import { campaignPublishedWebhook } from './webhooks.js'

export type CampaignTerms = z.output<typeof campaignInput>
type Quote = z.input<typeof quoteOutput>

export async function quoteCampaign(
  context: Context,
  agencyId: string,
  budget: Budget,
): Promise<Quote> {
  const { campaignFeeBasisPoints } = await getPrices(context)
  const cost = calculateCost(budget, campaignFeeBasisPoints)
  assertWithinAmountLimit(cost)
  const shortfallIdr = maxAmount(0n, cost.totalIdr - (await getBalance(context, agencyId)))
  return { ...budget, ...cost, feePct: campaignFeeBasisPoints, shortfallIdr }
}

async function validateTerms(
  context: Context,
  agencyId: string,
  terms: CampaignTerms,
): Promise<Quote> {
  if (terms.deadline <= context.clock.now()) {
    throw new ApiError(422, 'deadline_passed', 'deadline must be in the future.')
  }
  return quoteCampaign(context, agencyId, terms)
}

async function lockDraft(context: Context, agencyId: string, id: string): Promise<Campaign> {
  await lockWallet(context, agencyId)
  const campaign = await getCampaign(context, agencyId, id)
  if (campaign.status !== 'draft') {
    throw new ApiError(409, 'campaign_not_draft', 'The campaign has already been published.')
  }
  return campaign
}

/** Returns the draft's id. */
export async function createDraft(
  context: Context,
  agencyId: string,
  terms: CampaignTerms,
): Promise<string> {
  await validateTerms(context, agencyId, terms)
  const rows = await context.db
    .insert(campaigns)
    .values({ ...terms, agencyId, statusChangedAt: context.clock.now() })
    .returning({ id: campaigns.id })
  return getFirstRow(rows).id
}

export function updateDraft(
  context: Context,
  agencyId: string,
  id: string,
  terms: CampaignTerms,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockDraft(context, agencyId, id)
    await validateTerms(context, agencyId, terms)
    await context.db.update(campaigns).set(terms).where(eq(campaigns.id, id))
  })
}

export function deleteDraft(context: Context, agencyId: string, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockDraft(context, agencyId, id)
    await context.db.delete(campaigns).where(eq(campaigns.id, id))
  })
}

/** Holds the draft's total if it still equals `quotedTotalIdr`. Call it in a transaction. */
export async function publishDraft(
  context: Context,
  agencyId: string,
  id: string,
  quotedTotalIdr: bigint,
): Promise<void> {
  const draft = await lockDraft(context, agencyId, id)
  const { feePct: feeBasisPoints, feeIdr, totalIdr } = await validateTerms(context, agencyId, draft)
  if (totalIdr !== quotedTotalIdr) {
    const message = `totalIdr is ${totalIdr}, not the quoted ${quotedTotalIdr}.`
    throw new ApiError(409, 'campaign_total_changed', message, { totalIdr })
  }
  await postTransactions(context, agencyId, [
    { type: 'campaign_hold', amountIdr: -totalIdr, refId: id, label: draft.title },
  ])
  await context.db
    .update(campaigns)
    .set({ status: 'published', feeBasisPoints, statusChangedAt: context.clock.now() })
    .where(eq(campaigns.id, id))
  await enqueueWebhooks(context, campaignPublishedWebhook, [{ ...draft, feeIdr }])
}
