import type { Router } from 'express'
import { z } from 'zod'
import { formatRupiah } from '../../src/lib/money.js'
import { DEV_PLATFORM_API_KEY } from '../credentials.js'
import { renderPage } from './page.js'
import type { Simulator } from './panel.js'

const checkoutSchema = z.object({
  topupId: z.guid(),
  amountIdr: z.coerce.number().int(),
  returnUrl: z.url(),
})

export const CHECKOUT_OUTCOMES = ['paid', 'failed', 'wrong amount'] as const
export const checkoutOutcomeSchema = z.enum(CHECKOUT_OUTCOMES)

const CHECKOUT_TEMPLATE = `
<p>Top up your agency's balance. This is a simulation: no money moves.</p>
<h2><%= it.amount %></h2>
<form method="post">
  <button name="outcome" value="paid">Pay</button>
  <button name="outcome" value="failed">Fail the payment</button>
  <button name="outcome" value="wrong amount">Pay a wrong amount</button>
</form>`

const RETURN_TEMPLATE = `
<meta http-equiv="refresh" content="1; url=<%= it.returnUrl %>">
<p role="status">Result sent: <%= it.outcome %>.</p>
<p><a href="<%= it.returnUrl %>">Return to Sanggar</a></p>`

export async function sendTopupResult(
  simulator: Simulator,
  { topupId, amountIdr }: { topupId: string; amountIdr: number },
  outcome: (typeof CHECKOUT_OUTCOMES)[number],
): Promise<void> {
  const results = {
    paid: { status: 'success', amountIdr },
    failed: { status: 'failed' },
    'wrong amount': { status: 'success', amountIdr: amountIdr - 1000 },
  }
  await simulator.callPlatformApi('PUT', `/topups/${topupId}/result`, results[outcome])
}

/** A checkout's address holds all of its fields, so it outlives a restart of the simulator. */
export function addCheckoutRoutes(router: Router, simulator: Simulator): void {
  router.post('/checkouts', (request, response) => {
    if (request.get('authorization') !== `Bearer ${DEV_PLATFORM_API_KEY}`) {
      response.sendStatus(401)
      return
    }
    const checkout = checkoutSchema.parse(request.body)
    const query = new URLSearchParams({ ...checkout, amountIdr: String(checkout.amountIdr) })
    response.json({ checkoutUrl: `${simulator.url}/checkout?${query}` })
  })

  router.get('/checkout', (request, response) => {
    const amount = formatRupiah(BigInt(checkoutSchema.parse(request.query).amountIdr))
    response.send(renderPage('Platform checkout', CHECKOUT_TEMPLATE, { amount }))
  })

  router.post('/checkout', async (request, response) => {
    const checkout = checkoutSchema.parse(request.query)
    const outcome = checkoutOutcomeSchema.parse(request.body.outcome)
    await sendTopupResult(simulator, checkout, outcome)
    response.send(renderPage('Platform checkout', RETURN_TEMPLATE, { ...checkout, outcome }))
  })
}
