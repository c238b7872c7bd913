import { sql } from 'drizzle-orm'
import { beforeEach, expect, test } from 'vitest'
import {
  BALANCE_IDR,
  BANK_LABEL,
  BONUS_IDR,
  createPayoutAgency,
  LEVEL_1_FIGURES,
  MONTH,
  NET_IDR,
  type PayoutAgency,
} from '../support/payout-agency.js'
import { createTestAgency } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const TOTAL_IDR = 2 * BONUS_IDR

const server = useTestServer()
let agency: PayoutAgency

beforeEach(async () => {
  agency = await createPayoutAgency(server)
})

const getPreview = async (month = MONTH) => (await agency.get(`/bonus-payouts/${month}`)).body
const payBonuses = (totalIdr, month = MONTH) =>
  agency.sendWithPin('post', `/bonus-payouts/${month}`, { totalIdr })
const seedCreatorMonth = (month, options = {}) =>
  agency.seedRecap(month, [{ creatorId: agency.creator.id, ...LEVEL_1_FIGURES }], options)

async function getCreatorPayout(month = MONTH): Promise<number> {
  const { items } = (await agency.get(`/bonus-payouts/${month}/creators`)).body
  return items.find((item) => item.creatorId === agency.creator.id).payoutIdr
}

async function getLatestWithdrawal() {
  return (await agency.get(`/creators/${agency.creator.id}/withdrawals`)).body.items[0]
}

test('each creator gets an approved withdrawal of the bonus after deductions', async () => {
  await agency.cutBonus(50_000)
  expect(await getPreview()).toMatchObject({
    totalIdr: 350_000,
    creatorCount: 2,
    deductionIdr: 50_000,
    settledIdr: 0,
  })
  await payBonuses(350_000)
  expect(await getLatestWithdrawal()).toMatchObject({
    status: 'approved',
    amountIdr: 150_000,
    bonusMonth: MONTH,
    bankLabel: BANK_LABEL,
  })
  expect(await agency.getBalance()).toBe(BALANCE_IDR - 350_000)
})

test('repeating the payment pays nothing twice', async () => {
  await payBonuses(TOTAL_IDR)
  expect((await payBonuses(TOTAL_IDR)).body.code).toBe('no_bonus_to_pay')
  expect(await getPreview()).toMatchObject({ totalIdr: 0, settledIdr: TOTAL_IDR })
})

test('a total that changed after the preview is refused', async () => {
  await agency.cutBonus(1)
  expect((await payBonuses(TOTAL_IDR)).body).toMatchObject({
    code: 'bonus_total_changed',
    totalIdr: TOTAL_IDR - 1,
  })
})

test('nothing is paid if the balance does not cover the batch', async () => {
  agency = await createPayoutAgency(server, TOTAL_IDR - 1)
  expect((await getPreview()).shortfallIdr).toBe(1)
  expect((await payBonuses(TOTAL_IDR)).body).toMatchObject({
    code: 'insufficient_balance',
    shortfallIdr: 1,
  })
  expect(await getLatestWithdrawal()).toBeUndefined()
})

test.each([
  ['provisional', { isProvisional: true }],
  ['paid_externally', { isPaidExternally: true }],
])('a %s month cannot be paid', async (blocker, options) => {
  await seedCreatorMonth(MONTH, options)
  expect(await getPreview()).toMatchObject({ totalIdr: 0, blocker })
  expect((await payBonuses(BONUS_IDR)).body.code).toBe('month_not_withdrawable')
})

test("a pending request caps the payout at the month's unpaid net", async () => {
  const id = await agency.requestWithdrawal(NET_IDR - 30_000)
  expect(await getCreatorPayout()).toBe(30_000)
  await payBonuses(BONUS_IDR + 30_000)
  expect((await agency.approveWithdrawal(id)).status).toBe(200)
})

test('a rejected request caps nothing', async () => {
  const id = await agency.requestWithdrawal(NET_IDR)
  await agency.sendWithPin('post', `/withdrawals/${id}/reject`, { reason: 'Sent twice' })
  expect(await getCreatorPayout()).toBe(BONUS_IDR)
})

test("a creator's own requests settle the oldest month first", async () => {
  await seedCreatorMonth('2026-11')
  await agency.approveWithdrawal(await agency.requestWithdrawal(NET_IDR))
  expect([await getCreatorPayout('2026-11'), await getCreatorPayout()]).toEqual([0, BONUS_IDR])
})

test('an overpaid later month lowers the payout of an earlier one', async () => {
  await seedCreatorMonth('2026-11')
  await payBonuses(TOTAL_IDR)
  await agency.seedRecap(MONTH, [])
  await agency.approveWithdrawal(await agency.requestWithdrawal(NET_IDR - BONUS_IDR - 10_000))
  expect(await getCreatorPayout('2026-11')).toBe(10_000)
})

test('a reversed deduction becomes payable', async () => {
  const { id } = (await agency.cutBonus(50_000)).body
  await payBonuses(TOTAL_IDR - 50_000)
  await agency.sendWithPin('post', `/violations/${id}/reverse`)
  expect((await getPreview()).totalIdr).toBe(50_000)
})

test('a failed payout becomes payable again', async () => {
  await payBonuses(TOTAL_IDR)
  await agency.reportTransfer((await getLatestWithdrawal()).id, 'failed')
  expect((await payBonuses(BONUS_IDR)).body).toEqual({ totalIdr: BONUS_IDR, creatorCount: 1 })
})

test('5,000 creators are paid in one request', async () => {
  agency = await createPayoutAgency(server, 5000 * BONUS_IDR)
  const { rows } = await server.context.db.execute<{ id: string }>(sql`
    insert into creators (agency_id, handle, display_name, joined_at)
    select ${agency.id}, 'creator_' || number, 'Creator', now() from generate_series(1, 5000) as number
    returning id`)
  await agency.seedRecap(
    MONTH,
    rows.map(({ id }) => ({ creatorId: id, ...LEVEL_1_FIGURES })),
  )
  expect((await payBonuses(5000 * BONUS_IDR)).body.creatorCount).toBe(5000)
  expect(await agency.getBalance()).toBe(0)
})

test("another agency's month is 404 on every route", async () => {
  const otherAgency = await createTestAgency(server)
  const path = `/bonus-payouts/${MONTH}`
  const responses = [
    await otherAgency.get(path),
    await otherAgency.get(`${path}/creators`),
    await otherAgency.sendWithPin('post', path, { totalIdr: TOTAL_IDR }),
  ]
  expect(responses.map((response) => response.status)).toEqual([404, 404, 404])
})
