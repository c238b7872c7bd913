import { randomUUID } from 'node:crypto'
import { eq } from 'drizzle-orm'
import { beforeEach, expect, test, vi } from 'vitest'
import { notifications } from '../../src/modules/notifications/tables.js'
import {
  BALANCE_IDR,
  BANK_LABEL,
  createPayoutAgency,
  NET_IDR,
  type PayoutAgency,
} from '../support/payout-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()
let agency: PayoutAgency

beforeEach(async () => {
  agency = await createPayoutAgency(server)
})

const putRequest = (id, fields = {}) =>
  server.platform.put(`/platform/withdrawals/${id}`, {
    creatorId: agency.creator.id,
    amountIdr: 100_000,
    bankLabel: BANK_LABEL,
    ...fields,
  })

async function createApprovedWithdrawal(): Promise<string> {
  const id = await agency.requestWithdrawal(100_000)
  await agency.approveWithdrawal(id)
  return id
}

test('concurrent repeats of a request notify and emit once', async () => {
  const id = randomUUID()
  const publish = vi.spyOn(server.context.publisher, 'publish')
  await Promise.all(Array.from({ length: 5 }, () => putRequest(id).expect(200)))
  const rows = await server.context.db
    .select()
    .from(notifications)
    .where(eq(notifications.agencyId, agency.id))
  expect(rows).toMatchObject([{ kind: 'withdrawal', targetRoute: `/withdrawals/${id}` }])
  expect(
    publish.mock.calls
      .flat()
      .filter((message) => 'event' in message && message.event === 'withdrawal:new'),
  ).toMatchObject([{ agencyId: agency.id, payload: { id, amountIdr: 100_000 } }])
})

test('a repeated request does not reopen a decided withdrawal', async () => {
  expect((await putRequest(await createApprovedWithdrawal())).body.status).toBe('approved')
})

test('a request that changes the amount, the bank label or the creator is 409', async () => {
  const id = await agency.requestWithdrawal(100_000)
  for (const fields of [
    { amountIdr: 1 },
    { bankLabel: 'BRI' },
    { creatorId: agency.otherCreator.id },
  ]) {
    expect((await putRequest(id, fields)).status).toBe(409)
  }
})

test.each([0, -1, 1.5, 1e15 + 1])('a request for %d rupiah is 400', async (amountIdr) => {
  expect((await putRequest(randomUUID(), { amountIdr })).status).toBe(400)
})

test('a request for an unknown creator is 404', async () => {
  expect((await putRequest(randomUUID(), { creatorId: randomUUID() })).status).toBe(404)
})

test('a failed transfer returns the money once, however often it is reported', async () => {
  const id = await createApprovedWithdrawal()
  await agency.reportTransfer(id, 'failed')
  expect((await agency.reportTransfer(id, 'failed')).status).toBe(200)
  expect([await agency.getBalance(), await agency.getAvailableNet()]).toEqual([
    BALANCE_IDR,
    NET_IDR,
  ])
})

test('approving a failed withdrawal debits nothing', async () => {
  const id = await createApprovedWithdrawal()
  await agency.reportTransfer(id, 'failed')
  await agency.approveWithdrawal(id)
  expect(await agency.getBalance()).toBe(BALANCE_IDR)
})

test.each([
  ['paid', 'failed'],
  ['failed', 'paid'],
] as const)('%s cannot become %s', async (first, second) => {
  const id = await createApprovedWithdrawal()
  await agency.reportTransfer(id, first)
  expect((await agency.reportTransfer(id, second)).status).toBe(409)
})

test('a pending withdrawal takes no result', async () => {
  expect((await agency.reportTransfer(await agency.requestWithdrawal(1), 'paid')).status).toBe(409)
})

test("the platform reads a creator's available net and history", async () => {
  const id = await createApprovedWithdrawal()
  expect(
    (await server.platform.get(`/platform/creators/${agency.creator.id}/withdrawals`)).body,
  ).toMatchObject({
    availableNetIdr: NET_IDR - 100_000,
    items: [{ id, status: 'approved' }],
  })
})
