import { desc, lte } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import type { Month } from '../../lib/months.js'
import { diamondRates, platformPrices } from './tables.js'

export type Prices = { campaignFeeBasisPoints: number; promotionDayPriceIdr: bigint }

const INITIAL_PRICES: Prices = { campaignFeeBasisPoints: 500, promotionDayPriceIdr: 100_000n }

export async function saveDiamondRate(
  context: Context,
  month: Month,
  scaledRate: number,
): Promise<void> {
  await context.db
    .insert(diamondRates)
    .values({ month, scaledRate })
    .onConflictDoUpdate({ target: diamondRates.month, set: { scaledRate } })
}

/** Returns the scaled rate in effect in `month`, or refuses if the platform has set none. */
export async function getDiamondRate(context: Context, month: Month): Promise<number> {
  const [rate] = await context.db
    .select()
    .from(diamondRates)
    .where(lte(diamondRates.month, month))
    .orderBy(desc(diamondRates.month))
    .limit(1)
  if (!rate) {
    throw new ApiError(422, 'rate_missing', `The platform has set no diamond rate for ${month}.`, {
      month,
    })
  }
  return rate.scaledRate
}

export async function savePrices(context: Context, prices: Prices): Promise<void> {
  await context.db
    .insert(platformPrices)
    .values(prices)
    .onConflictDoUpdate({ target: platformPrices.isSingleton, set: prices })
}

export async function getPrices(context: Context): Promise<Prices> {
  const [prices] = await context.db.select().from(platformPrices)
  return prices ?? INITIAL_PRICES
}
