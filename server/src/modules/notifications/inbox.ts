import { and, eq, isNull, sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import type { Language } from '../../http/language.js'
import { createKeyset, type Page } from '../../http/pagination.js'
import type { notificationOutput, notificationsQuery } from './schemas.js'
import { notifications, type Notification } from './tables.js'
import { getTargetRoute } from './target-route.js'

type NotificationOutput = z.input<typeof notificationOutput>

function toOutput(notification: Notification, language: Language): NotificationOutput {
  return {
    ...notification,
    ...notification.texts[language],
    targetRoute: getTargetRoute(notification),
    read: notification.readAt !== null,
  }
}

function matchNotification(agencyId: string, id: string): SQL | undefined {
  return and(eq(notifications.agencyId, agencyId), eq(notifications.id, id))
}

export async function listNotifications(
  context: Context,
  agencyId: string,
  query: z.output<typeof notificationsQuery>,
  language: Language,
): Promise<Page<NotificationOutput>> {
  const keyset = createKeyset(query, 'desc', [notifications.createdAt, notifications.id])
  const filterCondition = query.filter === 'unread' ? isNull(notifications.readAt) : undefined
  const rows = await context.db
    .select()
    .from(notifications)
    .where(and(eq(notifications.agencyId, agencyId), filterCondition, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  const items = rows.map((row) => toOutput(row, language))
  return keyset.toPage(items, (item) => [item.createdAt, item.id])
}

export async function getNotification(
  context: Context,
  agencyId: string,
  id: string,
  language: Language,
): Promise<NotificationOutput> {
  const rows = await context.db.select().from(notifications).where(matchNotification(agencyId, id))
  return toOutput(requireRow(rows, 'notification'), language)
}

export async function markRead(context: Context, agencyId: string, id: string): Promise<void> {
  const rows = await context.db
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${context.clock.now()})` })
    .where(matchNotification(agencyId, id))
    .returning({ id: notifications.id })
  requireRow(rows, 'notification')
}

export async function markAllRead(context: Context, agencyId: string): Promise<void> {
  await context.db
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(and(eq(notifications.agencyId, agencyId), isNull(notifications.readAt)))
}
