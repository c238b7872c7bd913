import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'
import { countPendingSubmissions } from '../../src/modules/campaigns/pending-count.js'
import { notifications } from '../../src/modules/notifications/tables.js'
import { createClient } from '../support/client.js'
import { createTestAgency, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import {
  createDraft,
  createSubmissions,
  DEADLINE,
  getBalance,
  getCampaign,
  publishCampaign,
  putSubmission,
  receiveWebhooks,
} from './support.js'

const server = useTestServer()
let agency: TestAgency
let campaignId: string

beforeEach(async () => {
  agency = await createTestAgency(server, { balanceIdr: 1_105_000 })
  campaignId = await publishCampaign(agency)
})

const approveSubmissions = (submissionIds: string[]) =>
  agency.sendWithPin('post', '/submissions/approve', { submissionIds })
const rejectSubmissions = (submissionIds: string[], reason = 'Off topic') =>
  agency.post('/submissions/reject', { submissionIds, reason })

test('a repeated submission changes nothing, even after the deadline', async () => {
  const fields = { campaignId, creatorId: (await agency.createCreator()).id }
  const { body } = await putSubmission(server, fields).expect(200)
  server.clock.set(DEADLINE)
  await putSubmission(server, fields, body.id).expect(200, body)
  expect(await countPendingSubmissions(server.context, agency.id)).toBe(1)
})

test('a repeat with another creator or link is 409', async () => {
  const fields = { campaignId, creatorId: (await agency.createCreator()).id }
  const { id } = (await putSubmission(server, fields)).body
  const creatorId = (await agency.createCreator()).id
  await putSubmission(server, { ...fields, creatorId }, id).expect(409)
  await putSubmission(server, { ...fields, contentUrl: 'https://video.example/2' }, id).expect(409)
})

test.each([
  [{ ugcEnabled: false }, 'ugc_disabled'],
  [{ status: 'left' as const }, 'creator_left'],
])('a creator with %o is refused as %s', async (fields, code) => {
  const creatorId = (await agency.createCreator(fields)).id
  expect((await putSubmission(server, { campaignId, creatorId })).body.code).toBe(code)
})

test('a draft and a campaign at its deadline accept no submission', async () => {
  const creatorId = (await agency.createCreator()).id
  await putSubmission(server, { campaignId: (await createDraft(agency)).id, creatorId }).expect(409)
  server.clock.set(DEADLINE)
  await putSubmission(server, { campaignId, creatorId }).expect(409)
})

test("another agency's creator cannot submit", async () => {
  const creatorId = (await (await createTestAgency(server)).createCreator()).id
  await putSubmission(server, { campaignId, creatorId }).expect(404)
})

test('the content link must be https', async () => {
  const fields = { campaignId, creatorId: (await agency.createCreator()).id }
  await putSubmission(server, { ...fields, contentUrl: 'http://video.example/1' }).expect(400)
})

test('one PIN approves a batch, which is paid from the hold', async () => {
  const ids = await createSubmissions(server, agency, campaignId, 2)
  expect((await approveSubmissions(ids)).body).toMatchObject({
    approvedCount: 2,
    rewardedIdr: 100_000,
  })
  expect(await getCampaign(agency, campaignId)).toMatchObject({ approvedCount: 2, heldIdr: 0 })
  expect(await getBalance(agency)).toBe(1_000_000)
})

test('a batch over the quota approves nothing, in any of its campaigns', async () => {
  const otherId = await publishCampaign(agency)
  const ids = [
    ...(await createSubmissions(server, agency, otherId, 1)),
    ...(await createSubmissions(server, agency, campaignId, 3)),
  ]
  expect((await approveSubmissions(ids)).body).toMatchObject({ code: 'quota_reached', count: 2 })
  expect(await countPendingSubmissions(server.context, agency.id)).toBe(4)
})

test('a batch with an unknown id approves nothing', async () => {
  const ids = await createSubmissions(server, agency, campaignId, 1)
  expect((await approveSubmissions([...ids, randomUUID()])).status).toBe(404)
  expect(await countPendingSubmissions(server.context, agency.id)).toBe(1)
})

test('approving a submission again pays it once', async () => {
  const [id] = await createSubmissions(server, agency, campaignId, 1)
  await approveSubmissions([id, id])
  expect((await approveSubmissions([id])).body).toMatchObject({ approvedCount: 0 })
  expect(await receiveWebhooks(server, 'submission.decided', id)).toMatchObject([
    { status: 'approved', rewardIdr: 50_000 },
  ])
})

test('a creator is rewarded once per campaign', async () => {
  const fields = { campaignId, creatorId: (await agency.createCreator()).id }
  const firstId = (await putSubmission(server, fields)).body.id
  const secondId = (await putSubmission(server, fields)).body.id
  expect((await approveSubmissions([firstId, secondId])).body.code).toBe('creator_already_rewarded')
  expect((await approveSubmissions([firstId])).status).toBe(200)
  expect((await approveSubmissions([secondId])).body.code).toBe('creator_already_rewarded')
})

test('a rejection needs a reason, which reaches the platform', async () => {
  const [id] = await createSubmissions(server, agency, campaignId, 1)
  await rejectSubmissions([id], ' ').expect(400)
  await rejectSubmissions([id]).expect(200, { rejectedCount: 1 })
  await rejectSubmissions([id], 'Too short').expect(200, { rejectedCount: 0 })
  expect(await receiveWebhooks(server, 'submission.decided', id)).toMatchObject([
    { status: 'rejected', reason: 'Off topic', rewardIdr: 0 },
  ])
})

test('a decision is final', async () => {
  const [approvedId, rejectedId] = await createSubmissions(server, agency, campaignId, 2)
  await approveSubmissions([approvedId])
  await rejectSubmissions([rejectedId])
  await rejectSubmissions([approvedId]).expect(409)
  expect((await approveSubmissions([rejectedId])).status).toBe(409)
})

test("the platform reads open campaigns and a creator's submissions", async () => {
  await createDraft(agency)
  const creatorId = (await agency.createCreator()).id
  const { body: submission } = await putSubmission(server, { campaignId, creatorId })
  const campaignsPath = `/platform/agencies/${agency.id}/campaigns`
  expect((await server.platform.get(campaignsPath)).body.items).toMatchObject([{ id: campaignId }])
  await server.platform
    .get(`/platform/creators/${creatorId}/submissions`)
    .expect(200, { items: [submission], nextCursor: null })
  server.clock.set(DEADLINE)
  expect((await server.platform.get(campaignsPath)).body.items).toEqual([])
})

test('the owner is notified of submissions once a day', async () => {
  await createSubmissions(server, agency, campaignId, 2)
  server.clock.advance(86_400_000)
  await createSubmissions(server, agency, campaignId, 2)
  const filter = eq(notifications.targetRoute, `/campaigns/${campaignId}`)
  expect(await server.context.db.$count(notifications, filter)).toBe(2)
})

test('the simulator submits as a creator who has not submitted yet', async () => {
  await publishCampaign(agency, { title: 'Simulated' })
  await agency.createCreator()
  const simulator = createClient(server.simulator.url)
  await simulator.post('/actions/send-submission', { title: 'Simulated' }).expect(200)
  await simulator.post('/actions/send-submission', { title: 'Simulated' }).expect(400)
  expect(await countPendingSubmissions(server.context, agency.id)).toBe(1)
})
