import { z } from 'zod'
import { defineOwnerRoute, definePinRoute } from '../../http/define-route.js'
import { createPageSchema } from '../../http/pagination.js'
import { createTextInput, idParams } from '../../http/schemas.js'
import { approveSubmissions, rejectSubmissions } from './decisions.js'
import {
  approvalOutput,
  reviewedSubmissionOutput,
  submissionIdsInput,
  submissionsQuery,
} from './schemas.js'
import { listCampaignSubmissions } from './submissions.js'

const getSubmissions = defineOwnerRoute({
  method: 'get',
  path: '/campaigns/{id}/submissions',
  summary: "List a campaign's submissions, oldest first",
  params: idParams,
  query: submissionsQuery,
  response: createPageSchema(reviewedSubmissionOutput),
  handle: (context, { session, params, query }) =>
    listCampaignSubmissions(context, session.agencyId, params.id, query),
})

const postApprove = definePinRoute({
  method: 'post',
  path: '/submissions/approve',
  summary: 'Approve all of the submissions or none',
  body: z.object({ submissionIds: submissionIdsInput }),
  response: approvalOutput,
  handle: (context, { session, body }) =>
    approveSubmissions(context, session.agencyId, body.submissionIds),
  describeAudit: ({ campaignTitles, rewardedIdr }) => ({
    action: 'submissions_approved',
    subject: campaignTitles.join(', ') || null,
    amountIdr: rewardedIdr,
  }),
})

const postReject = defineOwnerRoute({
  method: 'post',
  path: '/submissions/reject',
  summary: 'Reject all of the submissions or none',
  body: z.object({ submissionIds: submissionIdsInput, reason: createTextInput(300) }),
  response: z.object({ rejectedCount: z.int() }),
  handle: async (context, { session, body: { submissionIds, reason } }) => ({
    rejectedCount: await rejectSubmissions(context, session.agencyId, submissionIds, reason),
  }),
})

export const submissionRoutes = [getSubmissions, postApprove, postReject]
