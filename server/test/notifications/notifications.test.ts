import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { createNotification, type NewNotification } from '../../src/modules/notifications/create.js'
import { createTestAgency, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import { connectSocket } from '../support/test-socket.js'

const server = useTestServer()
const TEXTS = {
  en: { title: 'Report due', body: 'Import it.' },
  id: { title: 'Laporan ditunggu', body: 'Impor sekarang.' },
}

async function notifyAgency(agency: TestAgency, fields?: Partial<NewNotification>): Promise<void> {
  server.clock.advance(1000)
  const defaults = { kind: 'report', texts: TEXTS, targetRoute: '/import' } as const
  await createNotification(server.context, { ...defaults, agencyId: agency.id, ...fields })
}

async function listInbox(
  agency: TestAgency,
  query = '',
): Promise<{ id: string; targetRoute: string }[]> {
  return (await agency.get(`/notifications${query}`).expect(200)).body.items
}

async function registerDevice(agency: TestAgency, token: string = randomUUID()): Promise<string> {
  await agency.put('/push-device', { token, platform: 'android', language: 'id' }).expect(200)
  return token
}

async function listPushMessages(token: string): Promise<{ body: string }[]> {
  await server.runJobs()
  const response = await fetch(`${server.simulator.url}/push-messages/${token}`)
  return (await response.json()) as { body: string }[]
}

describe('inbox', () => {
  it("lists the newest first, in the request's language", async () => {
    const agency = await createTestAgency(server)
    await notifyAgency(agency)
    await notifyAgency(agency, { targetRoute: '/wallet' })
    const { body } = await agency.get('/notifications?limit=1').set('Accept-Language', 'id')
    expect(body.items).toMatchObject([{ ...TEXTS.id, targetRoute: '/wallet', read: false }])
    expect(await listInbox(agency, `?cursor=${body.nextCursor}`)).toMatchObject([TEXTS.en])
  })

  it('marks one as read, and then all', async () => {
    const agency = await createTestAgency(server)
    await notifyAgency(agency)
    await notifyAgency(agency)
    const [newest, oldest] = await listInbox(agency)
    await agency.post(`/notifications/${newest?.id}/read`).expect(200)
    expect(await listInbox(agency, '?filter=unread')).toEqual([oldest])
    await agency.post('/notifications/read-all').expect(200)
    expect(await listInbox(agency)).toMatchObject([{ read: true }, { read: true }])
  })

  it("neither shows nor changes another agency's notification", async () => {
    const agency = await createTestAgency(server)
    const otherAgency = await createTestAgency(server)
    await notifyAgency(agency)
    const [item] = await listInbox(agency)
    await otherAgency.get(`/notifications/${item?.id}`).expect(404)
    await otherAgency.post(`/notifications/${item?.id}/read`).expect(404)
    await otherAgency.post('/notifications/read-all').expect(200)
    expect(await listInbox(otherAgency)).toEqual([])
    expect(await listInbox(agency)).toMatchObject([{ read: false }])
  })

  it.each(['/notifications', '/settings/pin'])(
    'opens an item for %s in full',
    async (targetRoute) => {
      const agency = await createTestAgency(server)
      await notifyAgency(agency, { targetRoute })
      const [item] = await listInbox(agency)
      expect(item?.targetRoute).toBe(`/notifications/${item?.id}`)
      expect((await agency.get(`/notifications/${item?.id}`)).body).toEqual(item)
    },
  )

  it('emits notification:new', async () => {
    const agency = await createTestAgency(server)
    const client = await connectSocket(server.url, agency.token)
    await notifyAgency(agency)
    const [item] = await listInbox(agency)
    const expected = { id: item?.id, kind: 'report', targetRoute: '/import' }
    expect(await client.waitForPayload('notification:new')).toEqual(expected)
  })
})

describe('news', () => {
  it('reaches every agency once, and no agency that joins later', async () => {
    const agencies = [await createTestAgency(server), await createTestAgency(server)]
    const path = `/platform/news/${randomUUID()}`
    await server.platform.put(path, { texts: TEXTS }).expect(200)
    const laterAgency = await createTestAgency(server)
    await server.platform.put(path, { texts: TEXTS }).expect(200)
    for (const agency of agencies) expect(await listInbox(agency)).toHaveLength(1)
    expect(await listInbox(laterAgency)).toEqual([])
  })

  it('reaches only the named agency, which cannot be changed', async () => {
    const agency = await createTestAgency(server)
    const otherAgency = await createTestAgency(server)
    const path = `/platform/news/${randomUUID()}`
    await server.platform.put(path, { texts: TEXTS, agencyId: agency.id }).expect(200)
    await server.platform.put(path, { texts: TEXTS, agencyId: otherAgency.id }).expect(409)
    expect(await listInbox(agency)).toMatchObject([{ kind: 'platform' }])
    expect(await listInbox(otherAgency)).toEqual([])
  })

  it.each(['https://example.com', '/settings/pin', '/wallet/../top-up'])(
    'refuses the targetRoute %s',
    async (targetRoute) => {
      const news = { texts: TEXTS, targetRoute }
      await server.platform.put(`/platform/news/${randomUUID()}`, news).expect(400)
    },
  )
})

describe('push', () => {
  it("hands the platform one message per notification, in the device's language", async () => {
    const agency = await createTestAgency(server)
    const token = await registerDevice(agency)
    await notifyAgency(agency, { deduplicationKey: 'reminder' })
    await notifyAgency(agency, { deduplicationKey: 'reminder' })
    const [item] = await listInbox(agency)
    const data = { notificationId: item?.id, targetRoute: '/import' }
    expect(await listPushMessages(token)).toEqual([
      { ...TEXTS.id, token, platform: 'android', channelId: 'report', data },
    ])
  })

  it('truncates a long body', async () => {
    const agency = await createTestAgency(server)
    const token = await registerDevice(agency)
    const text = { title: 'News', body: '💎'.repeat(2000) }
    await notifyAgency(agency, { texts: { en: text, id: text } })
    expect(await listPushMessages(token)).toMatchObject([{ body: `${'💎'.repeat(239)}…` }])
  })

  it.each<[string, (agency: TestAgency, token: string) => unknown]>([
    ['sign-out', (agency) => agency.post('/auth/logout').expect(200)],
    ['expiry', () => server.clock.advance(31 * 86_400_000)],
    ['a new token', (agency) => registerDevice(agency)],
    [
      "another owner's sign-in on the device",
      async (_agency, token) => registerDevice(await createTestAgency(server), token),
    ],
  ])('sends nothing to a token after %s', async (_name, endRegistration) => {
    const agency = await createTestAgency(server)
    const token = await registerDevice(agency)
    await endRegistration(agency, token)
    await notifyAgency(agency)
    expect(await listPushMessages(token)).toEqual([])
  })
})
