import { beforeEach, expect, test } from 'vitest'
import {
  BALANCE_IDR,
  BANK_LABEL,
  createPayoutAgency,
  LEVEL_1_FIGURES,
  MONTH,
  NET_IDR,
  type PayoutAgency,
} from '../support/payout-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()
let agency: PayoutAgency

beforeEach(async () => {
  agency = await createPayoutAgency(server)
})

const rejectWithdrawal = (id, reason = 'Wrong account') =>
  agency.sendWithPin('post', `/withdrawals/${id}/reject`, { reason })
const approveBatch = (withdrawalIds) =>
  agency.sendWithPin('post', '/withdrawals/approve', { withdrawalIds })
const listIds = async (status) =>
  (await agency.get(`/withdrawals?status=${status}`)).body.items.map((item) => item.id)

test('an approval debits the balance and the available net', async () => {
  await agency.approveWithdrawal(await agency.requestWithdrawal(NET_IDR))
  expect([await agency.getBalance(), await agency.getAvailableNet()]).toEqual([
    BALANCE_IDR - NET_IDR,
    0,
  ])
})

test('approving twice returns the first result and sends one webhook', async () => {
  const id = await agency.requestWithdrawal(100_000)
  const firstResponse = await agency.approveWithdrawal(id)
  server.clock.advance(60_000)
  expect((await agency.approveWithdrawal(id)).body).toEqual(firstResponse.body)
  await server.runJobs()
  expect(server.simulator.webhooks.filter(({ data }) => data.id === id)).toMatchObject([
    {
      type: 'withdrawal.approved',
      data: {
        agencyId: agency.id,
        creatorId: agency.creator.id,
        amountIdr: 100_000,
        bankLabel: BANK_LABEL,
      },
    },
  ])
})

test('one rupiah above the available net is refused', async () => {
  expect(await agency.approveWithdrawal(await agency.requestWithdrawal(NET_IDR + 1))).toMatchObject(
    {
      status: 409,
      body: { code: 'exceeds_available_net', availableNetIdr: NET_IDR },
    },
  )
})

test('an amount above the balance is refused with the shortfall', async () => {
  agency = await createPayoutAgency(server, 99_999)
  expect(
    (await agency.approveWithdrawal(await agency.requestWithdrawal(100_000))).body,
  ).toMatchObject({
    code: 'insufficient_balance',
    shortfallIdr: 1,
  })
})

test.each([{ isProvisional: true }, { isPaidExternally: true }])(
  'a month with %o is not withdrawable',
  async (options) => {
    await agency.seedRecap(MONTH, [{ creatorId: agency.creator.id, ...LEVEL_1_FIGURES }], options)
    expect((await agency.approveWithdrawal(await agency.requestWithdrawal(1))).body.code).toBe(
      'exceeds_available_net',
    )
  },
)

test('a later month offsets an overpayment', async () => {
  await agency.approveWithdrawal(await agency.requestWithdrawal(NET_IDR))
  await agency.cutBonus(50_000)
  expect(await agency.getAvailableNet()).toBe(-50_000)
  await agency.seedRecap('2027-01', [{ creatorId: agency.creator.id, ...LEVEL_1_FIGURES }])
  expect(await agency.getAvailableNet()).toBe(NET_IDR - 50_000)
})

test('a rejected withdrawal cannot be approved', async () => {
  const id = await agency.requestWithdrawal(100_000)
  await rejectWithdrawal(id)
  expect(await agency.approveWithdrawal(id)).toMatchObject({
    status: 409,
    body: { code: 'withdrawal_rejected' },
  })
})

test('an approved withdrawal cannot be rejected', async () => {
  const id = await agency.requestWithdrawal(100_000)
  await agency.approveWithdrawal(id)
  expect(await rejectWithdrawal(id)).toMatchObject({
    status: 409,
    body: { code: 'withdrawal_approved' },
  })
})

test('a rejection needs a reason', async () => {
  expect((await rejectWithdrawal(await agency.requestWithdrawal(100_000), '  ')).status).toBe(400)
})

