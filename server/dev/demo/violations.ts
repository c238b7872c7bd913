import type { Context } from '../../src/context.js'
import { minAmount } from '../../src/lib/money.js'
import { shiftMonth } from '../../src/lib/months.js'
import { getMonthViolations } from '../../src/modules/violations/queries.js'
import { addViolation, reverseDeduction } from '../../src/modules/violations/service.js'
import type { Violation } from '../../src/modules/violations/tables.js'
import { rewindClock, type DemoAgency } from './agency.js'

type DemoViolation = Pick<Violation, 'category' | 'note'> & {
  creatorIndex: number
  daysAgo: number
  /** Relative to the agency's last closed month. */
  monthOffset?: number
  deductionIdr?: bigint
  isReversed?: boolean
}

const DEMO_VIOLATIONS: DemoViolation[] = [
  {
    creatorIndex: 11,
    daysAgo: 38,
    monthOffset: -1,
    category: 'content',
    note: 'Streamed a recorded video as live.',
    deductionIdr: 300_000n,
  },
  {
    creatorIndex: 5,
    daysAgo: 9.2,
    category: 'schedule',
    note: 'Late for the agency battle. The platform confirmed an outage.',
    deductionIdr: 100_000n,
    isReversed: true,
  },
  {
    creatorIndex: 7,
    daysAgo: 8.1,
    category: 'conduct',
    note: 'Argued with a viewer after two warnings.',
    deductionIdr: 150_000n,
  },
  {
    creatorIndex: 0,
    daysAgo: 7.9,
    category: 'schedule',
    note: 'Missed two shows.',
    deductionIdr: 250_000n,
  },
  {
    creatorIndex: 0,
    daysAgo: 6.3,
    category: 'other',
    note: 'Changed the profile name without notice.',
  },
  {
    creatorIndex: 16,
    daysAgo: 4.2,
    category: 'content',
    note: 'Played copyrighted music for a whole stream.',
    deductionIdr: 100_000n,
  },
  {
    creatorIndex: 72,
    daysAgo: 1.1,
    monthOffset: 1,
    category: 'conduct',
    note: 'Asked viewers for transfers outside the platform.',
  },
]

export async function seedViolations(context: Context, agency: DemoAgency): Promise<void> {
  for (const violation of DEMO_VIOLATIONS) {
    const { category, note, daysAgo, deductionIdr = 0n } = violation
    const creator = agency.creators[violation.creatorIndex]!
    const month = shiftMonth(agency.lastMonth, violation.monthOffset ?? 0)
    const { remainingBonusIdr } = await getMonthViolations(context, creator, month)
    const saved = await addViolation(rewindClock(context, daysAgo), agency.id, {
      creatorId: creator.id,
      month,
      category,
      note,
      deductionIdr: minAmount(deductionIdr, remainingBonusIdr ?? 0n),
    })
    if (violation.isReversed && saved.deductionIdr > 0n) {
      await reverseDeduction(rewindClock(context, daysAgo - 1), agency.id, saved.id)
    }
  }
}
