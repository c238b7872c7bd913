import { desc, eq } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import { forEachInChunks } from '../../lib/chunks.js'
import { MAX_AMOUNT_IDR } from '../../lib/money.js'
import type { Month } from '../../lib/months.js'
import { loadMonthFigures } from '../insights/creator-figures.js'
import { calculateEarnings, type BonusLevel, type Earnings } from '../recaps/calculation.js'
import { getRecap } from '../recaps/store.js'
import { recaps, type Recap } from '../recaps/tables.js'
import { sumRecordedDeductions } from '../violations/recorded-deductions.js'
import type { simulationOutput } from './schemas.js'
import { getBonusLevels } from './service.js'

type Simulation = z.input<typeof simulationOutput>
type Comparison = NonNullable<Simulation['comparison']>
type TableCost = Comparison['draft']

function createTableCost(levels: BonusLevel[]): TableCost {
  return {
    bonusIdr: 0n,
    deductionIdr: 0n,
    costIdr: 0n,
    levels: levels.map(({ level }) => ({ level, creatorCount: 0 })),
  }
}

function addEarnings(cost: TableCost, { levelReached, bonusIdr, deductionIdr }: Earnings): void {
  cost.bonusIdr += bonusIdr
  cost.deductionIdr += deductionIdr
  cost.costIdr += bonusIdr - deductionIdr
  const level = cost.levels.find(({ level }) => level === levelReached)
  if (level) level.creatorCount += 1
}

async function compareTables(
  context: Context,
  recap: Recap,
  draftLevels: BonusLevel[],
): Promise<Comparison> {
  const { agencyId, month, isProvisional, creatorCount } = recap
  const currentTerms = { ...recap, levels: await getBonusLevels(context, agencyId) }
  const draftTerms = { ...recap, levels: draftLevels }
  const deductions = await sumRecordedDeductions(context, agencyId, month)
  const rows = await loadMonthFigures(context, agencyId, month)
  const current = createTableCost(currentTerms.levels)
  const draft = createTableCost(draftLevels)
  const counts = { creatorCount, gainingCreatorCount: 0, losingCreatorCount: 0 }

  await forEachInChunks([...rows.values()], (row) => {
    const deductionIdr = deductions.get(row.creatorId) ?? 0n
    const currentEarnings = calculateEarnings(row, currentTerms, deductionIdr)
    const draftEarnings = calculateEarnings(row, draftTerms, deductionIdr)
    addEarnings(current, currentEarnings)
    addEarnings(draft, draftEarnings)
    if (draftEarnings.netIdr > currentEarnings.netIdr) counts.gainingCreatorCount += 1
    if (draftEarnings.netIdr < currentEarnings.netIdr) counts.losingCreatorCount += 1
  })
  if (draft.bonusIdr > MAX_AMOUNT_IDR || current.bonusIdr > MAX_AMOUNT_IDR) {
    throw new ApiError(422, 'amount_too_large', "The month's bonuses exceed Rp 10^15.")
  }
  return { month, isProvisional, ...counts, current, draft }
}

/**
 * Applies `draftLevels` and the saved table to `month`, and stores nothing.
 * `month` defaults to the latest full month, or the latest month if all are provisional.
 */
export async function simulateLevels(
  context: Context,
  agencyId: string,
  draftLevels: BonusLevel[],
  month: Month | undefined,
): Promise<Simulation> {
  const months = await context.db
    .select({ month: recaps.month, isProvisional: recaps.isProvisional })
    .from(recaps)
    .where(eq(recaps.agencyId, agencyId))
    .orderBy(desc(recaps.month))
  const selectedMonth =
    month ?? (months.find(({ isProvisional }) => !isProvisional) ?? months[0])?.month
  if (!selectedMonth) return { months: [], comparison: null }
  const recap = await getRecap(context, agencyId, selectedMonth)
  return {
    months: months.map(({ month }) => month),
    comparison: await compareTables(context, recap, draftLevels),
  }
}
