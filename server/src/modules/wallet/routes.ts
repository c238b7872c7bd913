import { z } from 'zod'
import { defineOwnerRoute } from '../../http/define-route.js'
import { amountOutput } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { getBalance } from './ledger.js'
import { getOwedAmount } from './owed.js'
import { platformRoutes } from './platform-routes.js'

const getWallet = defineOwnerRoute({
  method: 'get',
  path: '/wallet',
  summary: 'Get the balance and the amount owed to creators',
  response: z.object({ balanceIdr: amountOutput, owedIdr: amountOutput }),
  handle: async (context, { session }) => ({
    balanceIdr: await getBalance(context, session.agencyId),
    owedIdr: await getOwedAmount(context, session.agencyId),
  }),
})

export const walletModule: ServerModule = { name: 'wallet', routes: [getWallet, ...platformRoutes] }
