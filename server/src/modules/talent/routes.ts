import { z } from 'zod'
import { defineOwnerRoute, definePlatformRoute } from '../../http/define-route.js'
import { createPageSchema } from '../../http/pagination.js'
import { emptySchema, idParams, instantOutput } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { inviteProspect, prospectInvitedWebhook } from './invites.js'
import { deleteProspect, listProspects, saveProspect } from './prospects.js'
import { prospectInput, prospectOutput, prospectsQuery } from './schemas.js'

const getProspects = defineOwnerRoute({
  method: 'get',
  path: '/prospects',
  summary: 'List creators without an agency, newest first',
  query: prospectsQuery,
  response: createPageSchema(prospectOutput),
  handle: (context, { session, query }) => listProspects(context, session.agencyId, query),
})

const postInvite = defineOwnerRoute({
  method: 'post',
  path: '/prospects/{id}/invite',
  summary: 'Invite a prospect. A repeat sends nothing',
  params: idParams,
  response: z.object({ invitedAt: instantOutput }),
  handle: async (context, { session, params }) => ({
    invitedAt: await inviteProspect(context, session.agencyId, params.id),
  }),
})

const putProspect = definePlatformRoute({
  method: 'put',
  path: '/platform/prospects/{id}',
  summary: 'Create or update a prospect. Only masked values are stored',
  params: idParams,
  body: prospectInput,
  response: idParams,
  async handle(context, { params, body }) {
    await saveProspect(context, params.id, body)
    return params
  },
})

const removeProspect = definePlatformRoute({
  method: 'delete',
  path: '/platform/prospects/{id}',
  summary: 'Remove a prospect who joined an agency or opted out, with their invites',
  params: idParams,
  response: emptySchema,
  async handle(context, { params }) {
    await deleteProspect(context, params.id)
    return {}
  },
})

export const talentModule: ServerModule = {
  name: 'talent',
  routes: [getProspects, postInvite, putProspect, removeProspect],
  webhooks: [prospectInvitedWebhook],
}
