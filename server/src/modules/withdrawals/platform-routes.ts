import { definePlatformRoute } from '../../http/define-route.js'
import { pageQuery } from '../../http/pagination.js'
import { idParams } from '../../http/schemas.js'
import { getCreatorOfAnyAgency } from '../creators/lookup.js'
import { saveTransferResult, saveWithdrawalRequest } from './platform-service.js'
import { getWithdrawalOfAnyAgency, listCreatorWithdrawals } from './queries.js'
import {
  creatorWithdrawalsOutput,
  transferResultInput,
  withdrawalOutput,
  withdrawalRequestInput,
} from './schemas.js'

const putRequest = definePlatformRoute({
  method: 'put',
  path: '/platform/withdrawals/{id}',
  summary: "Submit a creator's withdrawal request",
  params: idParams,
  body: withdrawalRequestInput,
  response: withdrawalOutput,
  handle: (context, { params, body }) => saveWithdrawalRequest(context, params.id, body),
})

const putResult = definePlatformRoute({
  method: 'put',
  path: '/platform/withdrawals/{id}/result',
  summary: "Report an approved withdrawal's transfer as paid or failed",
  params: idParams,
  body: transferResultInput,
  response: withdrawalOutput,
  handle: (context, { params, body }) => saveTransferResult(context, params.id, body),
})

const getOneWithdrawal = definePlatformRoute({
  method: 'get',
  path: '/platform/withdrawals/{id}',
  summary: "Get a withdrawal with the owner's decision",
  params: idParams,
  response: withdrawalOutput,
  handle: (context, { params }) => getWithdrawalOfAnyAgency(context, params.id),
})

const getCreatorWithdrawals = definePlatformRoute({
  method: 'get',
  path: '/platform/creators/{id}/withdrawals',
  summary: "Get a creator's available net and withdrawals, newest first",
  params: idParams,
  query: pageQuery,
  response: creatorWithdrawalsOutput,
  handle: async (context, { params, query }) =>
    listCreatorWithdrawals(context, await getCreatorOfAnyAgency(context, params.id), query),
})

export const platformRoutes = [putRequest, putResult, getOneWithdrawal, getCreatorWithdrawals]
