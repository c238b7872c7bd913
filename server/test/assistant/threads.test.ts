import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { describe, expect, it, onTestFinished } from 'vitest'
import { consumeRateLimit } from '../../src/http/rate-limit.js'
import { REPLY_LIMIT } from '../../src/modules/assistant/reply-start.js'
import { aiMessages } from '../../src/modules/assistant/tables.js'
import { askQuestion, waitForReply } from '../support/assistant-client.js'
import { createTestAgency, LEVEL_1 } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

describe('threads, with the stand-in', () => {
  it("answer from the agency's recap", async () => {
    const agency = await createTestAgency(server, { levels: [LEVEL_1] })
    const { id: creatorId } = await agency.createCreator({ displayName: 'Raka Pratama' })
    await agency.seedRecap('2026-12', [{ creatorId, diamonds: 9400, liveMinutes: 1200 }])

    const { messages } = await waitForReply(agency, await askQuestion(agency))

    expect(messages[1].recapMonth).toBe('2026-12')
    expect(messages[1].text).toContain('**Raka Pratama**, who needs 600 diamonds for level 1')
  })

  it('save a bullet list of action points, once', async () => {
    const agency = await createTestAgency(server)
    const threadId = await askQuestion(agency)
    await waitForReply(agency, threadId)

    await agency.post('/ai/summary', { threadId }).expect(200)
    const { summary } = await waitForReply(agency, threadId)
    const repeated = await agency.post('/ai/summary', { threadId }).expect(200)

    expect(summary).toMatch(/^- .+(\n- .+)+$/)
    expect(repeated.body.messages).toHaveLength(3)
    expect((await agency.get('/ai/threads')).body.items).toMatchObject([{ hasSummary: true }])
  })

  it('ask a repeated request only once', async () => {
    const agency = await createTestAgency(server)
    const question = { text: 'Who should I call?', requestId: randomUUID() }

    const [first, second] = await Promise.all([
      agency.post('/ai/chat', question).expect(200),
      agency.post('/ai/chat', question).expect(200),
    ])

    expect(second.body.id).toBe(first.body.id)
    expect((await waitForReply(agency, first.body.id)).messages).toHaveLength(2)
  })

  it.each(['#error', '#busy', '#interrupt'])('fail the reply on the fault %s', async (fault) => {
    const agency = await createTestAgency(server)

    await waitForReply(agency, await askQuestion(agency, fault), { status: 'failed' })
  })

  it('refuse a question after 100 messages', async () => {
    const agency = await createTestAgency(server)
    const threadId = await askQuestion(agency)
    const { messages } = await waitForReply(agency, threadId)
    await server.context.db
      .update(aiMessages)
      .set({ position: 99 })
      .where(eq(aiMessages.id, messages[1].id))

    await agency.post('/ai/chat', { threadId, text: 'And?' }).expect(409, /thread_full/)
  })

  it('are listed by last use and can be deleted', async () => {
    const agency = await createTestAgency(server)
    const olderId = await askQuestion(agency, 'Older')
    server.clock.advance(1000)
    await waitForReply(agency, await askQuestion(agency, 'Newer'))
    const listTitles = async () =>
      (await agency.get('/ai/threads')).body.items.map((item: { title: string }) => item.title)
    expect(await listTitles()).toEqual(['Newer', 'Older'])

    await agency.delete(`/ai/threads/${olderId}`).expect(200)

    expect(await listTitles()).toEqual(['Newer'])
  })

  it('are not found by another agency', async () => {
    const agency = await createTestAgency(server)
    const other = await createTestAgency(server)
    const threadId = await askQuestion(agency)

    await other.post(`/ai/threads/${threadId}/stop`).expect(404)
    await other.post(`/ai/threads/${threadId}/retry`).expect(404)
    await other.post('/ai/chat', { threadId, text: 'Hello' }).expect(404)
    await other.post('/ai/summary', { threadId }).expect(404)
    await other.get(`/ai/threads/${threadId}`).expect(404)
    await other.delete(`/ai/threads/${threadId}`).expect(404)

    expect((await other.get('/ai/threads')).body.items).toEqual([])
    await waitForReply(agency, threadId)
  })

  it('are limited per agency, and a refused request does not count', async () => {
    const agency = await createTestAgency(server)
    const other = await createTestAgency(server)
    for (let count = 1; count < REPLY_LIMIT.maxCount; count += 1) {
      await consumeRateLimit(server.context, REPLY_LIMIT, agency.id)
    }
    await agency.post('/ai/summary', { threadId: randomUUID() }).expect(404)
    await waitForReply(agency, await askQuestion(agency))

    const response = await agency.post('/ai/chat', { text: 'One more' }).expect(429)

    expect(response.body.code).toBe('rate_limited')
    await waitForReply(other, await askQuestion(other))
  })

  it('are refused with 503 without AI_BASE_URL, while insights still work', async () => {
    const agency = await createTestAgency(server)
    const { config } = server.context
    const { AI_BASE_URL } = config
    onTestFinished(() => void Object.assign(config, { AI_BASE_URL }))
    config.AI_BASE_URL = undefined

    const response = await agency.post('/ai/chat', { text: 'Hello' }).expect(503)

    expect(response.body.code).toBe('ai_not_configured')
    expect((await agency.get('/ai/status')).body).toEqual({ isConfigured: false })
    await agency.get('/insights').expect(200)
  })
})
