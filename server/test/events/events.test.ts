import { describe, expect, it } from 'vitest'
import { announceEventResultsJob } from '../../src/modules/events/results.js'
import { listRunningEvents } from '../../src/modules/events/running-events.js'
import { createTestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import { createActivity, createTestEvent, EVENT, getTimeAtMinute } from './fixtures.js'

const server = useTestServer()
const SCHEDULED = { startAt: getTimeAtMinute(30) }

describe('events', () => {
  it('moves from scheduled to running to finished by server time', async () => {
    const agency = await createTestAgency(server)
    const id = await createTestEvent(agency, SCHEDULED)
    for (const [minute, status] of [
      [29, 'scheduled'],
      [30, 'running'],
      [60, 'finished'],
    ] as const) {
      server.clock.set(getTimeAtMinute(minute))
      for (const filter of ['scheduled', 'running', 'finished']) {
        const { items } = (await agency.get(`/events?status=${filter}`).expect(200)).body
        expect(items).toMatchObject(filter === status ? [{ id, status }] : [])
      }
      const runningEvents = await listRunningEvents(server.context, agency.id)
      expect(runningEvents).toHaveLength(status === 'running' ? 1 : 0)
    }
  })

  it('pages running events by the nearest end', async () => {
    const agency = await createTestAgency(server)
    const laterId = await createTestEvent(agency, { endAt: getTimeAtMinute(90) })
    const soonerId = await createTestEvent(agency)
    const path = '/events?status=running&limit=1'
    const firstPage = (await agency.get(path)).body
    const secondPage = (await agency.get(`${path}&cursor=${firstPage.nextCursor}`)).body
    expect(firstPage.items).toMatchObject([{ id: soonerId }])
    expect(secondPage).toMatchObject({ items: [{ id: laterId }], nextCursor: null })
  })

  it('starts at once when startAt is in the past', async () => {
    const agency = await createTestAgency(server)
    const { body } = await agency.post('/events', { ...EVENT, startAt: getTimeAtMinute(-5) })
    expect(body).toMatchObject({ status: 'running', startAt: getTimeAtMinute(0) })
  })

  it.each([
    ['event_end_before_start', { endAt: EVENT.startAt }],
    ['event_end_in_past', { startAt: getTimeAtMinute(-9), endAt: getTimeAtMinute(-1) }],
    ['duplicate_prize_rank', { prizes: [2, 1, 2].map((rank) => ({ rank, prize: 'Tripod' })) }],
    ['invalid_request', { prizes: [] }],
    ['invalid_request', { endAt: '9999-12-31T23:59:59-10:00' }],
  ])('refuses with %s for %j', async (code, fields) => {
    const agency = await createTestAgency(server)
    expect((await agency.post('/events', { ...EVENT, ...fields })).body.code).toBe(code)
  })

  it('can be edited and cancelled before the start', async () => {
    const agency = await createTestAgency(server)
    const path = `/events/${await createTestEvent(agency, SCHEDULED)}`
    const prizes = [3, 1].map((rank) => ({ rank, prize: `Prize ${rank}` }))
    await agency.put(path, { ...EVENT, ...SCHEDULED, metric: 'hours', prizes }).expect(200)
    const { body } = await agency.get(path)
    expect(body).toMatchObject({ metric: 'hours', prizes: [{ rank: 1 }, { rank: 3 }] })
    await agency.delete(path).expect(200)
    await agency.get(path).expect(404)
  })

  it('can be neither edited nor cancelled from the start on', async () => {
    const agency = await createTestAgency(server)
    const path = `/events/${await createTestEvent(agency)}`
    expect((await agency.put(path, EVENT).expect(409)).body.code).toBe('event_started')
    await agency.delete(path).expect(409)
  })

  it("answers 404 for another agency's event", async () => {
    const path = `/events/${await createTestEvent(await createTestAgency(server), SCHEDULED)}`
    const otherAgency = await createTestAgency(server)
    await otherAgency.get(path).expect(404)
    await otherAgency.get(`${path}/leaderboard`).expect(404)
    await otherAgency.put(path, EVENT).expect(404)
    await otherAgency.delete(path).expect(404)
    expect((await otherAgency.get('/events')).body.items).toEqual([])
  })

  it('announces the winner once, after the end', async () => {
    const agency = await createTestAgency(server)
    const id = await createTestEvent(agency)
    const activities = [createActivity((await agency.createCreator()).id, 10)]
    await server.platform.post('/platform/live-activities', { activities }).expect(200)
    for (const minute of [59, 60, 61]) {
      server.clock.set(getTimeAtMinute(minute))
      await announceEventResultsJob.run(server.context)
    }
    expect((await agency.get('/notifications')).body.items).toMatchObject([
      {
        targetRoute: `/events/${id}`,
        body: expect.stringContaining('Dinda Ayu won'),
        createdAt: getTimeAtMinute(60),
      },
    ])
  })
})
