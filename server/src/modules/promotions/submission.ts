import type { z } from 'zod'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { ApiError } from '../../http/errors.js'
import { enqueueWebhooks } from '../../integrations/webhooks.js'
import { MAX_AMOUNT_IDR, maxAmount } from '../../lib/money.js'
import { getPrices } from '../pricing/service.js'
import { getBalance, lockWallet, postTransactions } from '../wallet/ledger.js'
import { getBannerImage } from './images.js'
import { toPromotionView, type PromotionView } from './queries.js'
import type { promotionInput, quoteOutput } from './schemas.js'
import { promotions } from './tables.js'
import { promotionSubmittedWebhook } from './webhooks.js'

export async function quotePromotion(
  context: Context,
  agencyId: string,
  days: number,
): Promise<z.input<typeof quoteOutput>> {
  const dayPriceIdr = (await getPrices(context)).promotionDayPriceIdr
  const costIdr = dayPriceIdr * BigInt(days)
  if (costIdr > MAX_AMOUNT_IDR) {
    throw new ApiError(422, 'amount_too_large', 'costIdr would exceed 10^15.')
  }
  const shortfallIdr = maxAmount(0n, costIdr - (await getBalance(context, agencyId)))
  return { days, dayPriceIdr, costIdr, shortfallIdr }
}

/** Charges the promotion and sends it for review. Call it in a transaction. */
export async function submitPromotion(
  context: Context,
  agencyId: string,
  input: z.output<typeof promotionInput>,
): Promise<PromotionView> {
  await lockWallet(context, agencyId)
  const image = await getBannerImage(context, agencyId, input.imageId)
  if (image.status !== 'ready') {
    throw new ApiError(409, 'image_not_ready', `The image's status is ${image.status}.`)
  }
  const { costIdr } = await quotePromotion(context, agencyId, input.days)
  if (costIdr !== input.costIdr) {
    const message = `costIdr is ${costIdr}, not the quoted ${input.costIdr}.`
    throw new ApiError(409, 'promotion_price_changed', message, { costIdr })
  }

  const rows = await context.db
    .insert(promotions)
    .values({
      ...input,
      agencyId,
      aiGenerated: image.title !== null,
      status: 'pending_review',
      submittedAt: context.clock.now(),
    })
    .returning()
  const promotion = toPromotionView(context, getFirstRow(rows))
  await postTransactions(context, agencyId, [
    { type: 'promotion', amountIdr: -costIdr, refId: promotion.id, label: promotion.title },
  ])
  await enqueueWebhooks(context, promotionSubmittedWebhook, [promotion])
  return promotion
}
