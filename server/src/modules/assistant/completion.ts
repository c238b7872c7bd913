import type OpenAI from 'openai'
import type { PromptMessage } from './prompt.js'

/** It includes a reasoning model's hidden tokens, so it is well above a reply's length. */
const MAX_COMPLETION_TOKENS = 4000
/** For an endpoint that ignores `max_completion_tokens`. */
const MAX_REPLY_LENGTH = 8000

export type ChatModel = { client: OpenAI; model: string }

/**
 * Streams a chat completion, and passes the whole text so far to `onText`. Returns `stopped` if
 * the text reached a length limit. Throws unless the stream ends with a finish reason and text.
 */
export async function streamCompletion(
  { client, model }: ChatModel,
  messages: PromptMessage[],
  signal: AbortSignal,
  onText: (text: string) => void,
): Promise<'complete' | 'stopped'> {
  const stream = await client.chat.completions.create(
    { model, messages, stream: true, max_completion_tokens: MAX_COMPLETION_TOKENS },
    { signal },
  )
  let text = ''
  let finishReason: string | null = null
  for await (const chunk of stream) {
    // A usage or filter chunk has no choices, and some endpoints omit the empty fields.
    const choice = chunk.choices?.[0]
    text += (choice?.delta?.content ?? choice?.delta?.refusal ?? '').replaceAll('\0', '')
    onText(text.slice(0, MAX_REPLY_LENGTH))
    finishReason = text.length > MAX_REPLY_LENGTH ? 'length' : (choice?.finish_reason ?? null)
    if (finishReason) break
  }
  // The client ends the iteration without an error on an abort or a closed stream.
  if (!text.trim() || !finishReason || finishReason === 'content_filter') {
    throw new Error(`Completion ended with finish_reason ${finishReason}, length ${text.length}`)
  }
  return finishReason === 'length' ? 'stopped' : 'complete'
}
