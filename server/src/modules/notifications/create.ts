import type { Context } from '../../context.js'
import { notifications } from './tables.js'

export type NewNotification = Pick<
  typeof notifications.$inferInsert,
  'agencyId' | 'kind' | 'texts' | 'targetRoute' | 'deduplicationKey'
>

export async function createNotification(
  context: Context,
  notification: NewNotification,
): Promise<void> {
  await context.db
    .insert(notifications)
    .values({ ...notification, createdAt: context.clock.now() })
    .onConflictDoNothing()
}
