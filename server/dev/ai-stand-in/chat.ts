import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { Router, type Response } from 'express'
import type { ChatCompletion, ChatCompletionChunk } from 'openai/resources/chat/completions'
import { z } from 'zod'
import { composeAnswer } from './chat-answers.js'
import { createErrorBody } from './error-body.js'

const WORD_INTERVAL_MS = 20
const SLOW_WORD_INTERVAL_MS = 500
const WORDS_BEFORE_FAILURE = 8

const requestSchema = z.object({
  model: z.string(),
  stream: z.boolean().nullish(),
  messages: z
    .array(z.object({ role: z.enum(['system', 'user', 'assistant']), content: z.string() }))
    .min(1),
})

type Identity = Pick<ChatCompletion, 'id' | 'created' | 'model'>

async function streamAnswer(
  response: Response,
  identity: Identity,
  answer: string,
  fault: string | undefined,
): Promise<void> {
  const sendEvent = (data: object): boolean => response.write(`data: ${JSON.stringify(data)}\n\n`)
  const sendDelta = (delta: ChatCompletionChunk.Choice.Delta, reason: 'stop' | null = null) =>
    sendEvent({
      ...identity,
      object: 'chat.completion.chunk',
      choices: [{ index: 0, delta, logprobs: null, finish_reason: reason }],
    } satisfies ChatCompletionChunk)

  response.type('text/event-stream')
  sendDelta({ role: 'assistant', content: '' })
  for (const [index, word] of answer.split(/(?<=\s)/).entries()) {
    await sleep(fault === '#slow' ? SLOW_WORD_INTERVAL_MS : WORD_INTERVAL_MS)
    if (response.destroyed) return
    if (fault === '#interrupt' && index === WORDS_BEFORE_FAILURE) {
      sendEvent(createErrorBody('server_error', 'forced failure during the stream.'))
      return void response.end()
    }
    sendDelta({ content: word })
  }
  sendDelta({}, 'stop')
  response.end('data: [DONE]\n\n')
}

/**
 * A stand-in for the chat completions endpoint. A question that contains `#error`, `#busy`,
 * `#interrupt` or `#slow` gets a 500, a 429, an error during the stream or a slow stream.
 */
export function createChatRouter(): Router {
  return Router().post('/chat/completions', async (request, response) => {
    const { data: body, error } = requestSchema.safeParse(request.body)
    if (error) {
      return response.status(400).json(createErrorBody('invalid_request_error', error.message))
    }
    const fault = /#(error|busy|interrupt|slow)\b/.exec(
      body.messages.at(-1)?.content.split('\n\n').at(-1) ?? '',
    )?.[0]
    if (fault === '#error') {
      return response.status(500).json(createErrorBody('server_error', 'forced failure.'))
    }
    if (fault === '#busy') {
      return response.status(429).json(createErrorBody('rate_limit_error', 'forced rate limit.'))
    }

    const content = composeAnswer(body.messages)
    const created = Math.floor(Date.now() / 1000)
    const identity = { id: `chatcmpl-${randomUUID()}`, created, model: body.model }
    if (body.stream) return streamAnswer(response, identity, content, fault)
    const message = { role: 'assistant' as const, content, refusal: null }
    return response.json({
      ...identity,
      object: 'chat.completion',
      choices: [{ index: 0, message, logprobs: null, finish_reason: 'stop' }],
    } satisfies ChatCompletion)
  })
}
