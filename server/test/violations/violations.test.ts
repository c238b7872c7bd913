import { beforeEach, expect, test } from 'vitest'
import { maskHandle, maskNames } from '../../src/lib/masking.js'
import {
  BONUS_IDR,
  createPayoutAgency,
  LEVEL_1_FIGURES,
  MONTH,
  NET_IDR,
  type PayoutAgency,
} from '../support/payout-agency.js'
import { useTestServer } from '../support/test-server.js'

const MONTH_WITHOUT_RECAP = '2027-01'

const server = useTestServer()
let agency: PayoutAgency

beforeEach(async () => {
  agency = await createPayoutAgency(server)
})

const addViolation = (fields = {}) =>
  agency.post('/violations', { ...agency.createCutBody(0), ...fields })
const attachDeduction = (id, deductionIdr) =>
  agency.sendWithPin('post', `/violations/${id}/deduction`, { deductionIdr })
const reverseDeduction = (id) => agency.sendWithPin('post', `/violations/${id}/reverse`)
const getMonthViolations = async (month = MONTH) =>
  (await agency.get(`/creators/${agency.creator.id}/violations/${month}`)).body

test('a violation needs the PIN only with a deduction', async () => {
  expect((await addViolation({ deductionIdr: undefined })).status).toBe(200)
  expect((await addViolation({ deductionIdr: 1 })).body.code).toBe('pin_required')
})

test("a cut lowers the creator's net and the recap's totals", async () => {
  await agency.cutBonus(50_000)
  expect(await agency.getAvailableNet()).toBe(NET_IDR - 50_000)
  expect((await agency.get(`/recaps/${MONTH}`)).body.totals).toMatchObject({
    deductionIdr: 50_000,
    netIdr: 2 * NET_IDR - 50_000,
  })
})

test('a cut above the bonus is refused and saves no violation', async () => {
  expect(await agency.cutBonus(300_000)).toMatchObject({
    status: 409,
    body: { code: 'deduction_exceeds_bonus', remainingBonusIdr: BONUS_IDR },
  })
  expect((await getMonthViolations()).violations).toEqual([])
})

test('the cap is cumulative', async () => {
  await agency.cutBonus(150_000)
  expect((await agency.cutBonus(50_001)).status).toBe(409)
  expect((await agency.cutBonus(50_000)).status).toBe(200)
})

test('a creator who is not in the recap has no bonus to cut', async () => {
  await agency.seedRecap(MONTH, [])
  expect((await agency.cutBonus(1)).body.remainingBonusIdr).toBe(0)
})

test('a cut uses the terms that the recap was calculated with', async () => {
  await server.platform.put(`/platform/agencies/${agency.id}`, {
    name: 'Bintang Timur',
    commissionPct: 50,
  })
  await agency.sendWithPin('put', '/bonus-levels', { levels: [] })
  await agency.cutBonus(50_000)
  expect(await agency.getAvailableNet()).toBe(NET_IDR - 50_000)
})

test('reversing twice restores the bonus once and keeps the record', async () => {
  const { id } = (await agency.cutBonus(50_000)).body
  await reverseDeduction(id)
  await reverseDeduction(id)
  expect(await getMonthViolations()).toMatchObject({
    remainingBonusIdr: BONUS_IDR,
    overpaymentThresholdIdr: NET_IDR,
    violations: [{ deductionIdr: 50_000, reversedAt: expect.any(String) }],
  })
})

test('a violation without a deduction has nothing to reverse', async () => {
  expect((await reverseDeduction((await addViolation()).body.id)).body.code).toBe(
    'deduction_missing',
  )
})

test('in a month with no recap, the deduction can only be attached after the import', async () => {
  const { id, deductionIdr } = (await agency.cutBonus(50_000, MONTH_WITHOUT_RECAP)).body
  expect(deductionIdr).toBe(0)
  expect((await attachDeduction(id, 50_000)).body.code).toBe('deduction_needs_recap')
  await agency.seedRecap(MONTH_WITHOUT_RECAP, [
    { creatorId: agency.creator.id, ...LEVEL_1_FIGURES },
  ])
  await attachDeduction(id, 50_000)
  expect((await getMonthViolations(MONTH_WITHOUT_RECAP)).remainingBonusIdr).toBe(150_000)
})

test('a violation takes one deduction', async () => {
  expect((await attachDeduction((await agency.cutBonus(1)).body.id, 1)).body.code).toBe(
    'deduction_exists',
  )
})

test('the board holds no id, handle or name of a creator', async () => {
  const { id } = (await addViolation({ note: 'Andini Putri (@andini88) was late.' })).body
  const { body, text } = await agency.get('/violations')
  expect(body.items).toMatchObject([{ maskedHandle: 'an***8', note: '*** (@***) was late.' }])
  expect(text).not.toMatch(new RegExp(`${id}|${agency.creator.id}|andini|putri`, 'i'))
})

test('the board filters by category', async () => {
  await addViolation({ category: 'content' })
  await addViolation({ category: 'conduct' })
  expect((await agency.get('/violations?category=conduct')).body.items).toMatchObject([
    { category: 'conduct' },
  ])
})

test('a handle is masked by whole characters', () => {
  expect(['andini88', 'rika', '🌸🌸sari🌸'].map(maskHandle)).toEqual(['an***8', '***', '🌸🌸***🌸'])
})

test('a name in a note is masked only as a whole word', () => {
  expect(maskNames('AYU ate in Melayu (a+b).', ['a+b', 'Dinda Ayu'])).toBe(
    '*** ate in Melayu (***).',
  )
})

test("another agency's creator and violation are 404 on every route", async () => {
  const otherAgency = await createPayoutAgency(server)
  const { id } = (await otherAgency.cutBonus(1)).body
  const responses = [
    await addViolation({ creatorId: otherAgency.creator.id }),
    await agency.get(`/creators/${otherAgency.creator.id}/violations/${MONTH}`),
    await attachDeduction(id, 1),
    await reverseDeduction(id),
  ]
  expect(responses.map((response) => response.status)).toEqual(Array(4).fill(404))
  expect((await agency.get('/violations')).body.items).toEqual([])
})
