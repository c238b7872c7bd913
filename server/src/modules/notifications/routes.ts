import { defineOwnerRoute, definePlatformRoute } from '../../http/define-route.js'
import { getRequestLanguage } from '../../http/language.js'
import { createPageSchema } from '../../http/pagination.js'
import { emptySchema, idParams } from '../../http/schemas.js'
import { recordsChangedEvent } from '../../realtime/records-event.js'
import { syncRequiredEvent } from '../../realtime/sync-event.js'
import type { ServerModule } from '../module.js'
import { notificationCreatedEvent } from './create.js'
import { getNotification, listNotifications, markAllRead, markRead } from './inbox.js'
import { publishNews } from './news.js'
import { pushMessageWebhook, savePushDevice } from './push.js'
import { newsInput, notificationOutput, notificationsQuery, pushDeviceInput } from './schemas.js'

const getNotifications = defineOwnerRoute({
  method: 'get',
  path: '/notifications',
  summary: 'List the inbox, newest first, in the language of Accept-Language',
  query: notificationsQuery,
  response: createPageSchema(notificationOutput),
  handle: (context, { session, query, request }) =>
    listNotifications(context, session.agencyId, query, getRequestLanguage(request)),
})

const getNotificationById = defineOwnerRoute({
  method: 'get',
  path: '/notifications/{id}',
  summary: 'Get a notification',
  params: idParams,
  response: notificationOutput,
  handle: (context, { session, params, request }) =>
    getNotification(context, session.agencyId, params.id, getRequestLanguage(request)),
})

const postRead = defineOwnerRoute({
  method: 'post',
  path: '/notifications/{id}/read',
  summary: 'Mark a notification as read',
  params: idParams,
  response: emptySchema,
  async handle(context, { session, params }) {
    await markRead(context, session.agencyId, params.id)
    return {}
  },
})

const postReadAll = defineOwnerRoute({
  method: 'post',
  path: '/notifications/read-all',
  summary: 'Mark every notification as read',
  response: emptySchema,
  async handle(context, { session }) {
    await markAllRead(context, session.agencyId)
    return {}
  },
})

const putPushDevice = defineOwnerRoute({
  method: 'put',
  path: '/push-device',
  summary: "Register this session's device for push messages",
  body: pushDeviceInput,
  response: emptySchema,
  async handle(context, { session, body }) {
    await savePushDevice(context, session.id, body)
    return {}
  },
})

const putNews = definePlatformRoute({
  method: 'put',
  path: '/platform/news/{id}',
  summary: 'Send a news item to one agency or to all',
  params: idParams,
  body: newsInput,
  response: idParams,
  async handle(context, { params, body }) {
    await publishNews(context, params.id, body)
    return params
  },
})

export const notificationsModule: ServerModule = {
  name: 'notifications',
  routes: [getNotifications, getNotificationById, postRead, postReadAll, putPushDevice, putNews],
  webhooks: [pushMessageWebhook],
  socketEvents: [notificationCreatedEvent, recordsChangedEvent, syncRequiredEvent],
}
