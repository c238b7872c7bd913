import fc from 'fast-check'
import { expect, it } from 'vitest'
import { setPaidMark } from '../../src/modules/reports/paid-mark.js'
import { approveWithdrawals } from '../../src/modules/withdrawals/decisions.js'
import { runDuringTransaction } from '../support/lock-contention.js'
import {
  createPayoutAgency,
  LEVEL_1_FIGURES,
  MONTH,
  NET_IDR,
  type PayoutAgency,
} from '../support/payout-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

const readOwedAmount = async (agency: PayoutAgency) => (await agency.get('/wallet')).body.owedIdr

async function createApprovedWithdrawal(agency: PayoutAgency, amountIdr: number): Promise<string> {
  const id = await agency.requestWithdrawal(amountIdr)
  await agency.approveWithdrawal(id)
  return id
}

function seedFigures(agency: PayoutAgency, diamonds: number): Promise<void> {
  const rows = [
    { creatorId: agency.creator.id, ...LEVEL_1_FIGURES, diamonds },
    { creatorId: agency.otherCreator.id, ...LEVEL_1_FIGURES },
  ]
  return agency.seedRecap(MONTH, rows)
}

it('is not lowered by an overpaid creator, nor raised in full by their failed transfer', async () => {
  const agency = await createPayoutAgency(server)
  const id = await createApprovedWithdrawal(agency, 900_000)
  await seedFigures(agency, 1000)
  expect(await readOwedAmount(agency)).toBe(NET_IDR)
  await agency.reportTransfer(id, 'failed')
  expect(await readOwedAmount(agency)).toBe(NET_IDR + 60_000)
})

it('includes a paid mark that commits during its calculation', async () => {
  const agency = await createPayoutAgency(server)
  const owedAmounts = await runDuringTransaction(
    server,
    (context) => setPaidMark(context, agency.id, MONTH, true),
    [() => readOwedAmount(agency)],
  )
  expect(owedAmounts).toEqual([0])
})

it('includes an approval that commits during concurrent calculations', async () => {
  const agency = await createPayoutAgency(server)
  const id = await agency.requestWithdrawal(NET_IDR)
  const owedAmounts = await runDuringTransaction(
    server,
    (context) => approveWithdrawals(context, agency.id, [id]),
    [() => readOwedAmount(agency), () => readOwedAmount(agency)],
  )
  expect(owedAmounts).toEqual([NET_IDR, NET_IDR])
})

it('equals the sum of the positive available nets after every operation', async () => {
  const operations: Record<string, (agency: PayoutAgency, ids: string[]) => Promise<unknown>> = {
    approve: async (agency, ids) => ids.push(await createApprovedWithdrawal(agency, 450_000)),
    failTransfer: async (agency, ids) => ids[0] && agency.reportTransfer(ids.shift()!, 'failed'),
    cutBonus: (agency) => agency.cutBonus(90_000),
    async payBonuses(agency) {
      const { totalIdr } = (await agency.get(`/bonus-payouts/${MONTH}`)).body
      return agency.sendWithPin('post', `/bonus-payouts/${MONTH}`, { totalIdr })
    },
    addMonth: (agency) =>
      agency.seedRecap('2026-11', [{ creatorId: agency.creator.id, diamonds: 9000 }]),
    markMonthPaid: (agency) =>
      agency.seedRecap('2026-11', [{ creatorId: agency.creator.id, diamonds: 9000 }], {
        isPaidExternally: true,
      }),
    addProvisionalMonth: (agency) =>
      agency.seedRecap('2027-01', [{ creatorId: agency.creator.id, diamonds: 500 }], {
        isProvisional: true,
      }),
  }
  const names = fc.array(fc.constantFrom('approve', ...Object.keys(operations)), { minLength: 8 })
  const property = fc.asyncProperty(names, async (sequence) => {
    const agency = await createPayoutAgency(server)
    const withdrawalIds: string[] = []
    for (const name of sequence) {
      await operations[name]!(agency, withdrawalIds)
      const nets = [
        await agency.getAvailableNet(),
        await agency.getAvailableNet(agency.otherCreator),
      ]
      expect(await readOwedAmount(agency)).toBe(
        nets.reduce((total, netIdr) => total + Math.max(0, netIdr), 0),
      )
    }
  })
  await fc.assert(property, { numRuns: 8 })
}, 120_000)
