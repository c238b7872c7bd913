import { and, eq } from 'drizzle-orm'
import { runInTransaction, type Context } from '../../context.js'
import { acquireAdvisoryLock } from '../../db/advisory-lock.js'
import { getFirstRow } from '../../db/rows.js'
import { ApiError } from '../../http/errors.js'
import type { Language } from '../../http/language.js'
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rate-limit.js'
import { createAiClient } from '../../integrations/ai-client.js'
import type { Session } from '../auth/sessions.js'
import { generateReply } from './generation.js'
import { failExpiredReplies, getLeaseExpiry, isGenerating } from './messages.js'
import type { Thread } from './schemas.js'
import { aiMessages, aiThreads, type AiMessage } from './tables.js'
import { getThread } from './threads.js'

export const REPLY_LIMIT: RateLimit = { name: 'assistant', maxCount: 60, windowSeconds: 3600 }
const MAX_GENERATING_COUNT = 3

export type Requester = Session & { language: Language }

/** The reply to add. Without `reply`, the request repeats one that is already answered. */
export type ReplyPlan = { threadId: string; reply?: Pick<AiMessage, 'role' | 'position'> }

async function insertReply(
  context: Context,
  agencyId: string,
  { threadId, reply }: ReplyPlan,
): Promise<AiMessage | undefined> {
  if (!reply) return undefined
  const generatingCount = await context.db.$count(
    aiMessages,
    and(eq(aiMessages.agencyId, agencyId), isGenerating),
  )
  if (generatingCount >= MAX_GENERATING_COUNT) {
    const message = `At most ${MAX_GENERATING_COUNT} replies are generated at a time.`
    throw new ApiError(429, 'assistant_busy', message)
  }
  const now = context.clock.now()
  await context.db.update(aiThreads).set({ updatedAt: now }).where(eq(aiThreads.id, threadId))
  const fields = { ...reply, agencyId, threadId, text: '', createdAt: now }
  return getFirstRow(
    await context.db
      .insert(aiMessages)
      .values({ ...fields, status: 'generating', leaseExpiresAt: getLeaseExpiry(context) })
      .returning(),
  )
}

/**
 * Runs `planReply` under the agency's lock, adds the empty reply, and returns the thread while the
 * text is generated in the background. Only a request that starts a reply counts towards the limit.
 */
export async function startReply(
  context: Context,
  requester: Requester,
  planReply: (context: Context) => Promise<ReplyPlan>,
): Promise<Thread> {
  const { agencyId } = requester
  const chatModel = createAiClient(context.config, 'chat')
  await consumeRateLimit(context, REPLY_LIMIT, agencyId)
  let reply: AiMessage | undefined
  try {
    const result = await runInTransaction(context, async (context) => {
      await acquireAdvisoryLock(context.db, `assistant:${agencyId}`)
      await failExpiredReplies(context, agencyId)
      const plan = await planReply(context)
      const reply = await insertReply(context, agencyId, plan)
      return { reply, thread: await getThread(context, agencyId, plan.threadId) }
    })
    reply = result.reply
    return result.thread
  } finally {
    // Not a queued job: a slow model would hold one of the worker's few slots for minutes.
    if (reply) void generateReply(context, chatModel, requester, reply)
    else await refundRateLimit(context, REPLY_LIMIT, agencyId)
  }
}
