import { z } from 'zod'
import { defineOwnerRoute, definePinRoute } from '../../http/define-route.js'
import { createPageSchema } from '../../http/pagination.js'
import { amountInput, emptySchema, idParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { closeCampaign, closeDueCampaignsJob } from './closing.js'
import { createDraft, deleteDraft, publishDraft, quoteCampaign, updateDraft } from './drafts.js'
import { platformRoutes } from './platform-routes.js'
import { getCampaignView, listCampaigns } from './queries.js'
import {
  campaignInput,
  campaignOutput,
  campaignsQuery,
  quoteOutput,
  quoteQuery,
} from './schemas.js'
import { submissionRoutes } from './submission-routes.js'
import {
  campaignClosedWebhook,
  campaignPublishedWebhook,
  submissionDecidedWebhook,
} from './webhooks.js'

const getCampaigns = defineOwnerRoute({
  method: 'get',
  path: '/campaigns',
  summary: 'List campaigns, newest first',
  query: campaignsQuery,
  response: createPageSchema(campaignOutput),
  handle: (context, { session, query }) => listCampaigns(context, session.agencyId, query),
})

const getQuote = defineOwnerRoute({
  method: 'get',
  path: '/campaign-quote',
  summary: "Get a campaign's cost and the balance's shortfall",
  query: quoteQuery,
  response: quoteOutput,
  handle: (context, { session, query }) => quoteCampaign(context, session.agencyId, query),
})

const postCampaign = defineOwnerRoute({
  method: 'post',
  path: '/campaigns',
  summary: 'Create a draft',
  body: campaignInput,
  response: campaignOutput,
  handle: async (context, { session: { agencyId }, body }) =>
    getCampaignView(context, agencyId, await createDraft(context, agencyId, body)),
})

const getCampaign = defineOwnerRoute({
  method: 'get',
  path: '/campaigns/{id}',
  summary: 'Get a campaign',
  params: idParams,
  response: campaignOutput,
  handle: (context, { session, params }) => getCampaignView(context, session.agencyId, params.id),
})

const putCampaign = defineOwnerRoute({
  method: 'put',
  path: '/campaigns/{id}',
  summary: 'Replace the terms of a draft',
  params: idParams,
  body: campaignInput,
  response: campaignOutput,
  async handle(context, { session, params, body }) {
    await updateDraft(context, session.agencyId, params.id, body)
    return getCampaignView(context, session.agencyId, params.id)
  },
})

const deleteCampaign = defineOwnerRoute({
  method: 'delete',
  path: '/campaigns/{id}',
  summary: 'Delete a draft',
  params: idParams,
  response: emptySchema,
  async handle(context, { session, params }) {
    await deleteDraft(context, session.agencyId, params.id)
    return {}
  },
})

const postPublish = definePinRoute({
  method: 'post',
  path: '/campaigns/{id}/publish',
  summary: 'Publish a draft and hold its quoted total',
  params: idParams,
  body: z.object({ totalIdr: amountInput }),
  response: campaignOutput,
  async handle(context, { session, params, body }) {
    await publishDraft(context, session.agencyId, params.id, body.totalIdr)
    return getCampaignView(context, session.agencyId, params.id)
  },
  describeAudit: ({ title, totalIdr }) => ({
    action: 'campaign_published',
    subject: title,
    amountIdr: totalIdr,
  }),
})

const postClose = definePinRoute({
  method: 'post',
  path: '/campaigns/{id}/close',
  summary: 'Close a campaign that has no pending submission, and refund its unused rewards',
  params: idParams,
  body: emptySchema,
  response: campaignOutput,
  async handle(context, { session, params }) {
    await closeCampaign(context, session.agencyId, params.id)
    return getCampaignView(context, session.agencyId, params.id)
  },
  describeAudit: ({ title, refundIdr }) => ({
    action: 'campaign_closed',
    subject: title,
    amountIdr: refundIdr,
  }),
})

export const campaignsModule: ServerModule = {
  name: 'campaigns',
  routes: [
    getCampaigns,
    getQuote,
    postCampaign,
    getCampaign,
    putCampaign,
    deleteCampaign,
    postPublish,
    postClose,
    ...submissionRoutes,
    ...platformRoutes,
  ],
  jobs: [closeDueCampaignsJob],
  webhooks: [campaignPublishedWebhook, campaignClosedWebhook, submissionDecidedWebhook],
}
