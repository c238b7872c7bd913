import { eq } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'
import { closeDueCampaignsJob } from '../../src/modules/campaigns/closing.js'
import { notifications } from '../../src/modules/notifications/tables.js'
import { createTestAgency, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import {
  createSubmissions,
  DEADLINE,
  getBalance,
  getCampaign,
  publishCampaign,
  receiveWebhooks,
} from './support.js'

const REVIEW_END = '2027-01-27T16:59:00.000Z'

const server = useTestServer()
let agency: TestAgency
let id: string

beforeEach(async () => {
  agency = await createTestAgency(server, { balanceIdr: 105_000 })
  id = await publishCampaign(agency)
})

async function runClosingJob(instant: string, offsetMs = 0): Promise<void> {
  server.clock.set(new Date(Date.parse(instant) + offsetMs))
  await closeDueCampaignsJob.run(server.context)
}

async function approveNewSubmissions(count: number): Promise<void> {
  const submissionIds = await createSubmissions(server, agency, id, count)
  await agency.sendWithPin('post', '/submissions/approve', { submissionIds })
}

test('closing early refunds the unused rewards and not the fee', async () => {
  await approveNewSubmissions(1)
  const { body } = await agency.sendWithPin('post', `/campaigns/${id}/close`)
  expect(body).toMatchObject({ status: 'closed', refundIdr: 50_000, heldIdr: 0 })
  expect(await getBalance(agency)).toBe(50_000)
})

test('a campaign with a pending submission cannot be closed early', async () => {
  await createSubmissions(server, agency, id, 1)
  const { body } = await agency.sendWithPin('post', `/campaigns/${id}/close`)
  expect(body).toMatchObject({ code: 'submissions_pending', count: 1 })
})

test('a full campaign closes without a refund', async () => {
  await approveNewSubmissions(2)
  await runClosingJob(DEADLINE)
  expect(await getCampaign(agency, id)).toMatchObject({ status: 'closed', refundIdr: 0 })
})

test('the job closes a campaign at its deadline, once, and notifies the owner', async () => {
  await runClosingJob(DEADLINE, -1)
  expect(await getBalance(agency)).toBe(0)
  await runClosingJob(DEADLINE)
  await runClosingJob(DEADLINE, 60_000)
  expect(await getBalance(agency)).toBe(100_000)
  expect(await receiveWebhooks(server, 'campaign.closed', id)).toHaveLength(1)
  const rows = await server.context.db
    .select()
    .from(notifications)
    .where(eq(notifications.targetRoute, `/campaigns/${id}`))
  expect(rows).toMatchObject([{ texts: { en: { body: expect.stringContaining('Rp 100.000') } } }])
})

test('after the deadline, a campaign closes once its last submission is decided', async () => {
  const submissionIds = await createSubmissions(server, agency, id, 1)
  await runClosingJob(DEADLINE)
  await agency.sendWithPin('post', '/submissions/approve', { submissionIds })
  await runClosingJob(DEADLINE, 60_000)
  expect(await getCampaign(agency, id)).toMatchObject({ status: 'closed', refundIdr: 50_000 })
})

test('7 days after the deadline, pending submissions are rejected with a reason', async () => {
  await approveNewSubmissions(1)
  const [submissionId] = await createSubmissions(server, agency, id, 1)
  await runClosingJob(REVIEW_END, -1)
  expect(await getCampaign(agency, id)).toMatchObject({ status: 'published', pendingCount: 1 })
  await runClosingJob(REVIEW_END)
  expect(await getCampaign(agency, id)).toMatchObject({ rejectedCount: 1, refundIdr: 50_000 })
  expect(await receiveWebhooks(server, 'submission.decided', submissionId)).toMatchObject([
    { status: 'rejected', isExpired: true, reason: 'Not reviewed within 7 days of the deadline.' },
  ])
})
