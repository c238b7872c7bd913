import { z } from 'zod'
import { defineOwnerRoute, definePinRoute, definePlatformRoute } from '../../http/define-route.js'
import { idParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { ensureCheckout, requireCheckoutEndpoint } from './checkout.js'
import { expireTopupsJob, recordTopupResult } from './results.js'
import { startedTopupOutput, topupInput, topupResultInput, topupStatusOutput } from './schemas.js'
import { createTopup } from './store.js'

const getTopupAvailability = defineOwnerRoute({
  method: 'get',
  path: '/wallet/topup-availability',
  summary: 'Tell whether this server has a checkout for top-ups',
  response: z.object({ isAvailable: z.boolean() }),
  handle: async ({ config }) => ({ isAvailable: config.PLATFORM_CHECKOUT_URL !== undefined }),
})

const postTopup = definePinRoute({
  method: 'post',
  path: '/wallet/topup',
  summary: "Start a top-up and get the address of the platform's checkout",
  body: topupInput,
  response: startedTopupOutput,
  async handle(context, { session, body }) {
    requireCheckoutEndpoint(context.config)
    const id = await createTopup(context, session.agencyId, body.amountIdr)
    return { id, status: 'pending' as const, checkoutUrl: null }
  },
  describeAudit: (_output, { body }) => ({ action: 'topup_started', amountIdr: body.amountIdr }),
  afterCommit: (context, { id }) => ensureCheckout(context, id),
})

const putTopupResult = definePlatformRoute({
  method: 'put',
  path: '/platform/topups/{id}/result',
  summary: "Report a checkout's result. Only the expected amount is credited, once",
  params: idParams,
  body: topupResultInput,
  response: topupStatusOutput,
  handle: (context, { params, body }) => recordTopupResult(context, params.id, body),
})

export const topupsModule: ServerModule = {
  name: 'topups',
  routes: [getTopupAvailability, postTopup, putTopupResult],
  jobs: [expireTopupsJob],
}