test('rejecting twice keeps the first reason, which the platform can read', async () => {
  const id = await agency.requestWithdrawal(100_000)
  await rejectWithdrawal(id, 'First')
  await rejectWithdrawal(id, 'Second')
  expect((await server.platform.get(`/platform/withdrawals/${id}`)).body).toMatchObject({
    status: 'rejected',
    reason: 'First',
  })
})

test('a batch is decided oldest first, with a result for each withdrawal', async () => {
  agency = await createPayoutAgency(server, 1_000_000)
  const ids = [
    await agency.requestWithdrawal(600_000),
    await agency.requestWithdrawal(400_000),
    await agency.requestWithdrawal(500_000, agency.otherCreator),
    await agency.requestWithdrawal(400_000, agency.otherCreator),
  ]
  expect((await approveBatch(ids.toReversed())).body).toMatchObject({
    debitedIdr: 1_000_000,
    results: [
      { withdrawal: { id: ids[0], status: 'approved' }, refusal: null },
      {
        withdrawal: { status: 'pending' },
        refusal: { code: 'exceeds_available_net', availableNetIdr: 320_000 },
      },
      {
        withdrawal: { status: 'pending' },
        refusal: { code: 'insufficient_balance', shortfallIdr: 100_000 },
      },
      { withdrawal: { id: ids[3], status: 'approved' }, refusal: null },
    ],
  })
})

test('a batch debits neither a repeated id nor an approved withdrawal again', async () => {
  const ids = [await agency.requestWithdrawal(100_000), await agency.requestWithdrawal(200_000)]
  await agency.approveWithdrawal(ids[0]!)
  expect((await approveBatch([...ids, ...ids])).body.debitedIdr).toBe(200_000)
})

test('the tabs list pending oldest first, and paid and failed under approved', async () => {
  const ids: string[] = []
  for (let index = 0; index < 6; index++) ids.push(await agency.requestWithdrawal(10_000))
  for (const id of ids.slice(0, 3)) {
    server.clock.advance(1000)
    await agency.approveWithdrawal(id)
  }
  await agency.reportTransfer(ids[0]!, 'paid')
  await agency.reportTransfer(ids[1]!, 'failed')
  await rejectWithdrawal(ids[3])
  expect(await listIds('pending')).toEqual(ids.slice(4))
  expect(await listIds('approved')).toEqual(ids.slice(0, 3).toReversed())
  expect(await listIds('rejected')).toEqual([ids[3]])
})

test('the summary counts only pending withdrawals', async () => {
  await agency.approveWithdrawal(await agency.requestWithdrawal(10_000))
  await agency.requestWithdrawal(20_000)
  await agency
    .get('/withdrawals/summary')
    .expect(200, { pendingCount: 1, balanceIdr: BALANCE_IDR - 10_000 })
})

test('the next page continues after the cursor and carries the available net', async () => {
  await agency.requestWithdrawal(1)
  const id = await agency.requestWithdrawal(2)
  const { nextCursor } = (await agency.get('/withdrawals?limit=1')).body
  expect((await agency.get(`/withdrawals?limit=1&cursor=${nextCursor}`)).body).toMatchObject({
    items: [{ id, availableNetIdr: NET_IDR }],
    nextCursor: null,
  })
})

test("another agency's withdrawal is 404 on every route", async () => {
  const otherAgency = await createPayoutAgency(server)
  const id = await otherAgency.requestWithdrawal(100_000)
  const responses = [
    await agency.get(`/withdrawals/${id}`),
    await agency.get(`/creators/${otherAgency.creator.id}/withdrawals`),
    await agency.approveWithdrawal(id),
    await approveBatch([await agency.requestWithdrawal(1), id]),
    await rejectWithdrawal(id),
  ]
  expect(responses.map((response) => response.status)).toEqual(Array(5).fill(404))
  expect(await agency.getBalance()).toBe(BALANCE_IDR)
})
