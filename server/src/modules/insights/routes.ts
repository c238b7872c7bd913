import { z } from 'zod'
import { defineOwnerRoute } from '../../http/define-route.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { idParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { listInsightsOfCreator, listInsightsOfKind } from './lists.js'
import { creatorInsightOutput, insightKindSchema, insightSummarySchema } from './schemas.js'
import { getInsightSummary } from './snapshot.js'

const getSummary = defineOwnerRoute({
  method: 'get',
  path: '/insights',
  summary: 'Count the insights of the month that Home shows',
  response: insightSummarySchema,
  handle: (context, { session }) => getInsightSummary(context, session),
})

const getKindInsights = defineOwnerRoute({
  method: 'get',
  path: '/insights/creators',
  summary: 'List the creators who have one kind of insight, the most significant first',
  query: pageQuery.extend({ kind: insightKindSchema }),
  response: createPageSchema(creatorInsightOutput),
  handle: (context, { session, query }) => listInsightsOfKind(context, session, query.kind, query),
})

const getCreatorInsights = defineOwnerRoute({
  method: 'get',
  path: '/creators/{id}/insights',
  summary: "Get a creator's insights",
  params: idParams,
  response: z.object({ insights: z.array(creatorInsightOutput) }),
  handle: async (context, { session, params }) => ({
    insights: await listInsightsOfCreator(context, session, params.id),
  }),
})

export const insightsModule: ServerModule = {
  name: 'insights',
  routes: [getSummary, getKindInsights, getCreatorInsights],
}
