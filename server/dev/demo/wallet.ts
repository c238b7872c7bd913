import { randomUUID } from 'node:crypto'
import type { Context } from '../../src/context.js'
import { postTransactions } from '../../src/modules/wallet/ledger.js'
import { rewindClock, type DemoAgency } from './agency.js'

export async function seedWallet(context: Context, agency: DemoAgency): Promise<void> {
  await postTransactions(rewindClock(context, 70), agency.id, [
    { type: 'settlement', amountIdr: 620_000_000n, refId: randomUUID() },
  ])
}
