import { randomUUID } from 'node:crypto'
import type { Context } from '../../src/context.js'
import { maxAmount } from '../../src/lib/money.js'
import { getAvailableNet } from '../../src/modules/withdrawals/available-net.js'
import { approveWithdrawal, rejectWithdrawal } from '../../src/modules/withdrawals/decisions.js'
import {
  saveTransferResult,
  saveWithdrawalRequest,
} from '../../src/modules/withdrawals/platform-service.js'
import type { Withdrawal } from '../../src/modules/withdrawals/tables.js'
import { rewindClock, type DemoAgency } from './agency.js'

const AMOUNT_STEP_IDR = 50_000n

type DemoWithdrawal = {
  creatorIndex: number
  daysAgo: number
  /** The requested share of the creator's available net. */
  percent: bigint
  status: Withdrawal['status']
  reason?: string
}

const DEMO_WITHDRAWALS: DemoWithdrawal[] = [
  { creatorIndex: 0, daysAgo: 31.2, percent: 40n, status: 'paid' },
  { creatorIndex: 1, daysAgo: 29.1, percent: 45n, status: 'paid' },
  { creatorIndex: 2, daysAgo: 24.3, percent: 40n, status: 'paid' },
  {
    creatorIndex: 9,
    daysAgo: 16.2,
    percent: 60n,
    status: 'rejected',
    reason: 'The account is not in your name. Add your own and ask again.',
  },
  { creatorIndex: 0, daysAgo: 12.1, percent: 15n, status: 'paid' },
  {
    creatorIndex: 12,
    daysAgo: 8.9,
    percent: 50n,
    status: 'failed',
    reason: 'The bank reports that the account is closed.',
  },
  {
    creatorIndex: 5,
    daysAgo: 6.2,
    percent: 70n,
    status: 'rejected',
    reason: 'Sent twice. The other request is approved.',
  },
  { creatorIndex: 5, daysAgo: 6.1, percent: 70n, status: 'paid' },
  { creatorIndex: 3, daysAgo: 0.4, percent: 35n, status: 'approved' },
  { creatorIndex: 0, daysAgo: 2.1, percent: 45n, status: 'pending' },
  { creatorIndex: 1, daysAgo: 1.2, percent: 25n, status: 'pending' },
  { creatorIndex: 6, daysAgo: 0.9, percent: 120n, status: 'pending' },
  { creatorIndex: 4, daysAgo: 0.3, percent: 50n, status: 'pending' },
  { creatorIndex: 8, daysAgo: 0.2, percent: 60n, status: 'pending' },
  { creatorIndex: 14, daysAgo: 0.1, percent: 100n, status: 'pending' },
  { creatorIndex: 21, daysAgo: 0.02, percent: 40n, status: 'pending' },
]

async function seedWithdrawal(
  context: Context,
  agency: DemoAgency,
  { creatorIndex, daysAgo, percent, status, reason }: DemoWithdrawal,
): Promise<void> {
  const creator = agency.creators[creatorIndex]!
  const shareIdr = ((await getAvailableNet(context, creator.id)) * percent) / 100n
  const { id } = await saveWithdrawalRequest(rewindClock(context, daysAgo), randomUUID(), {
    creatorId: creator.id,
    amountIdr: maxAmount(AMOUNT_STEP_IDR, shareIdr - (shareIdr % AMOUNT_STEP_IDR)),
    bankLabel: creator.bankLabel!,
  })
  if (status === 'pending') return
  const decisionContext = rewindClock(context, daysAgo - 0.15)
  if (status === 'rejected') await rejectWithdrawal(decisionContext, agency.id, id, reason!)
  else await approveWithdrawal(decisionContext, agency.id, id)
  if (status === 'paid' || status === 'failed') {
    await saveTransferResult(rewindClock(context, daysAgo - 0.2), id, { status, reason })
  }
}

export async function seedWithdrawals(context: Context, agency: DemoAgency): Promise<void> {
  for (const withdrawal of DEMO_WITHDRAWALS) await seedWithdrawal(context, agency, withdrawal)
}
