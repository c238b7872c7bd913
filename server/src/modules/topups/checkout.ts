import { eq } from 'drizzle-orm'
import { z } from 'zod'
import type { Config } from '../../config.js'
import type { Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import { changeTopup, getTopup, saveTopupOutcome, type Topup } from './store.js'
import { topups } from './tables.js'

/** Below the app's 15 s timeout, so that the app receives the outcome. */
const CHECKOUT_TIMEOUT_MS = 10_000

const checkoutResponseSchema = z.object({ checkoutUrl: z.url({ protocol: /^https?$/ }) })

export function requireCheckoutEndpoint(config: Config): string {
  if (!config.PLATFORM_CHECKOUT_URL) {
    throw new ApiError(
      503,
      'checkout_not_configured',
      'PLATFORM_CHECKOUT_URL is not set on this server.',
    )
  }
  return config.PLATFORM_CHECKOUT_URL
}

async function requestCheckoutUrl(config: Config, topup: Topup): Promise<string> {
  const response = await fetch(requireCheckoutEndpoint(config), {
    method: 'POST',
    redirect: 'error',
    signal: AbortSignal.timeout(CHECKOUT_TIMEOUT_MS),
    headers: {
      authorization: `Bearer ${config.PLATFORM_API_KEY}`,
      'content-type': 'application/json',
      'idempotency-key': topup.id,
    },
    body: JSON.stringify({
      topupId: topup.id,
      agencyId: topup.agencyId,
      amountIdr: Number(topup.amountIdr),
      expiresAt: topup.expiresAt,
      returnUrl: `sanggar://transactions/${topup.id}`,
    }),
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`The checkout call answered with status ${response.status}`)
  return checkoutResponseSchema.parse(JSON.parse(text)).checkoutUrl
}

const isAwaitingCheckout = (topup: Topup): boolean =>
  topup.status === 'pending' && topup.checkoutUrl === null

/**
 * Gives the top-up its checkout unless it has one, or fails it if the platform provides none.
 * It calls the platform, so call it outside a transaction.
 */
export async function ensureCheckout(context: Context, id: string): Promise<Topup> {
  const topup = await getTopup(context, id)
  if (!isAwaitingCheckout(topup)) return topup
  const checkoutUrl = await requestCheckoutUrl(context.config, topup).catch((error: unknown) => {
    context.logger.warn({ err: error, topupId: id }, 'Checkout call failed')
    return null
  })
  return changeTopup(context, id, async (context, currentTopup) => {
    if (!isAwaitingCheckout(currentTopup)) return
    if (checkoutUrl) await context.db.update(topups).set({ checkoutUrl }).where(eq(topups.id, id))
    else await saveTopupOutcome(context, id, { failureReason: 'checkout_unavailable' })
  })
}
