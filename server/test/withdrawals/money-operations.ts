import { randomUUID } from 'node:crypto'
import type { Response } from 'supertest'
import { expect } from 'vitest'
import type { Random } from '../../dev/demo/random.js'
import type { Creator } from '../../src/modules/creators/tables.js'
import { confirmReport, createCsv, previewReport } from '../support/report-client.js'
import type { TestAgency } from '../support/test-agency.js'
import type { TestServer } from '../support/test-server.js'
import type { MoneyModel } from './money-model.js'

export const MONTHS = ['2026-10', '2026-11', '2026-12']

export type Scenario = {
  server: TestServer
  agency: TestAgency
  creators: Creator[]
  model: MoneyModel
  random: Random
}

/** Applies one random operation to the server and the model. `undefined` means it had no target. */
type Operation = (
  scenario: Scenario,
) => Promise<{ response: Response; isAccepted: boolean } | undefined>

const pickAmount = (random: Random, maxStepCount: number): number =>
  random.nextInteger(1, maxStepCount) * 20_000

/** Prefers the latest records, which are the likeliest to be undecided. */
function pickRecord<Item>(random: Random, records: Map<string, Item>): [string, Item] | [] {
  return records.size > 0 ? random.pickItem([...records].slice(-4)) : []
}

const importReport: Operation = async ({ agency, creators, model, random }) => {
  const month = random.pickItem(MONTHS)
  const diamonds = creators.map((_, index) =>
    random.pickItem([index > 0 ? null : 0, 9999, 10_000, 10_000, 12_345, 20_000]),
  )
  const lines = creators.flatMap(({ handle }, index) =>
    diamonds[index] === null ? [] : `${handle},${diamonds[index]},25,10`,
  )
  const { id } = await previewReport(agency, createCsv(...lines), month)
  model.months.set(month, {
    diamonds,
    isPaidExternally: model.months.get(month)?.isPaidExternally ?? false,
  })
  return { response: await confirmReport(agency, id), isAccepted: true }
}

const changePaidMark: Operation = async ({ agency, model, random }) => {
  const [month, record] = pickRecord(random, model.months)
  if (!record) return
  const isPaidExternally = random.nextInteger(1, 3) === 1
  record.isPaidExternally = isPaidExternally
  return {
    response: await agency.sendWithPin('put', `/recaps/${month}/paid-mark`, { isPaidExternally }),
    isAccepted: true,
  }
}

const addViolation: Operation = async ({ agency, creators, model, random }) => {
  const violation = {
    creatorIndex: random.nextInteger(0, creators.length - 1),
    month: random.pickItem(MONTHS),
    deductionIdr: 0,
  }
  const deductionIdr = random.pickItem([0, 0, 40_000, 80_000, 160_000])
  const isAccepted =
    !model.months.has(violation.month) || model.attachDeduction(violation, deductionIdr)
  const response = await agency.sendWithPin('post', '/violations', {
    creatorId: creators[violation.creatorIndex]!.id,
    month: violation.month,
    category: 'other',
    note: 'Late',
    deductionIdr,
  })
  if (isAccepted) model.violations.set(response.body.id, violation)
  return { response, isAccepted }
}

const attachDeduction: Operation = async ({ agency, model, random }) => {
  const [id, violation] = pickRecord(random, model.violations)
  if (!violation) return
  const deductionIdr = pickAmount(random, 6)
  const response = await agency.sendWithPin('post', `/violations/${id}/deduction`, { deductionIdr })
  return { response, isAccepted: model.attachDeduction(violation, deductionIdr) }
}

const reverseDeduction: Operation = async ({ agency, model, random }) => {
  const [id, violation] = pickRecord(random, model.violations)
  if (!violation) return
  violation.isReversed = violation.deductionIdr > 0
  return {
    response: await agency.sendWithPin('post', `/violations/${id}/reverse`),
    isAccepted: violation.isReversed,
  }
}

const requestWithdrawal: Operation = async ({ server, creators, model, random }) => {
  const id = randomUUID()
  const creatorIndex = random.nextInteger(0, creators.length - 1)
  const availableNetIdr = model.getAvailableNet(creatorIndex)
  const amounts = [
    pickAmount(random, 15),
    pickAmount(random, 15),
    availableNetIdr - 50_000,
    availableNetIdr + 1,
  ]
  const amountIdr = Math.max(1, random.pickItem(amounts))
  model.withdrawals.set(id, { creatorIndex, amountIdr, status: 'pending' })
  const body = { creatorId: creators[creatorIndex]!.id, amountIdr, bankLabel: 'BCA' }
  return {
    response: await server.platform.put(`/platform/withdrawals/${id}`, body),
    isAccepted: true,
  }
}

