import { eq } from 'drizzle-orm'
import { runInTransaction, type Context } from '../../context.js'
import { ApiError, requireRow } from '../../http/errors.js'
import { enqueueWebhooks } from '../../integrations/webhooks.js'
import { enqueueJobs } from '../../jobs/job.js'
import { lockWallet, postTransactions } from '../wallet/ledger.js'
import { notifyOfDecision } from './notifications.js'
import { getPromotion, type PromotionView } from './queries.js'
import { advancePromotionsJob } from './schedule.js'
import type { Decision } from './schemas.js'
import { promotions, type Promotion } from './tables.js'
import { promotionCancelledWebhook } from './webhooks.js'

type Outcome = Decision | { status: 'cancelled' }

const getOutcomeStatus = ({ status }: Promotion): Promotion['status'] =>
  status === 'live' || status === 'ended' ? 'approved' : status

async function applyOutcome(
  context: Context,
  promotion: Promotion,
  outcome: Outcome,
): Promise<void> {
  const { id, agencyId } = promotion
  const decidedAt = context.clock.now()
  const startsAt = outcome.status === 'approved' ? (outcome.startsAt ?? decidedAt) : null
  await context.db
    .update(promotions)
    .set({ ...outcome, decidedAt, startsAt })
    .where(eq(promotions.id, id))

  if (outcome.status === 'approved') {
    await enqueueJobs(context, advancePromotionsJob, [undefined], {
      key: advancePromotionsJob.name,
    })
  } else {
    await postTransactions(context, agencyId, [
      { type: 'promotion_refund', amountIdr: promotion.costIdr, refId: id, label: promotion.title },
    ])
  }
  if (outcome.status === 'cancelled') {
    await enqueueWebhooks(context, promotionCancelledWebhook, [promotion])
  } else {
    await notifyOfDecision(context, promotion, outcome)
  }
}

/** The first outcome is final. Repeating it changes nothing, and another one is refused. */
export function closeReview(
  context: Context,
  agencyId: string,
  id: string,
  outcome: Outcome,
): Promise<PromotionView> {
  return runInTransaction(context, async (context) => {
    await lockWallet(context, agencyId)
    const promotion = await getPromotion(context, agencyId, id)
    if (promotion.status === 'pending_review') {
      await applyOutcome(context, promotion, outcome)
    } else if (getOutcomeStatus(promotion) !== outcome.status) {
      throw new ApiError(409, 'promotion_not_in_review', `The promotion is ${promotion.status}.`)
    }
    return getPromotion(context, agencyId, id)
  })
}

export async function decidePromotion(
  context: Context,
  id: string,
  decision: Decision,
): Promise<PromotionView> {
  const rows = await context.db.select().from(promotions).where(eq(promotions.id, id))
  return closeReview(context, requireRow(rows, 'promotion').agencyId, id, decision)
}
