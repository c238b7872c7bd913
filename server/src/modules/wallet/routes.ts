import { z } from 'zod'
import { defineOwnerRoute } from '../../http/define-route.js'
import { createPageSchema } from '../../http/pagination.js'
import { amountOutput, idParams, monthParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { getCashFlow } from './cash-flow.js'
import { getTransaction, listTransactions } from './history.js'
import { getWalletSummary } from './owed.js'
import { platformRoutes } from './platform-routes.js'
import {
  cashFlowOutput,
  historyQuery,
  transactionDetailOutput,
  transactionOutput,
} from './schemas.js'

const getWallet = defineOwnerRoute({
  method: 'get',
  path: '/wallet',
  summary: 'Get the balance and the amount owed to creators',
  response: z.object({ balanceIdr: amountOutput, owedIdr: amountOutput }),
  handle: (context, { session }) => getWalletSummary(context, session.agencyId),
})

const getMonthCashFlow = defineOwnerRoute({
  method: 'get',
  path: '/wallet/cash-flow/{month}',
  summary: "Get a month's opening balance, cash in and out by type, and closing balance",
  params: monthParams,
  response: cashFlowOutput,
  handle: (context, { session, params }) => getCashFlow(context, session, params.month),
})

const getTransactions = defineOwnerRoute({
  method: 'get',
  path: '/transactions',
  summary: 'List transactions, newest first',
  query: historyQuery,
  response: createPageSchema(transactionOutput),
  handle: (context, { session, query }) => listTransactions(context, session, query),
})

const getTransactionDetail = defineOwnerRoute({
  method: 'get',
  path: '/transactions/{id}',
  summary: 'Get a transaction, with its checkout and result if it is a top-up',
  params: idParams,
  response: transactionDetailOutput,
  handle: (context, { session, params }) => getTransaction(context, session.agencyId, params.id),
})

export const walletModule: ServerModule = {
  name: 'wallet',
  routes: [getWallet, getMonthCashFlow, getTransactions, getTransactionDetail, ...platformRoutes],
}
