import { and, eq } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { ApiError, requireRow } from '../../http/errors.js'
import { truncateText } from '../../lib/text.js'
import { listMessages } from './messages.js'
import { startReply, type Requester } from './reply-start.js'
import type { questionInput, Thread } from './schemas.js'
import { aiMessages, aiThreads, type AiMessage } from './tables.js'

const MAX_TITLE_LENGTH = 80
const MAX_MESSAGE_COUNT = 100

/** Locks the thread against deletion and returns its last message. */
async function lockThread(context: Context, agencyId: string, id: string): Promise<AiMessage> {
  const rows = await context.db
    .select()
    .from(aiThreads)
    .where(and(eq(aiThreads.agencyId, agencyId), eq(aiThreads.id, id)))
    .for('no key update')
  requireRow(rows, 'thread')
  return getFirstRow((await listMessages(context, id)).slice(-1))
}

function assertNotGenerating(lastMessage: AiMessage): void {
  if (lastMessage.status === 'generating') {
    throw new ApiError(409, 'reply_in_progress', 'The thread has a reply in progress.')
  }
}

/** Returns the thread and the position for a question, and creates the thread if it is new. */
async function prepareThread(
  context: Context,
  agencyId: string,
  { threadId, text }: z.output<typeof questionInput>,
): Promise<{ threadId: string; position: number }> {
  if (!threadId) {
    const title = truncateText(text.replace(/\s+/g, ' '), MAX_TITLE_LENGTH)
    const fields = { agencyId, title, updatedAt: context.clock.now() }
    const thread = getFirstRow(await context.db.insert(aiThreads).values(fields).returning())
    return { threadId: thread.id, position: 0 }
  }
  const lastMessage = await lockThread(context, agencyId, threadId)
  assertNotGenerating(lastMessage)
  const position = lastMessage.position + 1
  if (position >= MAX_MESSAGE_COUNT) {
    throw new ApiError(409, 'thread_full', `The thread has ${MAX_MESSAGE_COUNT} messages.`)
  }
  return { threadId, position }
}

export function askQuestion(
  context: Context,
  requester: Requester,
  question: z.output<typeof questionInput>,
): Promise<Thread> {
  const { agencyId } = requester
  const { text, requestId } = question
  return startReply(context, requester, async (context) => {
    if (requestId) {
      const [original] = await context.db
        .select({ threadId: aiMessages.threadId })
        .from(aiMessages)
        .where(and(eq(aiMessages.agencyId, agencyId), eq(aiMessages.requestId, requestId)))
      if (original) return original
    }
    const { threadId, position } = await prepareThread(context, agencyId, question)
    await context.db.insert(aiMessages).values({
      agencyId,
      threadId,
      position,
      text,
      requestId,
      role: 'user',
      status: 'complete',
      createdAt: context.clock.now(),
    })
    return { threadId, reply: { role: 'assistant', position: position + 1 } }
  })
}

/** Plans a new attempt in place of `message` if it was stopped or failed, and otherwise nothing. */
async function planRetry(context: Context, { id, threadId, role, status, position }: AiMessage) {
  if (status === 'generating' || status === 'complete') return { threadId }
  // A new row has a new id, which the process of the earlier attempt cannot write to.
  await context.db.delete(aiMessages).where(eq(aiMessages.id, id))
  return { threadId, reply: { role, position } }
}

export function retryReply(
  context: Context,
  requester: Requester,
  threadId: string,
): Promise<Thread> {
  return startReply(context, requester, async (context) =>
    planRetry(context, await lockThread(context, requester.agencyId, threadId)),
  )
}

export function summariseThread(
  context: Context,
  requester: Requester,
  threadId: string,
): Promise<Thread> {
  return startReply(context, requester, async (context) => {
    const lastMessage = await lockThread(context, requester.agencyId, threadId)
    if (lastMessage.role === 'summary') return planRetry(context, lastMessage)
    assertNotGenerating(lastMessage)
    return { threadId, reply: { role: 'summary', position: lastMessage.position + 1 } }
  })
}
