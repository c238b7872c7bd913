import { randomUUID } from 'node:crypto'
import { beforeEach, expect, test } from 'vitest'
import { getFollowerBand, maskContact } from '../../src/modules/talent/anonymization.js'
import { deleteProspect } from '../../src/modules/talent/prospects.js'
import { prospects } from '../../src/modules/talent/tables.js'
import { createClient } from '../support/client.js'
import { runDuringTransaction } from '../support/lock-contention.js'
import { createTestAgency, type TestAgency } from '../support/test-agency.js'
import { TEST_TIME, useTestServer } from '../support/test-server.js'

const PROSPECT = {
  handle: '@Andini88',
  contact: '0812 3456 7890',
  category: 'music',
  followerCount: 24_000,
  city: 'Bandung',
}

const server = useTestServer()

beforeEach(async () => {
  await server.context.db.delete(prospects)
})

async function putProspect(fields: object = {}, id: string = randomUUID()): Promise<string> {
  await server.platform.put(`/platform/prospects/${id}`, { ...PROSPECT, ...fields }).expect(200)
  server.clock.advance(1000)
  return id
}

/** Follows the cursors through pages of one item. */
async function listIds(agency: TestAgency, query: object = {}): Promise<string[]> {
  const ids: string[] = []
  let cursor: string | undefined
  do {
    const { body } = await agency
      .get('/prospects')
      .query({ ...query, cursor, limit: 1 })
      .expect(200)
    ids.push(...body.items.map(({ id }: { id: string }) => id))
    cursor = body.nextCursor
  } while (cursor)
  return ids
}

test.each([
  ['0812 3456 7890', '0812***90'],
  ['+62 812-3456-7890', '+628***90'],
  ['andini88@mail.example', 'an***8@***'],
  ['ab@mail.example', '***@***'],
  ['1234', '***'],
])('the contact %s is masked as %s', (contact, expected) => {
  expect(maskContact(contact)).toBe(expected)
})

test('a follower band includes its lower bound', () => {
  expect([999, 1000, 10_000, 999_999, 1_000_000].map(getFollowerBand)).toEqual([
    'under_1k',
    '1k_10k',
    '10k_100k',
    '100k_1m',
    'over_1m',
  ])
})

test('the owner sees only masked values, and nothing else is stored', async () => {
  const id = await putProspect()
  const expected = {
    id,
    maskedHandle: 'an***8',
    maskedContact: '0812***90',
    category: 'music',
    followerBand: '10k_100k',
    city: 'Bandung',
  }
  const agency = await createTestAgency(server)
  expect((await agency.get('/prospects')).body.items).toEqual([{ ...expected, invitedAt: null }])
  expect(await server.context.db.select().from(prospects)).toEqual([
    { ...expected, listedAt: new Date(TEST_TIME) },
  ])
})

test('the search matches visible characters and no hidden ones', async () => {
  const id = await putProspect()
  const agency = await createTestAgency(server)
  for (const search of ['@AN', 'an***8', 'bandung']) {
    expect(await listIds(agency, { search }), search).toEqual([id])
  }
  for (const search of ['andi', 'andini88', '3456', 'a_', '%']) {
    expect(await listIds(agency, { search }), search).toEqual([])
  }
})

test('filters combine, and the newest prospect is first', async () => {
  const musicId = await putProspect()
  const gamingId = await putProspect({ category: 'gaming' })
  const smallId = await putProspect({ category: 'gaming', followerCount: 10 })
  const agency = await createTestAgency(server)
  expect(await listIds(agency)).toEqual([smallId, gamingId, musicId])
  expect(await listIds(agency, { category: 'gaming', followerBand: '10k_100k' })).toEqual([
    gamingId,
  ])
})

test('concurrent and repeated invites send one webhook with the referral link', async () => {
  const prospectId = await putProspect()
  const agency = await createTestAgency(server)
  const sendInvite = () => agency.post(`/prospects/${prospectId}/invite`).expect(200)
  const [{ body }] = await Promise.all([sendInvite(), sendInvite(), sendInvite()])
  server.clock.advance(1000)
  expect((await sendInvite()).body).toEqual(body)
  await server.runJobs()
  const { referralUrl } = (await agency.get('/website')).body
  expect(
    server.simulator.webhooks.filter(({ data }) => data.prospectId === prospectId),
  ).toMatchObject([{ type: 'prospect.invited', data: { agencyId: agency.id, referralUrl } }])
})

test('an invite to a prospect who is being removed is 404', async () => {
  const id = await putProspect()
  const agency = await createTestAgency(server)
  const [response] = await runDuringTransaction(server, (context) => deleteProspect(context, id), [
    () => agency.post(`/prospects/${id}/invite`),
  ])
  expect(response.status).toBe(404)
})

test('invites belong to one agency and are listed by their time', async () => {
  const [olderId, newerId] = [await putProspect(), await putProspect(), await putProspect()]
  const agency = await createTestAgency(server)
  const other = await createTestAgency(server)
  await agency.post(`/prospects/${newerId}/invite`)
  server.clock.advance(1000)
  await agency.post(`/prospects/${olderId}/invite`)
  expect(await listIds(agency, { isInvited: true })).toEqual([olderId, newerId])
  expect(await listIds(other, { isInvited: true })).toEqual([])
})

test('the platform updates and removes a prospect', async () => {
  const agency = await createTestAgency(server)
  const id = await putProspect({ category: 'dance' }, await putProspect())
  await agency.post(`/prospects/${id}/invite`).expect(200)
  expect(await listIds(agency, { category: 'dance' })).toEqual([id])
  await server.platform.delete(`/platform/prospects/${id}`).expect(200)
  await agency.post(`/prospects/${id}/invite`).expect(404)
})

test("the simulator's default prospect is accepted", async () => {
  await createClient(server.simulator.url).post('/actions/add-prospect', {}).expect(200)
  expect(await server.context.db.$count(prospects)).toBe(1)
})
