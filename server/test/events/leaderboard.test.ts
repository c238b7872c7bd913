import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import type { Test } from 'supertest'
import { beforeEach, describe, expect, it } from 'vitest'
import { deleteOldActivitiesJob } from '../../src/modules/events/activity.js'
import { broadcastLeaderboard } from '../../src/modules/events/broadcast.js'
import { liveActivities } from '../../src/modules/events/tables.js'
import { createTestAgency, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import { connectSocket } from '../support/test-socket.js'
import { createActivity, createTestEvent, getTimeAtMinute } from './fixtures.js'

const server = useTestServer()
let agency: TestAgency
let firstId: string
let secondId: string

beforeEach(async () => {
  agency = await createTestAgency(server)
  firstId = (await agency.createCreator()).id
  secondId = (await agency.createCreator()).id
})

function postActivities(...activities: object[]): Test {
  return server.platform.post('/platform/live-activities', { activities }).expect(200)
}

async function listScores(eventId: string): Promise<[string, number][]> {
  const { entries } = (await agency.get(`/events/${eventId}`).expect(200)).body
  return entries.map(({ creatorId, value }: { creatorId: string; value: number }) => [
    creatorId,
    value,
  ])
}

describe('leaderboard', () => {
  it('gives a tie to whoever reached the value first, whatever the arrival order', async () => {
    const eventId = await createTestEvent(agency)
    server.clock.set(getTimeAtMinute(30))
    await postActivities(createActivity(secondId, 60, 9), createActivity(secondId, 40, 1))
    await postActivities(createActivity(firstId, 100, 8), createActivity(firstId, 0, 20))
    expect(await listScores(eventId)).toEqual([
      [firstId, 100],
      [secondId, 100],
    ])
  })

  it('is the same for any duplication, order and concurrency of batches', async () => {
    const activityArbitrary = fc.record({
      creatorId: fc.constantFrom(firstId, secondId),
      diamonds: fc.nat(3),
      minute: fc.nat(5),
    })
    const property = fc.asyncProperty(
      fc.array(activityArbitrary, { minLength: 1 }),
      async (rows) => {
        const eventId = await createTestEvent(agency)
        const activities = rows.map((row) =>
          createActivity(row.creatorId, row.diamonds, row.minute),
        )
        await Promise.all([
          postActivities(...activities.toReversed(), ...activities),
          ...activities.map((activity) => postActivities(activity)),
        ])
        const expected = [firstId, secondId]
          .sort()
          .map((id) => {
            const counted = rows.filter((row) => row.creatorId === id && row.diamonds > 0)
            const total = counted.reduce((sum, row) => sum + row.diamonds, 0)
            return { id, total, minute: Math.max(...counted.map((row) => row.minute)) }
          })
          .filter(({ total }) => total > 0)
          .sort((first, second) => second.total - first.total || first.minute - second.minute)
        expect(await listScores(eventId)).toEqual(expected.map(({ id, total }) => [id, total]))
      },
    )
    await fc.assert(property, { numRuns: 12 })
  })

  it('truncates hours and ignores diamonds in an hours event', async () => {
    const eventId = await createTestEvent(agency, { metric: 'hours' })
    await postActivities(
      { ...createActivity(firstId, 5), liveMinutes: 1199 },
      createActivity(secondId, 900),
    )
    expect(await listScores(eventId)).toEqual([[firstId, 19.98]])
  })

  it('ignores activity outside the period, of another agency, or of a creator who left', async () => {
    const eventId = await createTestEvent(agency)
    const otherCreator = await (await createTestAgency(server)).createCreator()
    const formerCreator = await agency.createCreator({ status: 'left' })
    await postActivities(
      createActivity(firstId, 5, -1),
      createActivity(firstId, 5, 60),
      createActivity(otherCreator.id, 5),
      createActivity(formerCreator.id, 5),
    )
    expect(await listScores(eventId)).toEqual([])
  })

  it('reports unknown creators and accepts the rest of the batch', async () => {
    const unknownId = randomUUID()
    const { body } = await postActivities(createActivity(unknownId, 5), createActivity(firstId, 5))
    expect(body).toEqual({ acceptedCount: 1, unknownCreatorIds: [unknownId] })
  })

  it('freezes at endAt, also for earlier activity that arrives late', async () => {
    const eventId = await createTestEvent(agency)
    await postActivities(createActivity(firstId, 5))
    server.clock.set(getTimeAtMinute(60))
    await postActivities(createActivity(secondId, 50, 59))
    expect(await listScores(eventId)).toEqual([[firstId, 5]])
  })

  it('emits no update after the finish', async () => {
    const client = await connectSocket(server.url, agency.token)
    const finishedId = await createTestEvent(agency)
    const runningId = await createTestEvent(agency, { endAt: getTimeAtMinute(90) })
    server.clock.set(getTimeAtMinute(60))
    await broadcastLeaderboard(server.context, finishedId)
    await broadcastLeaderboard(server.context, runningId)
    await client.waitForPayload('leaderboard:update')
    expect(client.listPayloads('leaderboard:update')).toMatchObject([{ eventId: runningId }])
  })

  it('continues the ranks on the next page, for the owner and the platform', async () => {
    const eventId = await createTestEvent(agency)
    await postActivities(createActivity(firstId, 9), createActivity(secondId, 5))
    const path = `/events/${eventId}/leaderboard?limit=1`
    const { nextCursor } = (await agency.get(path)).body
    const expected = { items: [{ rank: 2, creatorId: secondId }], nextCursor: null }
    expect((await agency.get(`${path}&cursor=${nextCursor}`)).body).toMatchObject(expected)
    const platformPage = await server.platform.get(`/platform${path}&cursor=${nextCursor}`)
    expect(platformPage.body).toMatchObject(expected)
    const platformEvents = await server.platform.get(`/platform/agencies/${agency.id}/events`)
    expect(platformEvents.body.items).toMatchObject([{ leader: { creatorId: firstId } }])
  })

  it('keeps an activity id for as long as a duplicate could count', async () => {
    const dayMinutes = 1440
    await createTestEvent(agency, { endAt: getTimeAtMinute(5 * dayMinutes) })
    await postActivities(createActivity(firstId, 5))
    for (const [day, expectedCount] of [
      [4, 1],
      [5, 0],
    ] as const) {
      server.clock.set(getTimeAtMinute(day * dayMinutes))
      await deleteOldActivitiesJob.run(server.context)
      const condition = eq(liveActivities.agencyId, agency.id)
      expect(await server.context.db.$count(liveActivities, condition)).toBe(expectedCount)
    }
  })
})
