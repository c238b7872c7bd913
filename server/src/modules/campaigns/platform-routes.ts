import { definePlatformRoute } from '../../http/define-route.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { idParams } from '../../http/schemas.js'
import { getAgency } from '../agencies/service.js'
import { listOpenCampaigns } from './queries.js'
import { campaignTermsOutput, submissionInput, submissionOutput } from './schemas.js'
import { listCreatorSubmissions, receiveSubmission } from './submissions.js'

const putSubmission = definePlatformRoute({
  method: 'put',
  path: '/platform/submissions/{id}',
  summary: "Send a creator's submission",
  params: idParams,
  body: submissionInput,
  response: submissionOutput,
  handle: (context, { params, body }) => receiveSubmission(context, params.id, body),
})

const getOpenCampaigns = definePlatformRoute({
  method: 'get',
  path: '/platform/agencies/{id}/campaigns',
  summary: "List an agency's campaigns that accept submissions",
  params: idParams,
  query: pageQuery,
  response: createPageSchema(campaignTermsOutput),
  async handle(context, { params, query }) {
    const agency = await getAgency(context, params.id)
    return listOpenCampaigns(context, agency.id, query)
  },
})

const getCreatorSubmissions = definePlatformRoute({
  method: 'get',
  path: '/platform/creators/{id}/submissions',
  summary: "List a creator's submissions with their decisions, newest first",
  params: idParams,
  query: pageQuery,
  response: createPageSchema(submissionOutput),
  handle: (context, { params, query }) => listCreatorSubmissions(context, params.id, query),
})

export const platformRoutes = [putSubmission, getOpenCampaigns, getCreatorSubmissions]
