import type { Context } from '../../context.js'
import { defineSocketEvent, emitToAgency } from '../../realtime/event.js'
import { enqueuePushMessages } from './push.js'
import { notificationOutput } from './schemas.js'
import { notifications } from './tables.js'
import { getTargetRoute } from './target-route.js'

export type NewNotification = Pick<
  typeof notifications.$inferInsert,
  'agencyId' | 'kind' | 'texts' | 'targetRoute' | 'deduplicationKey'
>

export const notificationCreatedEvent = defineSocketEvent({
  name: 'notification:new',
  summary: 'A notification was added to the inbox',
  payload: notificationOutput.pick({ id: true, kind: true, targetRoute: true }),
})

/** Takes at most three statements, and makes no network call, so it suits any transaction. */
export async function createNotifications(
  context: Context,
  newNotifications: NewNotification[],
): Promise<void> {
  const createdAt = context.clock.now()
  const created = await context.db
    .insert(notifications)
    .values(newNotifications.map((notification) => ({ ...notification, createdAt })))
    .onConflictDoNothing()
    .returning()
  await enqueuePushMessages(context, created)
  for (const notification of created) {
    emitToAgency(context, notification.agencyId, notificationCreatedEvent, {
      ...notification,
      targetRoute: getTargetRoute(notification),
    })
  }
}

export function createNotification(context: Context, notification: NewNotification): Promise<void> {
  return createNotifications(context, [notification])
}
