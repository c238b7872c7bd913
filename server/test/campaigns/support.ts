import { randomUUID } from 'node:crypto'
import type { Test } from 'supertest'
import type { TestAgency } from '../support/test-agency.js'
import type { TestServer } from '../support/test-server.js'

export const DEADLINE = '2027-01-20T16:59:00.000Z'

/** It costs Rp 105.000 at the initial fee. */
export const TERMS = {
  type: 'clipper',
  title: 'Best moments of January',
  brief: 'Cut a 30-second highlight.',
  rewardIdr: 50_000,
  quota: 2,
  deadline: DEADLINE,
}

export async function createDraft(
  agency: TestAgency,
  terms: object = {},
): Promise<{ id: string; feeIdr: number; totalIdr: number }> {
  return (await agency.post('/campaigns', { ...TERMS, ...terms }).expect(200)).body
}

/** Returns the campaign's id. */
export async function publishCampaign(agency: TestAgency, terms: object = {}): Promise<string> {
  const { id, totalIdr } = await createDraft(agency, terms)
  const response = await agency.sendWithPin('post', `/campaigns/${id}/publish`, { totalIdr })
  if (!response.ok) throw new Error(`Publishing answered ${response.status}: ${response.text}`)
  return id
}

export function putSubmission(
  server: TestServer,
  fields: { campaignId: string; creatorId: string; contentUrl?: string },
  id: string = randomUUID(),
): Test {
  const body = { contentUrl: 'https://video.example/1', ...fields }
  return server.platform.put(`/platform/submissions/${id}`, body)
}

/** Sends one submission each from `count` new creators, and returns their ids. */
export async function createSubmissions(
  server: TestServer,
  agency: TestAgency,
  campaignId: string,
  count: number,
): Promise<string[]> {
  const ids: string[] = []
  for (let index = 0; index < count; index++) {
    const { id: creatorId } = await agency.createCreator()
    ids.push((await putSubmission(server, { campaignId, creatorId }).expect(200)).body.id)
  }
  return ids
}

export async function getCampaign(agency: TestAgency, id: string) {
  return (await agency.get(`/campaigns/${id}`).expect(200)).body
}

export async function getBalance(agency: TestAgency): Promise<number> {
  return (await agency.get('/wallet').expect(200)).body.balanceIdr
}

/** Delivers the queued webhooks and returns the data of those of `type` about `id`. */
export async function receiveWebhooks(server: TestServer, type: string, id: string) {
  await server.runJobs()
  return server.simulator.webhooks
    .filter((webhook) => webhook.type === type && webhook.data.id === id)
    .map((webhook) => webhook.data)
}
