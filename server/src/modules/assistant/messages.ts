import { addSeconds } from 'date-fns'
import { and, asc, eq, lte, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { emitToAgency } from '../../realtime/event.js'
import { replyUpdateEvent } from './schemas.js'
import { aiMessages, type AiMessage } from './tables.js'

const LEASE_SECONDS = 20

export const isGenerating = eq(aiMessages.status, 'generating')

export function getLeaseExpiry(context: Context): Date {
  return addSeconds(context.clock.now(), LEASE_SECONDS)
}

export function listMessages(context: Context, threadId: string): Promise<AiMessage[]> {
  return context.db
    .select()
    .from(aiMessages)
    .where(eq(aiMessages.threadId, threadId))
    .orderBy(asc(aiMessages.position))
}

/**
 * Updates and emits the messages that match `condition` and are still generating, and returns
 * their count. A message that has ended therefore never changes again.
 */
export async function updateGeneratingMessages(
  context: Context,
  condition: SQL | undefined,
  fields: Partial<Pick<AiMessage, 'status' | 'text' | 'recapMonth' | 'leaseExpiresAt'>>,
): Promise<number> {
  const messages = await context.db
    .update(aiMessages)
    .set(fields)
    .where(and(isGenerating, condition))
    .returning()
  for (const message of messages) {
    emitToAgency(context, message.agencyId, replyUpdateEvent, {
      threadId: message.threadId,
      message: { ...message, at: message.createdAt },
    })
  }
  return messages.length
}

/** Fails the agency's replies whose generating process has stopped extending the lease. */
export async function failExpiredReplies(context: Context, agencyId: string): Promise<void> {
  await updateGeneratingMessages(
    context,
    and(eq(aiMessages.agencyId, agencyId), lte(aiMessages.leaseExpiresAt, context.clock.now())),
    { status: 'failed' },
  )
}
