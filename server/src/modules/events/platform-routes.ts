import { definePlatformRoute } from '../../http/define-route.js'
import { createPageSchema } from '../../http/pagination.js'
import { idParams } from '../../http/schemas.js'
import { getAgency } from '../agencies/service.js'
import { recordActivities } from './activity.js'
import { broadcastLeaderboard } from './broadcast.js'
import { getLeaderboardPage } from './leaderboard.js'
import { getEventOfAnyAgency, listEvents } from './queries.js'
import {
  activityBatchInput,
  activityBatchOutput,
  eventsQuery,
  eventSummaryOutput,
  leaderboardEntryOutput,
  leaderboardQuery,
} from './schemas.js'

const postLiveActivities = definePlatformRoute({
  method: 'post',
  path: '/platform/live-activities',
  summary: "Add a batch of creators' diamonds and live minutes to the running events",
  body: activityBatchInput,
  response: activityBatchOutput,
  async handle(context, { body }) {
    const { changedEventIds, ...result } = await recordActivities(context, body.activities)
    // The response does not wait for the coalescing interval.
    for (const eventId of changedEventIds) {
      broadcastLeaderboard(context, eventId).catch((error: unknown) =>
        context.logger.warn({ err: error, eventId }, 'Leaderboard broadcast failed'),
      )
    }
    return result
  },
})

const getAgencyEvents = definePlatformRoute({
  method: 'get',
  path: '/platform/agencies/{id}/events',
  summary: "List an agency's events, for the creator app",
  params: idParams,
  query: eventsQuery,
  response: createPageSchema(eventSummaryOutput),
  async handle(context, { params, query }) {
    await getAgency(context, params.id)
    return listEvents(context, params.id, query)
  },
})

const getLeaderboard = definePlatformRoute({
  method: 'get',
  path: '/platform/events/{id}/leaderboard',
  summary: "List an event's ranking, for the creator app",
  params: idParams,
  query: leaderboardQuery,
  response: createPageSchema(leaderboardEntryOutput),
  handle: async (context, { params, query }) =>
    getLeaderboardPage(context, await getEventOfAnyAgency(context, params.id), query),
})

export const platformRoutes = [postLiveActivities, getAgencyEvents, getLeaderboard]
