import { z } from 'zod'
import { defineOwnerRoute } from '../../http/define-route.js'
import { createPageSchema, pageQuery } from '../../http/pagination.js'
import { idParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { findDisplayedRecap } from '../recaps/displayed-recap.js'
import { creatorMonthOutput } from '../recaps/schemas.js'
import { listCreators } from './list.js'
import { getCreator } from './lookup.js'
import { platformRoutes } from './platform-routes.js'
import { getCreatorProfile, listCreatorMonths } from './profile.js'
import { setInactiveCreatorsUgc, summariseRoster, updateCreator } from './roster.js'
import {
  creatorChangesInput,
  creatorListItemOutput,
  creatorListQuery,
  creatorOutput,
  creatorProfileOutput,
  rosterOutput,
} from './schemas.js'

const getCreators = defineOwnerRoute({
  method: 'get',
  path: '/creators',
  summary: 'List creators with their diamonds of the month that Home shows',
  query: creatorListQuery,
  response: createPageSchema(creatorListItemOutput),
  async handle(context, { session, query }) {
    const recap = await findDisplayedRecap(context, session.agencyId, session.timeZone)
    return listCreators(context, session.agencyId, recap?.month, query)
  },
})

const getProfile = defineOwnerRoute({
  method: 'get',
  path: '/creators/{id}',
  summary: "Get a creator's profile and available net",
  params: idParams,
  response: creatorProfileOutput,
  handle: (context, { session, params }) => getCreatorProfile(context, session.agencyId, params.id),
})

const patchCreator = defineOwnerRoute({
  method: 'patch',
  path: '/creators/{id}',
  summary: 'Mark a creator active or inactive, or switch their UGC',
  params: idParams,
  body: creatorChangesInput,
  response: creatorOutput,
  handle: (context, { session, params, body }) =>
    updateCreator(context, session.agencyId, params.id, body),
})

const getMonths = defineOwnerRoute({
  method: 'get',
  path: '/creators/{id}/months',
  summary: "List a creator's calculated months, newest first",
  params: idParams,
  query: pageQuery,
  response: createPageSchema(creatorMonthOutput),
  handle: async (context, { session, params, query }) =>
    listCreatorMonths(context, await getCreator(context, session.agencyId, params.id), query),
})

const getRoster = defineOwnerRoute({
  method: 'get',
  path: '/roster',
  summary: "Count the agency's creators by status",
  response: rosterOutput,
  handle: (context, { session }) => summariseRoster(context, session.agencyId, session.timeZone),
})

const patchInactiveCreators = defineOwnerRoute({
  method: 'patch',
  path: '/roster/inactive',
  summary: 'Switch UGC for all inactive creators',
  body: z.object({ ugcEnabled: z.boolean() }),
  response: z.object({ changedCount: z.int() }),
  handle: async (context, { session, body }) => ({
    changedCount: await setInactiveCreatorsUgc(context, session.agencyId, body.ugcEnabled),
  }),
})

export const creatorsModule: ServerModule = {
  name: 'creators',
  routes: [
    getCreators,
    getProfile,
    patchCreator,
    getMonths,
    getRoster,
    patchInactiveCreators,
    ...platformRoutes,
  ],
}
