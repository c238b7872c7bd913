import { z } from 'zod'
import { defineOwnerRoute, definePlatformRoute } from '../../http/define-route.js'
import { idParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { expireTopupsJob, recordTopupResult } from './results.js'
import { topupResultInput, topupStatusOutput } from './schemas.js'
import { postTopup } from './start-route.js'

const getTopupAvailability = defineOwnerRoute({
  method: 'get',
  path: '/wallet/topup-availability',
  summary: 'Tell whether this server has a checkout for top-ups',
  response: z.object({ isAvailable: z.boolean() }),
  handle: async ({ config }) => ({ isAvailable: config.PLATFORM_CHECKOUT_URL !== undefined }),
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
