import { randomUUID } from 'node:crypto'
import type { Context } from '../../src/context.js'
import { expireTopupsJob, recordTopupResult } from '../../src/modules/topups/results.js'
import { createTopup } from '../../src/modules/topups/store.js'
import { recordTransfer } from '../../src/modules/wallet/transfers.js'
import { rewindClock, type DemoAgency } from './agency.js'

// The first settlement predates and covers all that the later seed steps spend.
const TRANSFERS = [
  { daysAgo: 68.2, type: 'settlement', amountIdr: 571_480_000n, label: 'Monthly settlement' },
  { daysAgo: 52.1, type: 'owner_payout', amountIdr: -85_000_000n, label: 'BCA •••• 2208' },
  { daysAgo: 37.2, type: 'settlement', amountIdr: 218_915_000n, label: 'Monthly settlement' },
  { daysAgo: 21.1, type: 'owner_payout', amountIdr: -110_000_000n, label: 'BCA •••• 2208' },
  { daysAgo: 5.2, type: 'settlement', amountIdr: 164_350_000n, label: 'Advance settlement' },
] as const

/** A top-up without `paidIdr` is never paid, and expires. */
const TOPUPS = [
  { daysAgo: 44.3, amountIdr: 20_000_000n, paidIdr: 20_000_000n },
  { daysAgo: 16.1, amountIdr: 5_000_000n, paidIdr: 500_000n },
  { daysAgo: 1.15, amountIdr: 25_000_000n },
  { daysAgo: 1.05, amountIdr: 25_000_000n, paidIdr: 25_000_000n },
]

export async function seedWallet(context: Context, agency: DemoAgency): Promise<void> {
  for (const { daysAgo, ...transfer } of TRANSFERS) {
    await recordTransfer(rewindClock(context, daysAgo), agency.id, {
      ...transfer,
      refId: randomUUID(),
    })
  }
  for (const { daysAgo, amountIdr, paidIdr } of TOPUPS) {
    const pastContext = rewindClock(context, daysAgo)
    const id = await createTopup(pastContext, agency.id, amountIdr)
    if (paidIdr) await recordTopupResult(pastContext, id, { status: 'success', amountIdr: paidIdr })
  }
  await expireTopupsJob.run(context)
}