const approveWithdrawal: Operation = async ({ agency, model, random }) => {
  const [id, withdrawal] = pickRecord(random, model.withdrawals)
  if (!withdrawal) return
  return {
    response: await agency.sendWithPin('post', `/withdrawals/${id}/approve`),
    isAccepted: model.approveWithdrawal(withdrawal),
  }
}

const approveAllPending: Operation = async ({ agency, model }) => {
  const pending = [...model.withdrawals].filter(([, { status }]) => status === 'pending')
  if (pending.length === 0) return
  for (const [, withdrawal] of pending) model.approveWithdrawal(withdrawal)
  const withdrawalIds = pending.map(([id]) => id)
  return {
    response: await agency.sendWithPin('post', '/withdrawals/approve', { withdrawalIds }),
    isAccepted: true,
  }
}

const rejectWithdrawal: Operation = async ({ agency, model, random }) => {
  const [id, withdrawal] = pickRecord(random, model.withdrawals)
  if (!withdrawal) return
  const response = await agency.sendWithPin('post', `/withdrawals/${id}/reject`, {
    reason: 'Sent twice',
  })
  return { response, isAccepted: model.finishWithdrawal(withdrawal, 'rejected') }
}

const reportTransfer: Operation = async ({ server, model, random }) => {
  const [id, withdrawal] = pickRecord(random, model.withdrawals)
  if (!withdrawal) return
  const status = random.pickItem(['paid', 'failed'] as const)
  const response = await server.platform.put(`/platform/withdrawals/${id}/result`, { status })
  return { response, isAccepted: model.finishWithdrawal(withdrawal, status) }
}

const payBonuses: Operation = async ({ agency, creators, model, random }) => {
  const [bonusMonth] = pickRecord(random, model.months)
  if (!bonusMonth) return
  const amounts = creators.map((_, index) => model.getBonusPayout(index, bonusMonth))
  const totalIdr = amounts.reduce((total, amountIdr) => total + amountIdr)
  expect((await agency.get(`/bonus-payouts/${bonusMonth}`)).body.totalIdr).toBe(totalIdr)
  const response = await agency.sendWithPin('post', `/bonus-payouts/${bonusMonth}`, { totalIdr })
  const isAccepted = totalIdr > 0 && model.changeBalance(-totalIdr)
  for (const [creatorIndex, amountIdr] of amounts.entries()) {
    if (!isAccepted || amountIdr === 0) continue
    const { items } = (await agency.get(`/creators/${creators[creatorIndex]!.id}/withdrawals`)).body
    model.withdrawals.set(items[0].id, { creatorIndex, amountIdr, bonusMonth, status: 'approved' })
    expect(model.getAvailableNet(creatorIndex)).toBeGreaterThanOrEqual(0)
  }
  return { response, isAccepted }
}

const createTransfer =
  (resource: string, sign: number): Operation =>
  async ({ server, agency, model, random }) => {
    const amountIdr = pickAmount(random, 60)
    const response = await server.platform.put(`/platform/${resource}/${randomUUID()}`, {
      agencyId: agency.id,
      amountIdr,
    })
    return { response, isAccepted: model.changeBalance(sign * amountIdr) }
  }

const startAndSettleTopup: Operation = async ({ server, agency, model, random }) => {
  const amountIdr = pickAmount(random, 40)
  const response = await agency.sendWithPin('post', '/wallet/topup', { amountIdr })
  const payment = { status: 'success', amountIdr }
  const results = [1, 2].map(() => random.pickItem([payment, { status: 'failed' }]))
  for (const result of results) {
    await server.platform.put(`/platform/topups/${response.body.id}/result`, result)
  }
  return { response, isAccepted: model.changeBalance(results.includes(payment) ? amountIdr : 0) }
}

export const OPERATIONS = {
  importReport,
  changePaidMark,
  addViolation,
  attachDeduction,
  reverseDeduction,
  requestWithdrawal,
  approveWithdrawal,
  approveAllPending,
  rejectWithdrawal,
  reportTransfer,
  payBonuses,
  startAndSettleTopup,
  receiveSettlement: createTransfer('settlements', 1),
  payOwner: createTransfer('owner-payouts', -1),
}
