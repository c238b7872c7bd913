import { once } from 'node:events'
import type { Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import express, { type Response } from 'express'
import { afterAll, afterEach, beforeAll, vi } from 'vitest'
import type { PromptMessage } from '../../src/modules/assistant/prompt.js'
import type { TestServer } from './test-server.js'

/** One request to the chat completions endpoint, which the test answers chunk by chunk. */
export type ModelCall = {
  body: { messages: PromptMessage[] }
  response: Response
  sendChunk: (choices: object[]) => void
  sendText: (content: string) => void
  finish: (content: string, finishReason?: string) => void
}

export type ScriptedModel = { waitForCall: () => Promise<ModelCall> }

function createCall(body: ModelCall['body'], response: Response): ModelCall {
  const sendChunk = (choices: object[]): void =>
    void response.write(`data: ${JSON.stringify({ object: 'chat.completion.chunk', choices })}\n\n`)
  const sendText = (content: string): void => sendChunk([{ index: 0, delta: { content } }])
  function finish(content: string, finishReason = 'stop'): void {
    sendText(content)
    sendChunk([{ index: 0, delta: {}, finish_reason: finishReason }])
    response.end('data: [DONE]\n\n')
  }
  return { body, response: response.type('text/event-stream'), sendChunk, sendText, finish }
}

/** Points `server` at a chat endpoint that the calling test file controls. */
export function useScriptedModel(server: TestServer): ScriptedModel {
  let httpServer: Server
  let pendingCalls: ModelCall[] = []

  beforeAll(async () => {
    httpServer = express()
      .post('/chat/completions', express.json(), (request, response) => {
        pendingCalls.push(createCall(request.body, response))
      })
      .listen(0, '127.0.0.1')
    await once(httpServer, 'listening')
    const { port } = httpServer.address() as AddressInfo
    server.context.config.AI_BASE_URL = `http://127.0.0.1:${port}`
  })
  afterEach(() => {
    pendingCalls = []
  })
  afterAll(() => httpServer.close().closeAllConnections())

  return { waitForCall: () => vi.waitUntil(() => pendingCalls.shift(), { timeout: 10_000 }) }
}
