import { sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'
import { z } from 'zod'
import { DEV_PLATFORM_API_KEY } from '../../dev/credentials.js'
import { runInTransaction } from '../../src/context.js'
import { MIN_BROADCAST_INTERVAL_MS } from '../../src/modules/events/broadcast.js'
import { defineSocketEvent, emitToAgency } from '../../src/realtime/event.js'
import { createActivity, createTestEvent } from '../events/fixtures.js'
import { createClient } from '../support/client.js'
import { createTestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import { connectSocket, startSecondServer } from '../support/test-socket.js'

const server = useTestServer()
const testEvent = defineSocketEvent({ name: 'test', summary: 'A test', payload: z.string() })

describe('sockets', () => {
  it('refuses an unknown token', async () => {
    await expect(connectSocket(server.url, 'unknown')).rejects.toThrow('unauthenticated')
  })

  it('delivers an update posted to one server to a socket on another', async () => {
    const secondServer = await startSecondServer(server)
    const agency = await createTestAgency(server)
    const client = await connectSocket(secondServer.url, agency.token)
    const eventId = await createTestEvent(agency)
    const creatorId = (await agency.createCreator()).id
    const activities = [createActivity(creatorId, 70)]
    await server.platform.post('/platform/live-activities', { activities }).expect(200)
    expect(await client.waitForPayload('leaderboard:update')).toMatchObject({
      eventId,
      entries: [{ rank: 1, creatorId, value: 70 }],
    })
  })

  it('coalesces updates from two servers and ends on the final total', async () => {
    const secondServer = await startSecondServer(server)
    const agency = await createTestAgency(server)
    const client = await connectSocket(server.url, agency.token)
    await createTestEvent(agency)
    const creatorId = (await agency.createCreator()).id
    const platforms = [server.platform, createClient(secondServer.url, DEV_PLATFORM_API_KEY)]
    const startTime = performance.now()
    await Promise.all(
      platforms.map(async (platform) => {
        for (let index = 0; index < 40; index++) {
          const activities = [createActivity(creatorId, 1)]
          await platform.post('/platform/live-activities', { activities }).expect(200)
        }
      }),
    )
    await client.waitForPayload('leaderboard:update', ({ entries }) => entries[0].value === 80)
    const sequences = client.listPayloads('leaderboard:update').map(({ sequence }) => sequence)
    // A slower machine only raises this bound.
    const maxCount = 2 + (performance.now() - startTime) / MIN_BROADCAST_INTERVAL_MS
    expect(sequences.length).toBeLessThanOrEqual(maxCount)
    expect(new Set(sequences).size).toBe(sequences.length)
  })

  it('keeps the order of events', async () => {
    const secondServer = await startSecondServer(server)
    const agency = await createTestAgency(server)
    const client = await connectSocket(secondServer.url, agency.token)
    const texts = Array.from({ length: 200 }, (_, index) => String(index))
    for (const text of texts) emitToAgency(server.context, agency.id, testEvent, text)
    await client.waitForPayload('test', (text) => text === '199')
    expect(client.listPayloads('test')).toEqual(texts)
  })

  it("delivers a payload above NOTIFY's size limit", async () => {
    const secondServer = await startSecondServer(server)
    const agency = await createTestAgency(server)
    const client = await connectSocket(secondServer.url, agency.token)
    emitToAgency(server.context, agency.id, testEvent, 'x'.repeat(9000))
    expect(await client.waitForPayload('test')).toHaveLength(9000)
  })

  it('delivers no event to another agency', async () => {
    const secondServer = await startSecondServer(server)
    const agency = await createTestAgency(server)
    const otherAgency = await createTestAgency(server)
    const clients = [
      await connectSocket(server.url, otherAgency.token),
      await connectSocket(secondServer.url, otherAgency.token),
    ]
    emitToAgency(server.context, agency.id, testEvent, 'foreign')
    emitToAgency(server.context, otherAgency.id, testEvent, 'own')
    for (const client of clients) {
      await client.waitForPayload('test')
      expect(client.listPayloads('test')).toEqual(['own'])
    }
  })

  it('delivers nothing from a transaction that rolls back', async () => {
    const agency = await createTestAgency(server)
    const client = await connectSocket(server.url, agency.token)
    const transaction = runInTransaction(server.context, async (context) => {
      emitToAgency(context, agency.id, testEvent, 'rolled back')
      throw new Error('Rollback')
    })
    await expect(transaction).rejects.toThrow('Rollback')
    emitToAgency(server.context, agency.id, testEvent, 'committed')
    expect(await client.waitForPayload('test')).toBe('committed')
  })

  it('disconnects a session that was revoked on another server', async () => {
    const secondServer = await startSecondServer(server)
    const agency = await createTestAgency(server)
    const client = await connectSocket(secondServer.url, agency.token)
    await agency.post('/auth/logout').expect(200)
    await client.waitForDisconnect()
  })

  it('disconnects an expired session and refuses it afterwards', async () => {
    const agency = await createTestAgency(server)
    const client = await connectSocket(server.url, agency.token)
    server.clock.advance(31 * 86_400_000)
    await client.waitForDisconnect()
    await expect(connectSocket(server.url, agency.token)).rejects.toThrow('unauthenticated')
  })

  it('asks for a refetch and delivers again after the listener connection is lost', async () => {
    const secondServer = await startSecondServer(server)
    const agency = await createTestAgency(server)
    const client = await connectSocket(server.url, agency.token)
    await server.context.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'sanggar_socket_listener'`)
    await client.waitForPayload('sync:required')
    emitToAgency(secondServer.context, agency.id, testEvent, 'recovered')
    expect(await client.waitForPayload('test')).toBe('recovered')
  })
})
