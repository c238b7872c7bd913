import { z } from 'zod'
import { defineOwnerRoute, definePinRoute } from '../../http/define-route.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { emptySchema, idParams } from '../../http/schemas.js'
import { getCreator } from '../creators/lookup.js'
import type { ServerModule } from '../module.js'
import { getAvailableNet } from './available-net.js'
import { bonusRoutes } from './bonus-routes.js'
import { approveWithdrawal, approveWithdrawals, rejectWithdrawal } from './decisions.js'
import { newWithdrawalEvent, withdrawalApprovedWebhook } from './messages.js'
import { platformRoutes } from './platform-routes.js'
import {
  getPendingSummary,
  getWithdrawal,
  listCreatorWithdrawals,
  listWithdrawals,
} from './queries.js'
import {
  batchApprovalInput,
  batchApprovalOutput,
  creatorWithdrawalsOutput,
  pendingSummaryOutput,
  reasonInput,
  withdrawalListQuery,
  withdrawalOutput,
  withdrawalWithNetOutput,
} from './schemas.js'

const getWithdrawals = defineOwnerRoute({
  method: 'get',
  path: '/withdrawals',
  summary: 'List pending, approved or rejected withdrawals',
  query: withdrawalListQuery,
  response: createPageSchema(withdrawalWithNetOutput),
  handle: (context, { session, query }) => listWithdrawals(context, session.agencyId, query),
})

const getSummary = defineOwnerRoute({
  method: 'get',
  path: '/withdrawals/summary',
  summary: 'Get the count of pending withdrawals, and the balance',
  response: pendingSummaryOutput,
  handle: (context, { session }) => getPendingSummary(context, session.agencyId),
})

const getOneWithdrawal = defineOwnerRoute({
  method: 'get',
  path: '/withdrawals/{id}',
  summary: "Get a withdrawal with its creator's available net",
  params: idParams,
  response: withdrawalWithNetOutput,
  async handle(context, { session, params }) {
    const withdrawal = await getWithdrawal(context, session.agencyId, params.id)
    return { ...withdrawal, availableNetIdr: await getAvailableNet(context, withdrawal.creatorId) }
  },
})

const getCreatorWithdrawals = defineOwnerRoute({
  method: 'get',
  path: '/creators/{id}/withdrawals',
  summary: "Get a creator's available net and withdrawals, newest first",
  params: idParams,
  query: pageQuery,
  response: creatorWithdrawalsOutput,
  handle: async (context, { session, params, query }) =>
    listCreatorWithdrawals(context, await getCreator(context, session.agencyId, params.id), query),
})

const postApproval = definePinRoute({
  method: 'post',
  path: '/withdrawals/{id}/approve',
  summary: 'Approve a withdrawal and debit the balance',
  params: idParams,
  body: emptySchema,
  response: withdrawalOutput,
  handle: (context, { session, params }) => approveWithdrawal(context, session.agencyId, params.id),
  describeAudit: ({ handle, amountIdr }) => ({
    action: 'withdrawal_approved',
    subject: handle,
    amountIdr,
  }),
})

const postBatchApproval = definePinRoute({
  method: 'post',
  path: '/withdrawals/approve',
  summary: 'Approve several withdrawals, with a result for each',
  body: batchApprovalInput,
  response: batchApprovalOutput,
  handle: (context, { session, body }) =>
    approveWithdrawals(context, session.agencyId, body.withdrawalIds),
  describeAudit: ({ results, debitedIdr }) => ({
    action: 'withdrawal_approved',
    subject:
      results.flatMap(({ withdrawal, refusal }) => (refusal ? [] : withdrawal.handle)).join(', ') ||
      null,
    amountIdr: debitedIdr,
  }),
})

const postRejection = definePinRoute({
  method: 'post',
  path: '/withdrawals/{id}/reject',
  summary: 'Reject a withdrawal with a reason that the creator sees',
  params: idParams,
  body: z.object({ reason: reasonInput }),
  response: withdrawalOutput,
  handle: (context, { session, params, body }) =>
    rejectWithdrawal(context, session.agencyId, params.id, body.reason),
  describeAudit: ({ handle, amountIdr }) => ({
    action: 'withdrawal_rejected',
    subject: handle,
    amountIdr,
  }),
})

export const withdrawalsModule: ServerModule = {
  name: 'withdrawals',
  routes: [
    getWithdrawals,
    // Before `getOneWithdrawal`, whose path also matches "summary".
    getSummary,
    getOneWithdrawal,
    getCreatorWithdrawals,
    postApproval,
    postBatchApproval,
    postRejection,
    ...bonusRoutes,
    ...platformRoutes,
  ],
  webhooks: [withdrawalApprovedWebhook],
  socketEvents: [newWithdrawalEvent],
}
