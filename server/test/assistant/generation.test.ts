import { once } from 'node:events'
import { sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { startServer } from '../../src/server.js'
import { askQuestion, waitForReply } from '../support/assistant-client.js'
import { createClient } from '../support/client.js'
import { useScriptedModel } from '../support/scripted-model.js'
import { createTestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import { connectSocket, startSecondServer } from '../support/test-socket.js'

const server = useTestServer()
const model = useScriptedModel(server)

async function startReply() {
  const agency = await createTestAgency(server)
  const threadId = await askQuestion(agency)
  return { agency, threadId, call: await model.waitForCall() }
}

describe('a reply', () => {
  it('is sent over the socket as it grows, and saved meanwhile', async () => {
    const { agency, threadId, call } = await startReply()
    const socket = await connectSocket(server.url, agency.token)
    const waitForUpdate = (status: string, text: string) =>
      socket.waitForPayload(
        'assistant:update',
        ({ message }) => message.status === status && message.text === text,
      )

    call.sendText('Call ')
    await waitForUpdate('generating', 'Call ')
    await waitForReply(agency, threadId, { status: 'generating', text: 'Call ' })
    call.finish('Raka.')

    expect(await waitForUpdate('complete', 'Call Raka.')).toMatchObject({ threadId })
  })

  it('is stopped from another server, which ends the request to the model', async () => {
    const { agency, threadId, call } = await startReply()
    call.sendText('Call ')
    await waitForReply(agency, threadId, { text: 'Call ' })
    const secondServer = await startSecondServer(server)
    const closed = once(call.response, 'close')

    const client = createClient(secondServer.url, agency.token)
    await client.post(`/ai/threads/${threadId}/stop`).expect(200)

    await closed
    await waitForReply(agency, threadId, { status: 'stopped', text: 'Call ' })
  })

  it('fails when its server has stopped and the lease expires, and can be retried', async () => {
    const agency = await createTestAgency(server)
    const secondServer = await startServer({ ...server.context, runsJobs: false })
    const client = createClient(`http://127.0.0.1:${secondServer.port}`, agency.token)
    const threadId = (await client.post('/ai/chat', { text: 'Hello' }).expect(200)).body.id
    await model.waitForCall()
    await secondServer.stop()
    await waitForReply(agency, threadId, { status: 'generating' })

    server.clock.advance(20_000)
    await waitForReply(agency, threadId, { status: 'failed' })
    await agency.post(`/ai/threads/${threadId}/retry`).expect(200)
    const retriedCall = await model.waitForCall()
    retriedCall.finish('Hello again.')

    const { messages } = await waitForReply(agency, threadId)
    expect(messages).toMatchObject([{ text: 'Hello' }, { text: 'Hello again.' }])
  })

  it('has its lease extended while its server runs', async () => {
    const { agency, threadId, call } = await startReply()
    for (const text of ['a', 'aa', 'aaa']) {
      server.clock.advance(15_000)
      call.sendText('a')
      await waitForReply(agency, threadId, { status: 'generating', text })
    }
    call.finish('.')

    await waitForReply(agency, threadId)
  })

  it('ends the request to the model when its thread is deleted', async () => {
    const { agency, threadId, call } = await startReply()
    const closed = once(call.response, 'close')

    await agency.delete(`/ai/threads/${threadId}`).expect(200)

    await closed
  })

  it('fails, and keeps its text, when the stream closes without a finish reason', async () => {
    const { agency, threadId, call } = await startReply()
    call.sendText('Call ')
    call.response.end()

    await waitForReply(agency, threadId, { status: 'failed', text: 'Call ' })
  })

  it.each([
    ['', 'stop', 'failed'],
    ['Call', 'content_filter', 'failed'],
    ['Call', 'length', 'stopped'],
    ['Call\0', 'stop', 'complete'],
  ])('with the text %j and finish_reason %s is %s', async (text, finishReason, status) => {
    const { agency, threadId, call } = await startReply()
    call.sendChunk([])
    call.finish(text, finishReason)

    await waitForReply(agency, threadId, { status })
  })

  it('is truncated at 8,000 characters', async () => {
    const { agency, threadId, call } = await startReply()
    call.sendText('a'.repeat(9000))

    await waitForReply(agency, threadId, { status: 'stopped', text: 'a'.repeat(8000) })
  })

  it('blocks a question and a summary in its thread', async () => {
    const { agency, threadId, call } = await startReply()

    await agency.post('/ai/chat', { threadId, text: 'And?' }).expect(409, /reply_in_progress/)
    await agency.post('/ai/summary', { threadId }).expect(409, /reply_in_progress/)

    call.finish('Done.')
    await waitForReply(agency, threadId)
  })

  it('takes no job slot', async () => {
    const { agency, threadId, call } = await startReply()

    const { rowCount } = await server.context.db.execute(sql`select from graphile_worker.jobs`)

    expect(rowCount).toBe(0)
    call.finish('Done.')
    await waitForReply(agency, threadId)
  })

  it('is one of at most three per agency', async () => {
    const { agency, threadId, call } = await startReply()
    const threadIds = [threadId, await askQuestion(agency), await askQuestion(agency)]
    const calls = [call, await model.waitForCall(), await model.waitForCall()]

    const response = await agency.post('/ai/chat', { text: 'Fourth' }).expect(429)

    expect(response.body.code).toBe('assistant_busy')
    for (const call of calls) call.finish('Done.')
    for (const threadId of threadIds) await waitForReply(agency, threadId)
  })
})
