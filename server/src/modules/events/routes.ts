import { defineOwnerRoute } from '../../http/define-route.js'
import { createPageSchema } from '../../http/pagination.js'
import { emptySchema, idParams } from '../../http/schemas.js'
import type { ServerModule } from '../module.js'
import { deleteOldActivitiesJob } from './activity.js'
import { leaderboardUpdateEvent } from './broadcast.js'
import { getLeaderboardPage } from './leaderboard.js'
import { platformRoutes } from './platform-routes.js'
import { getEvent, getEventDetail, listEvents } from './queries.js'
import { announceEventResultsJob } from './results.js'
import { cancelEvent, createEvent, updateEvent } from './scheduling.js'
import {
  eventDetailOutput,
  eventInput,
  eventsQuery,
  eventSummaryOutput,
  leaderboardEntryOutput,
  leaderboardQuery,
} from './schemas.js'

const getEvents = defineOwnerRoute({
  method: 'get',
  path: '/events',
  summary: "List the agency's events",
  query: eventsQuery,
  response: createPageSchema(eventSummaryOutput),
  handle: (context, { session, query }) => listEvents(context, session.agencyId, query),
})

const postEvent = defineOwnerRoute({
  method: 'post',
  path: '/events',
  summary: 'Create an event',
  body: eventInput,
  response: eventDetailOutput,
  handle: async (context, { session, body }) =>
    getEventDetail(context, await createEvent(context, session.agencyId, body)),
})

const getEventById = defineOwnerRoute({
  method: 'get',
  path: '/events/{id}',
  summary: 'Get an event with the top of its leaderboard',
  params: idParams,
  response: eventDetailOutput,
  handle: async (context, { session, params }) =>
    getEventDetail(context, await getEvent(context, session.agencyId, params.id)),
})

const putEvent = defineOwnerRoute({
  method: 'put',
  path: '/events/{id}',
  summary: 'Edit an event before its start',
  params: idParams,
  body: eventInput,
  response: eventDetailOutput,
  handle: async (context, { session, params, body }) =>
    getEventDetail(context, await updateEvent(context, session.agencyId, params.id, body)),
})

const deleteEvent = defineOwnerRoute({
  method: 'delete',
  path: '/events/{id}',
  summary: 'Cancel an event before its start',
  params: idParams,
  response: emptySchema,
  async handle(context, { session, params }) {
    await cancelEvent(context, session.agencyId, params.id)
    return {}
  },
})

const getLeaderboard = defineOwnerRoute({
  method: 'get',
  path: '/events/{id}/leaderboard',
  summary: "List an event's full ranking",
  params: idParams,
  query: leaderboardQuery,
  response: createPageSchema(leaderboardEntryOutput),
  handle: async (context, { session, params, query }) =>
    getLeaderboardPage(context, await getEvent(context, session.agencyId, params.id), query),
})

const ownerRoutes = [getEvents, postEvent, getEventById, putEvent, deleteEvent, getLeaderboard]

export const eventsModule: ServerModule = {
  name: 'events',
  routes: [...ownerRoutes, ...platformRoutes],
  jobs: [announceEventResultsJob, deleteOldActivitiesJob],
  socketEvents: [leaderboardUpdateEvent],
}
