import { afterEach, expect, test } from 'vitest'
import { savePrices } from '../../src/modules/pricing/service.js'
import { createTestAgency } from '../support/test-agency.js'
import { TEST_TIME, useTestServer } from '../support/test-server.js'
import {
  createDraft,
  createSubmissions,
  DEADLINE,
  getBalance,
  getCampaign,
  publishCampaign,
  receiveWebhooks,
  TERMS,
} from './support.js'

const server = useTestServer()

const setFee = (campaignFeeBasisPoints: number) =>
  savePrices(server.context, { campaignFeeBasisPoints, promotionDayPriceIdr: 100_000n })

afterEach(() => setFee(500))

test('the quote has the rewards, the fee, the total and the shortfall', async () => {
  const agency = await createTestAgency(server, { balanceIdr: 1_000_000 })
  await agency.get('/campaign-quote?rewardIdr=50000&quota=30').expect(200, {
    rewardIdr: 50_000,
    quota: 30,
    rewardsIdr: 1_500_000,
    feePct: 5,
    feeIdr: 75_000,
    totalIdr: 1_575_000,
    shortfallIdr: 575_000,
  })
})

test('the fee is exact and rounds down', async () => {
  const agency = await createTestAgency(server)
  await setFee(2900)
  expect(await createDraft(agency, { quota: 30 })).toMatchObject({ feeIdr: 435_000 })
  expect(await createDraft(agency, { rewardIdr: 3, quota: 1 })).toMatchObject({ totalIdr: 3 })
})

test.each([
  [{ rewardIdr: 0 }, 'invalid_request'],
  [{ quota: 1.5 }, 'invalid_request'],
  [{ type: 'podcast' }, 'invalid_request'],
  [{ title: '  ' }, 'invalid_request'],
  [{ deadline: '9999-12-31T00:00:00Z' }, 'invalid_request'],
  [{ deadline: TEST_TIME }, 'deadline_passed'],
  [{ rewardIdr: 1e15, quota: 1 }, 'amount_too_large'],
])('a draft with %o is refused as %s', async (terms, code) => {
  const agency = await createTestAgency(server)
  expect((await agency.post('/campaigns', { ...TERMS, ...terms })).body.code).toBe(code)
})

test('a draft can be edited and deleted without moving money', async () => {
  const agency = await createTestAgency(server, { balanceIdr: 200_000 })
  const { id } = await createDraft(agency)
  const { body } = await agency.put(`/campaigns/${id}`, { ...TERMS, type: 'story', quota: 1 })
  expect(body).toMatchObject({ type: 'story', status: 'draft', totalIdr: 52_500, heldIdr: 0 })
  await agency.delete(`/campaigns/${id}`).expect(200)
  await agency.get(`/campaigns/${id}`).expect(404)
  expect(await getBalance(agency)).toBe(200_000)
})

test('publishing holds the total, even the whole balance, and sends campaign.published', async () => {
  const agency = await createTestAgency(server, { balanceIdr: 105_000 })
  const id = await publishCampaign(agency)
  expect(await getBalance(agency)).toBe(0)
  expect(await getCampaign(agency, id)).toMatchObject({ status: 'published', heldIdr: 100_000 })
  expect(await receiveWebhooks(server, 'campaign.published', id)).toMatchObject([
    { ...TERMS, feeIdr: 5000 },
  ])
})

test('publishing is refused when the balance is one rupiah short', async () => {
  const agency = await createTestAgency(server, { balanceIdr: 104_999 })
  const { id, totalIdr } = await createDraft(agency)
  const { body } = await agency.sendWithPin('post', `/campaigns/${id}/publish`, { totalIdr })
  expect(body).toMatchObject({ code: 'insufficient_balance', shortfallIdr: 1 })
  expect(await getCampaign(agency, id)).toMatchObject({ status: 'draft' })
})

test('a fee change reprices drafts, refuses their old total and leaves published ones unchanged', async () => {
  const agency = await createTestAgency(server, { balanceIdr: 500_000 })
  const publishedId = await publishCampaign(agency)
  const { id, totalIdr } = await createDraft(agency)
  await setFee(1000)
  const { body } = await agency.sendWithPin('post', `/campaigns/${id}/publish`, { totalIdr })
  expect(body).toMatchObject({ code: 'campaign_total_changed', totalIdr: 110_000 })
  expect(await getCampaign(agency, id)).toMatchObject({ totalIdr: 110_000 })
  expect(await getCampaign(agency, publishedId)).toMatchObject({ totalIdr: 105_000 })
})

test('a draft whose deadline has passed cannot be published', async () => {
  const agency = await createTestAgency(server, { balanceIdr: 500_000 })
  const { id, totalIdr } = await createDraft(agency)
  server.clock.set(DEADLINE)
  const { body } = await agency.sendWithPin('post', `/campaigns/${id}/publish`, { totalIdr })
  expect(body.code).toBe('deadline_passed')
})

test('a published campaign cannot be edited, deleted or published again', async () => {
  const agency = await createTestAgency(server, { balanceIdr: 500_000 })
  const path = `/campaigns/${await publishCampaign(agency)}`
  await agency.put(path, TERMS).expect(409)
  await agency.delete(path).expect(409)
  const response = await agency.sendWithPin('post', `${path}/publish`, { totalIdr: 105_000 })
  expect(response.status).toBe(409)
  expect(await getBalance(agency)).toBe(395_000)
})

test('the list filters by status, counts submissions and paginates', async () => {
  const agency = await createTestAgency(server, { balanceIdr: 500_000 })
  const publishedId = await publishCampaign(agency)
  await createSubmissions(server, agency, publishedId, 2)
  const olderDraft = await createDraft(agency)
  server.clock.advance(1000)
  const newerDraft = await createDraft(agency)
  expect((await agency.get('/campaigns?status=published')).body.items).toMatchObject([
    { id: publishedId, pendingCount: 2, rejectedCount: 0 },
  ])
  const path = '/campaigns?status=draft&limit=1'
  const { items, nextCursor } = (await agency.get(path)).body
  expect(items).toMatchObject([{ id: newerDraft.id, pendingCount: 0 }])
  expect((await agency.get(`${path}&cursor=${nextCursor}`)).body).toMatchObject({
    items: [{ id: olderDraft.id }],
    nextCursor: null,
  })
})

test("another agency's campaigns and submissions are 404", async () => {
  const agency = await createTestAgency(server, { balanceIdr: 500_000 })
  const other = await createTestAgency(server, { balanceIdr: 500_000 })
  const { id: draftId, totalIdr } = await createDraft(agency)
  const id = await publishCampaign(agency)
  const submissionIds = await createSubmissions(server, agency, id, 1)
  const responses = [
    await other.get(`/campaigns/${id}`),
    await other.get(`/campaigns/${id}/submissions`),
    await other.put(`/campaigns/${draftId}`, TERMS),
    await other.delete(`/campaigns/${draftId}`),
    await other.post('/submissions/reject', { submissionIds, reason: 'Off topic' }),
    await other.sendWithPin('post', `/campaigns/${draftId}/publish`, { totalIdr }),
    await other.sendWithPin('post', `/campaigns/${id}/close`),
    await other.sendWithPin('post', '/submissions/approve', { submissionIds }),
  ]
  expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 404))
  expect((await other.get('/campaigns')).body.items).toEqual([])
})
