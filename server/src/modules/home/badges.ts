import { and, count, eq, isNull, min } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { countPendingSubmissions } from '../campaigns/pending-count.js'
import { notifications } from '../notifications/tables.js'
import { withdrawals } from '../withdrawals/tables.js'
import type { badgesOutput } from './schemas.js'

export async function getBadges(
  context: Context,
  agencyId: string,
): Promise<z.input<typeof badgesOutput>> {
  const [withdrawalRows, pendingSubmissionCount, unreadNotificationCount] = await Promise.all([
    context.db
      .select({
        pendingWithdrawalCount: count(),
        oldestPendingWithdrawalAt: min(withdrawals.requestedAt),
      })
      .from(withdrawals)
      .where(and(eq(withdrawals.agencyId, agencyId), eq(withdrawals.status, 'pending'))),
    countPendingSubmissions(context, agencyId),
    context.db.$count(
      notifications,
      and(eq(notifications.agencyId, agencyId), isNull(notifications.readAt)),
    ),
  ])
  return { ...getFirstRow(withdrawalRows), pendingSubmissionCount, unreadNotificationCount }
}
