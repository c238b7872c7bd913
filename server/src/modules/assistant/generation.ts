import { setTimeout as sleep } from 'node:timers/promises'
import { eq } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { formatActionPoints } from './action-points.js'
import { loadAgencyData } from './agency-data.js'
import { streamCompletion, type ChatModel } from './completion.js'
import { getLeaseExpiry, listMessages, updateGeneratingMessages } from './messages.js'
import { buildPrompt } from './prompt.js'
import type { Requester } from './reply-start.js'
import { aiMessages, type AiMessage } from './tables.js'

const SAVE_INTERVAL_MS = 150
const HEARTBEAT_INTERVAL_MS = 1000
/** The client's own timeout ends with the response headers, so it does not bound a stream. */
const GENERATION_TIMEOUT_MS = 180_000

type Draft = Pick<AiMessage, 'text' | 'recapMonth'>

/**
 * Saves `draft` and extends the lease at intervals. Returns when `signal` aborts, or when the
 * message has been stopped or deleted.
 */
async function saveProgress(
  context: Context,
  replyId: string,
  draft: Draft,
  signal: AbortSignal,
): Promise<void> {
  let savedText = ''
  let savedAt = performance.now()
  while (await sleep(SAVE_INTERVAL_MS, true, { signal }).catch(() => false)) {
    if (draft.text === savedText && performance.now() - savedAt < HEARTBEAT_INTERVAL_MS) continue
    savedText = draft.text
    savedAt = performance.now()
    const fields = { ...draft, leaseExpiresAt: getLeaseExpiry(context) }
    if ((await updateGeneratingMessages(context, eq(aiMessages.id, replyId), fields)) === 0) return
  }
}

/** Generates the text of `reply` and saves its final status. It never rejects. */
export async function generateReply(
  context: Context,
  chatModel: ChatModel,
  requester: Requester,
  reply: AiMessage,
): Promise<void> {
  const logError = (error: unknown): void =>
    context.logger.warn({ err: error, messageId: reply.id }, 'Reply generation failed')
  const draft: Draft = { text: '', recapMonth: null }
  const controller = new AbortController()
  const timeout = setTimeout(() => controller.abort(), GENERATION_TIMEOUT_MS)
  const progress = saveProgress(context, reply.id, draft, controller.signal)
    .catch(logError)
    .finally(() => controller.abort())

  let status: AiMessage['status'] = 'failed'
  let failure: unknown
  try {
    const agencyData = await loadAgencyData(context, requester)
    draft.recapMonth = agencyData.recap?.month ?? null
    const prompt = buildPrompt({
      agencyData,
      language: requester.language,
      history: await listMessages(context, reply.threadId),
      isSummary: reply.role === 'summary',
    })
    status = await streamCompletion(chatModel, prompt, controller.signal, (text) => {
      draft.text = reply.role === 'summary' ? formatActionPoints(text) : text
    })
  } catch (error) {
    failure = error
  }

  clearTimeout(timeout)
  controller.abort()
  await progress
  try {
    const fields = { ...draft, status }
    const updatedCount = await updateGeneratingMessages(
      context,
      eq(aiMessages.id, reply.id),
      fields,
    )
    // With no row updated, the owner stopped the reply and `failure` is only the abort.
    if (failure && updatedCount > 0) logError(failure)
  } catch (error) {
    logError(error)
  }
}
