import type { Response } from 'supertest'
import { beforeEach, expect, test } from 'vitest'
import { runContended, runOverlapping } from '../support/lock-contention.js'
import {
  BALANCE_IDR,
  BONUS_IDR,
  createPayoutAgency,
  MONTH,
  NET_IDR,
  type PayoutAgency,
} from '../support/payout-agency.js'
import { confirmReport, createCsv, previewReport } from '../support/report-client.js'
import { useTestServer } from '../support/test-server.js'

type Operation = () => PromiseLike<Response>

// The pool holds 20 blocked requests beside the test's own connections.
const server = useTestServer({ settings: { DATABASE_POOL_SIZE: '24' } })
let agency: PayoutAgency

beforeEach(async () => {
  agency = await createPayoutAgency(server)
})

/** Verifies the PIN now, so that only the write itself takes part in the race. */
async function preparePinAction(path: string, body: object = {}): Promise<Operation> {
  const headers = await agency.authoriseRequest('post', path, body)
  return () => agency.post(path, body).set(headers)
}

const prepareApproval = (id) => preparePinAction(`/withdrawals/${id}/approve`)
const prepareRejection = (id) =>
  preparePinAction(`/withdrawals/${id}/reject`, { reason: 'Sent twice' })
const prepareCut = (deductionIdr) =>
  preparePinAction('/violations', agency.createCutBody(deductionIdr))
const prepareReversal = (id) => preparePinAction(`/violations/${id}/reverse`)
const prepareBonusPayment = () =>
  preparePinAction(`/bonus-payouts/${MONTH}`, { totalIdr: 2 * BONUS_IDR })

const prepareNewApproval = async (amountIdr, creator = agency.creator) =>
  prepareApproval(await agency.requestWithdrawal(amountIdr, creator))

/** The new report leaves the creator a net of Rp 60.000. */
async function prepareReimport(): Promise<Operation> {
  const { id } = await previewReport(agency, createCsv(`${agency.creator.handle},1000,25,10`))
  return () => confirmReport(agency, id)
}

const getOutcome = ({ ok, body }: Response): string => (ok ? 'ok' : body.code)

/** Starts the others before the first commits, and returns `ok` or the error code of each. */
async function raceOperations(
  ...operations: (Operation | Promise<Operation>)[]
): Promise<string[]> {
  return (await runOverlapping(server, await Promise.all(operations))).map(getOutcome)
}

const countSuccesses = (outcomes: string[]) => outcomes.filter((outcome) => outcome === 'ok').length

test('20 concurrent approvals of one withdrawal all succeed and debit once', async () => {
  const id = await agency.requestWithdrawal(100_000)
  const outcomes = await raceOperations(...Array.from({ length: 20 }, () => prepareApproval(id)))
  expect([countSuccesses(outcomes), await agency.getBalance()]).toEqual([20, BALANCE_IDR - 100_000])
})

test('concurrent approvals never overdraw a creator', async () => {
  const outcomes = await raceOperations(
    ...Array.from({ length: 10 }, () => prepareNewApproval(300_000)),
  )
  expect([countSuccesses(outcomes), await agency.getAvailableNet()]).toEqual([3, NET_IDR - 900_000])
})

test('concurrent approvals never overdraw the wallet', async () => {
  agency = await createPayoutAgency(server, 450_000)
  const approvals = Array.from({ length: 10 }, (_, index) =>
    prepareNewApproval(100_000, index % 2 ? agency.creator : agency.otherCreator),
  )
  expect([countSuccesses(await raceOperations(...approvals)), await agency.getBalance()]).toEqual([
    4, 50_000,
  ])
})

test('concurrent batches that overlap debit each withdrawal once', async () => {
  const ids = await Promise.all([1, 2, 3].map(() => agency.requestWithdrawal(100_000)))
  const prepareBatch = (withdrawalIds) =>
    preparePinAction('/withdrawals/approve', { withdrawalIds })
  expect(await raceOperations(prepareBatch(ids.slice(0, 2)), prepareBatch(ids.slice(1)))).toEqual([
    'ok',
    'ok',
  ])
  expect(await agency.getBalance()).toBe(BALANCE_IDR - 300_000)
})

test('a rejection that races behind an approval is refused', async () => {
  const id = await agency.requestWithdrawal(100_000)
  expect(await raceOperations(prepareApproval(id), prepareRejection(id))).toEqual([
    'ok',
    'withdrawal_approved',
  ])
})

test('an approval that races behind a rejection is refused', async () => {
  const id = await agency.requestWithdrawal(100_000)
  expect(await raceOperations(prepareRejection(id), prepareApproval(id))).toEqual([
    'ok',
    'withdrawal_rejected',
  ])
})

test('an approval that races behind a cut sees the lower net', async () => {
  expect(await raceOperations(prepareCut(1), prepareNewApproval(NET_IDR))).toEqual([
    'ok',
    'exceeds_available_net',
  ])
})

