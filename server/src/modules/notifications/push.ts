import { and, eq, getTableColumns, gt, inArray, ne } from 'drizzle-orm'
import { z } from 'zod'
import type { Context } from '../../context.js'
import { idSchema } from '../../http/schemas.js'
import { defineWebhook, enqueueWebhooks } from '../../integrations/webhooks.js'
import { truncateText } from '../../lib/text.js'
import { accounts, sessions } from '../auth/tables.js'
import type { pushDeviceInput } from './schemas.js'
import { NOTIFICATION_KINDS, PUSH_PLATFORMS, pushDevices, type Notification } from './tables.js'
import { getTargetRoute } from './target-route.js'

/** APNs and FCM refuse a payload above 4 KB. */
const MAX_BODY_LENGTH = 240

export const pushMessageWebhook = defineWebhook({
  type: 'push.message',
  summary: "Deliver a notification to one owner's phone through APNs or FCM",
  data: z.object({
    token: z.string(),
    platform: z.enum(PUSH_PLATFORMS),
    channelId: z.enum(NOTIFICATION_KINDS).describe('The Android notification channel'),
    title: z.string(),
    body: z.string(),
    data: z.object({ notificationId: idSchema, targetRoute: z.string() }),
  }),
})

/** A session has one device, and a device belongs to the session that registered it last. */
export async function savePushDevice(
  context: Context,
  sessionId: string,
  device: z.output<typeof pushDeviceInput>,
): Promise<void> {
  const fields = { ...device, sessionId }
  await context.db
    .insert(pushDevices)
    .values(fields)
    .onConflictDoUpdate({ target: pushDevices.token, set: fields })
  await context.db
    .delete(pushDevices)
    .where(and(eq(pushDevices.sessionId, sessionId), ne(pushDevices.token, device.token)))
}

/** Queues nothing without `PLATFORM_WEBHOOK_URL`: the messages would be stale once it is set. */
export async function enqueuePushMessages(
  context: Context,
  notifications: Notification[],
): Promise<void> {
  if (!context.config.PLATFORM_WEBHOOK_URL || notifications.length === 0) return
  const agencyIds = notifications.map((notification) => notification.agencyId)
  const devices = await context.db
    .select({ ...getTableColumns(pushDevices), agencyId: accounts.agencyId })
    .from(pushDevices)
    .innerJoin(sessions, eq(sessions.id, pushDevices.sessionId))
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(and(inArray(accounts.agencyId, agencyIds), gt(sessions.expiresAt, context.clock.now())))
  const messages = notifications.flatMap((notification) =>
    devices
      .filter((device) => device.agencyId === notification.agencyId)
      .map(({ token, platform, language }) => ({
        token,
        platform,
        channelId: notification.kind,
        title: notification.texts[language].title,
        body: truncateText(notification.texts[language].body, MAX_BODY_LENGTH),
        data: { notificationId: notification.id, targetRoute: getTargetRoute(notification) },
      })),
  )
  if (messages.length > 0) await enqueueWebhooks(context, pushMessageWebhook, messages)
}
