import { definePlatformRoute } from '../../http/define-route.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { idParams } from '../../http/schemas.js'
import { creatorMonthOutput } from '../recaps/schemas.js'
import { getCreatorOfAnyAgency } from './lookup.js'
import { getCreatorProfile, listCreatorMonths } from './profile.js'
import { saveCreator } from './registration.js'
import { creatorInput, creatorProfileOutput } from './schemas.js'

const putCreator = definePlatformRoute({
  method: 'put',
  path: '/platform/creators/{id}',
  summary: 'Create or update a creator',
  params: idParams,
  body: creatorInput,
  response: idParams,
  async handle(context, { params, body }) {
    await saveCreator(context, params.id, body)
    return params
  },
})

const getProfile = definePlatformRoute({
  method: 'get',
  path: '/platform/creators/{id}',
  summary: "Get a creator's status, UGC flag and available net",
  params: idParams,
  response: creatorProfileOutput,
  async handle(context, { params }) {
    const { agencyId } = await getCreatorOfAnyAgency(context, params.id)
    return getCreatorProfile(context, agencyId, params.id)
  },
})

const getMonths = definePlatformRoute({
  method: 'get',
  path: '/platform/creators/{id}/months',
  summary: "List a creator's calculated months, newest first",
  params: idParams,
  query: pageQuery,
  response: createPageSchema(creatorMonthOutput),
  handle: async (context, { params, query }) =>
    listCreatorMonths(context, await getCreatorOfAnyAgency(context, params.id), query),
})

export const platformRoutes = [putCreator, getProfile, getMonths]