test('a cut that races behind an approval leaves the creator overpaid', async () => {
  expect(await raceOperations(prepareNewApproval(NET_IDR), prepareCut(50_000))).toEqual([
    'ok',
    'ok',
  ])
  expect(await agency.getAvailableNet()).toBe(-50_000)
})

test('an approval that races behind a re-import sees the lower net', async () => {
  expect(await raceOperations(prepareReimport(), prepareNewApproval(NET_IDR))).toEqual([
    'ok',
    'exceeds_available_net',
  ])
})

test('a re-import that races behind an approval leaves the creator overpaid', async () => {
  expect(await raceOperations(prepareNewApproval(NET_IDR), prepareReimport())).toEqual(['ok', 'ok'])
  expect(await agency.getAvailableNet()).toBe(60_000 - NET_IDR)
})

test('a cut that races behind a re-import is capped by the new bonus', async () => {
  expect(await raceOperations(prepareReimport(), prepareCut(1))).toEqual([
    'ok',
    'deduction_exceeds_bonus',
  ])
})

test('concurrent cuts never exceed the bonus', async () => {
  expect(
    countSuccesses(await raceOperations(...Array.from({ length: 6 }, () => prepareCut(60_000)))),
  ).toBe(3)
})

test('of two concurrent deductions for one violation, the second is refused', async () => {
  const { id } = (await agency.post('/violations', agency.createCutBody(0))).body
  const prepareDeduction = (deductionIdr) =>
    preparePinAction(`/violations/${id}/deduction`, { deductionIdr })
  expect(await raceOperations(prepareDeduction(1), prepareDeduction(2))).toEqual([
    'ok',
    'deduction_exists',
  ])
})

test('a reversal that races behind a cut does not free the bonus for it', async () => {
  const { id } = (await agency.cutBonus(BONUS_IDR)).body
  const operations = [await prepareCut(1), await prepareReversal(id)]
  const responses = await runContended(server, agency.id, operations)
  expect(responses.map(getOutcome)).toEqual(['deduction_exceeds_bonus', 'ok'])
})

test('a cut that races behind a reversal may use the restored bonus', async () => {
  const { id } = (await agency.cutBonus(BONUS_IDR)).body
  expect(await raceOperations(prepareReversal(id), prepareCut(1))).toEqual(['ok', 'ok'])
})

test('a reversal that races behind a cut keeps that cut', async () => {
  const { id } = (await agency.cutBonus(50_000)).body
  await raceOperations(prepareCut(30_000), prepareReversal(id))
  expect(await agency.getAvailableNet()).toBe(NET_IDR - 30_000)
})

test('concurrent reversals of two cuts restore both', async () => {
  const cuts = [await agency.cutBonus(50_000), await agency.cutBonus(30_000)]
  await raceOperations(...cuts.map(({ body }) => prepareReversal(body.id)))
  expect(await agency.getAvailableNet()).toBe(NET_IDR)
})

test('concurrent bonus payments pay once', async () => {
  expect(await raceOperations(prepareBonusPayment(), prepareBonusPayment())).toEqual([
    'ok',
    'no_bonus_to_pay',
  ])
})

test('a bonus payment that races behind a cut is refused', async () => {
  expect(await raceOperations(prepareCut(1), prepareBonusPayment())).toEqual([
    'ok',
    'bonus_total_changed',
  ])
})

test('of concurrent paid and failed results, only the first applies', async () => {
  const id = await agency.requestWithdrawal(100_000)
  await agency.approveWithdrawal(id)
  const responses = await runContended(server, agency.id, [
    () => agency.reportTransfer(id, 'failed'),
    () => agency.reportTransfer(id, 'paid'),
  ])
  expect([responses.map(getOutcome), await agency.getBalance()]).toEqual([
    ['ok', 'withdrawal_not_in_transfer'],
    BALANCE_IDR,
  ])
})

test.each([
  ['an approval', () => prepareNewApproval(50_000), NET_IDR - 50_000],
  ['a cut', () => prepareCut(50_000), NET_IDR - 50_000],
  ['a bonus payment', prepareBonusPayment, NET_IDR - BONUS_IDR],
])(
  '%s whose response is dropped after commit applies once on retry',
  async (_, prepareOperation, expectedNetIdr) => {
    const sendRequest = await prepareOperation()
    server.simulator.faultSwitch.set({ kind: 'drop-response', count: 1 })
    await expect(sendRequest()).rejects.toThrow('socket hang up')
    expect(await agency.getAvailableNet()).toBe(expectedNetIdr)
    expect((await sendRequest()).status).toBe(200)
    expect(await agency.getAvailableNet()).toBe(expectedNetIdr)
  },
)

test('a retry that arrives while its cut is in progress gets the same response', async () => {
  const sendCut = await prepareCut(50_000)
  expect(await raceOperations(sendCut, sendCut)).toEqual(['ok', 'ok'])
  expect(await agency.getAvailableNet()).toBe(NET_IDR - 50_000)
})
