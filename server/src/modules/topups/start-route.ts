import { requireSession } from '../../http/guards.js'
import { parseInput, sendOutput, type Route } from '../../http/route.js'
import { idParams } from '../../http/schemas.js'
import { recordAuditEntry } from '../audit/service.js'
import { runPinAction } from '../pin/pin-action.js'
import { ensureCheckout, requireCheckoutEndpoint } from './checkout.js'
import { startedTopupOutput, topupInput } from './schemas.js'
import { createTopup } from './store.js'

/**
 * `definePinRoute` would hold its transaction open across the checkout call. Here the PIN action
 * commits only the top-up's id, so a retry replays that id and continues with the same top-up.
 */
export const postTopup: Route = {
  method: 'post',
  path: '/wallet/topup',
  summary: "Start a top-up and get the address of the platform's checkout",
  guard: 'pin',
  body: topupInput,
  response: startedTopupOutput,
  async serve(context, request, response) {
    const session = await requireSession(context, request)
    const outcome = await runPinAction(context, session, request, async (context) => {
      const { amountIdr } = parseInput<undefined, undefined, typeof topupInput>(
        postTopup,
        request,
      ).body
      requireCheckoutEndpoint(context.config)
      await recordAuditEntry(context, session, { action: 'topup_started', amountIdr })
      return { id: await createTopup(context, session.agencyId, amountIdr) }
    })
    if (outcome.status !== 200) {
      response.status(outcome.status).json(outcome.body)
      return
    }
    sendOutput(postTopup, response, await ensureCheckout(context, idParams.parse(outcome.body).id))
  },
}
