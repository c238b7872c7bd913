import { randomUUID } from 'node:crypto'
import { beforeEach, expect, test } from 'vitest'
import { runInTransaction, type Context } from '../../src/context.js'
import { closeCampaign, closeCampaignIfDue } from '../../src/modules/campaigns/closing.js'
import { approveSubmissions, rejectSubmissions } from '../../src/modules/campaigns/decisions.js'
import { deleteDraft, publishDraft } from '../../src/modules/campaigns/drafts.js'
import { receiveSubmission } from '../../src/modules/campaigns/submissions.js'
import { runDuringTransaction } from '../support/lock-contention.js'
import { createTestAgency, type TestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'
import {
  createDraft,
  createSubmissions,
  DEADLINE,
  getBalance,
  getCampaign,
  publishCampaign,
} from './support.js'

type Operation = (context: Context) => Promise<unknown>

const server = useTestServer()
let agency: TestAgency

beforeEach(async () => {
  agency = await createTestAgency(server, { balanceIdr: 105_000 })
})

/** Starts `second` while `first` is uncommitted. Returns the error code of `second`, or `ok`. */
async function getOverlapOutcome(first: Operation, second: Operation): Promise<string> {
  const runSecond = (): Promise<string> =>
    runInTransaction(server.context, second).then(
      () => 'ok',
      (error) => error.code ?? error.message,
    )
  const [outcome] = await runDuringTransaction(server, first, [runSecond])
  return outcome
}

test('20 concurrent approvals on quota 1 approve one', async () => {
  const id = await publishCampaign(agency, { quota: 1 })
  const requests = []
  for (const submissionId of await createSubmissions(server, agency, id, 20)) {
    const body = { submissionIds: [submissionId] }
    const headers = await agency.authoriseRequest('post', '/submissions/approve', body)
    requests.push(agency.post('/submissions/approve', body).set(headers))
  }
  const codes = (await Promise.all(requests)).map(({ body }) => body.code ?? 'ok')
  expect(codes.toSorted()).toEqual(['ok', ...Array(19).fill('quota_reached')])
  expect(await getCampaign(agency, id)).toMatchObject({ approvedCount: 1, pendingCount: 19 })
})

test('a draft that is being published cannot be deleted', async () => {
  const { id } = await createDraft(agency)
  const outcome = await getOverlapOutcome(
    (context) => publishDraft(context, agency.id, id, 105_000n),
    (context) => deleteDraft(context, agency.id, id),
  )
  expect(outcome).toBe('campaign_not_draft')
})

test('a submission that is being approved cannot be rejected', async () => {
  const ids = await createSubmissions(server, agency, await publishCampaign(agency), 1)
  const outcome = await getOverlapOutcome(
    (context) => approveSubmissions(context, agency.id, ids),
    (context) => rejectSubmissions(context, agency.id, ids, 'Off topic'),
  )
  expect(outcome).toBe('submission_decided')
})

test('a campaign that is being closed accepts no submission', async () => {
  const campaignId = await publishCampaign(agency)
  const creatorId = (await agency.createCreator()).id
  const fields = { campaignId, creatorId, contentUrl: 'https://video.example/1' }
  const outcome = await getOverlapOutcome(
    (context) => closeCampaign(context, agency.id, campaignId),
    (context) => receiveSubmission(context, randomUUID(), fields),
  )
  expect(outcome).toBe('campaign_not_open')
})

test('the job and the owner closing at once refund once', async () => {
  const id = await publishCampaign(agency)
  server.clock.set(DEADLINE)
  const outcome = await getOverlapOutcome(
    (context) => closeCampaignIfDue(context, agency.id, id),
    (context) => closeCampaign(context, agency.id, id),
  )
  expect(outcome).toBe('campaign_not_published')
  expect(await getBalance(agency)).toBe(100_000)
})

test('a reward that is approved while the job runs is not also refunded', async () => {
  const id = await publishCampaign(agency)
  const ids = await createSubmissions(server, agency, id, 1)
  server.clock.set('2027-01-28T00:00:00Z')
  await getOverlapOutcome(
    (context) => approveSubmissions(context, agency.id, ids),
    (context) => closeCampaignIfDue(context, agency.id, id),
  )
  expect(await getCampaign(agency, id)).toMatchObject({ rewardedIdr: 50_000, refundIdr: 50_000 })
})
