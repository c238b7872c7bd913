import { randomUUID } from 'node:crypto'
import type { Account, Backend } from './backend'
import { createCsv, LEVEL_1 } from './reports'

export const MONTH = '2026-05'
export const BALANCE_IDR = 5_000_000

const REPORT = createCsv('andini88,12000,25,10', 'raka_p,12000,25,10')

/** An agency whose two creators each have a net of Rp 920.000, with a bonus of Rp 200.000. */
export type PayoutAgency = {
  account: Account
  andiniId: string
  rakaId: string
  requestWithdrawal: (amountIdr: number, creatorId?: string) => Promise<string>
  getStatus: (withdrawalId: string) => Promise<string>
  getBalance: () => Promise<number>
  cutBonus: (deductionIdr: number) => Promise<unknown>
}

export async function createPayoutAgency(
  backend: Backend,
  balanceIdr = BALANCE_IDR,
): Promise<PayoutAgency> {
  const account = await backend.createAgency({ balanceIdr })
  const andiniId = await backend.createCreator(account, 'andini88', 'Andini Putri')
  const rakaId = await backend.createCreator(account, 'raka_p', 'Raka Pratama')
  await backend.callWithPin(account, 'PUT', '/bonus-levels', { levels: [LEVEL_1] })
  await backend.importReport(account, MONTH, REPORT)
  return {
    account,
    andiniId,
    rakaId,
    async requestWithdrawal(amountIdr, creatorId = andiniId) {
      const id = randomUUID()
      await backend.callPlatform('PUT', `/withdrawals/${id}`, {
        creatorId,
        amountIdr,
        bankLabel: 'BCA •••• 4471',
      })
      return id
    },
    getStatus: async (id) => (await backend.callPlatform('GET', `/withdrawals/${id}`)).status,
    getBalance: async () => (await backend.callAsOwner(account, 'GET', '/wallet')).balanceIdr,
    cutBonus: (deductionIdr) =>
      backend.callWithPin(account, 'POST', '/violations', {
        creatorId: andiniId,
        month: MONTH,
        category: 'conduct',
        note: 'Argued with a viewer',
        deductionIdr,
      }),
  }
}
