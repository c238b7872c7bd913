import type { Context } from '../../src/context.js'
import { countDaysInMonth, getMonth, shiftMonth } from '../../src/lib/months.js'
import { calculateEarnings } from '../../src/modules/recaps/calculation.js'
import { getCurrentTerms, saveRecap } from '../../src/modules/recaps/store.js'
import type { DemoAgency } from './agency.js'
import { createDemoPerformance } from './people.js'

export async function seedReports(context: Context, agency: DemoAgency): Promise<void> {
  for (let monthsAgo = 11; monthsAgo >= 0; monthsAgo--) {
    const month = shiftMonth(agency.lastMonth, -monthsAgo)
    const terms = await getCurrentTerms(context, agency.id, month)
    const rows = agency.creators.flatMap((creator, index) => {
      if (getMonth(creator.joinedAt, agency.session.timeZone) > month) return []
      const performance = createDemoPerformance(index, monthsAgo)
      return { creatorId: creator.id, ...performance, ...calculateEarnings(performance, terms, 0n) }
    })
    await saveRecap(context, {
      agencyId: agency.id,
      month,
      terms,
      rows,
      isProvisional: false,
      isPaidExternally: monthsAgo > 1,
      coveredDayCount: countDaysInMonth(month),
    })
  }
}
