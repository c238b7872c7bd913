import { randomUUID } from 'node:crypto'
import { and, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { unnestRows } from '../../db/unnest.js'
import { ApiError, requireRow } from '../../http/errors.js'
import { enqueueJobs } from '../../jobs/job.js'
import { splitIntoChunks } from '../../lib/chunks.js'
import { MAX_AMOUNT_IDR } from '../../lib/money.js'
import type { Month } from '../../lib/months.js'
import { getAgency } from '../agencies/service.js'
import { getBonusLevels } from '../bonus-levels/service.js'
import { getDiamondRate } from '../pricing/service.js'
import { invalidateOwedAmount } from '../wallet/owed.js'
import {
  sumTotals,
  type Earnings,
  type Performance,
  type Terms,
  type Totals,
} from './calculation.js'
import { updateStatisticsJob } from './statistics.js'
import { creatorMonths, recaps, type Recap } from './tables.js'

export type RecapRow = { creatorId: string } & Performance & Earnings

export type NewRecap = Pick<
  Recap,
  'agencyId' | 'month' | 'isProvisional' | 'isPaidExternally' | 'coveredDayCount'
> & {
  terms: Terms
  rows: RecapRow[]
}

const recapQuery = definePreparedQuery('recap', (db) =>
  db
    .select()
    .from(recaps)
    .where(
      and(
        eq(recaps.agencyId, sql.placeholder('agencyId')),
        eq(recaps.month, sql.placeholder('month')),
      ),
    ),
)

export async function findRecap(
  context: Context,
  agencyId: string,
  month: Month,
): Promise<Recap | undefined> {
  return (await recapQuery(context.db).execute({ agencyId, month }))[0]
}

export async function getRecap(context: Context, agencyId: string, month: Month): Promise<Recap> {
  return requireRow(await recapQuery(context.db).execute({ agencyId, month }), `recap of ${month}`)
}

export async function getCurrentTerms(
  context: Context,
  agencyId: string,
  month: Month,
): Promise<Terms> {
  return {
    scaledRate: await getDiamondRate(context, month),
    commissionBasisPoints: (await getAgency(context, agencyId)).commissionBasisPoints,
    levels: await getBonusLevels(context, agencyId),
  }
}

export function assertTotalsWithinLimit(totals: Totals): void {
  if (totals.royaltyIdr + totals.bonusIdr > MAX_AMOUNT_IDR) {
    throw new ApiError(422, 'amount_too_large', "The month's royalty and bonuses exceed Rp 10^15.")
  }
}

async function insertRows(
  context: Context,
  { agencyId, month }: Pick<Recap, 'agencyId' | 'month'>,
  rows: RecapRow[],
): Promise<void> {
  const values = unnestRows(rows, {
    creatorId: 'uuid',
    diamonds: 'bigint',
    liveMinutes: 'bigint',
    validDays: 'int',
    levelReached: 'int',
    royaltyIdr: 'bigint',
    commissionIdr: 'bigint',
    bonusIdr: 'bigint',
    deductionIdr: 'bigint',
    netIdr: 'bigint',
  })
  await context.db.execute(sql`
    insert into ${creatorMonths} (
      agency_id, month, creator_id, diamonds, live_minutes, valid_days, level_reached,
      royalty_idr, commission_idr, bonus_idr, deduction_idr, net_idr
    )
    select ${agencyId}, ${month}, * from ${values}
  `)
}

/** Replaces the month's recap and rows. Call it in a transaction that holds the wallet lock. */
export async function saveRecap(
  context: Context,
  { terms, rows, ...recap }: NewRecap,
): Promise<void> {
  const totals = sumTotals(rows)
  assertTotalsWithinLimit(totals)
  const { scaledRate, commissionBasisPoints, levels } = terms
  const fields = {
    ...recap,
    ...totals,
    scaledRate,
    commissionBasisPoints,
    levels,
    calculationId: randomUUID(),
    calculatedAt: context.clock.now(),
  }
  await context.db
    .insert(recaps)
    .values(fields)
    .onConflictDoUpdate({ target: [recaps.agencyId, recaps.month], set: fields })
  await context.db
    .delete(creatorMonths)
    .where(and(eq(creatorMonths.agencyId, recap.agencyId), eq(creatorMonths.month, recap.month)))

  for (const chunk of splitIntoChunks(rows)) await insertRows(context, recap, chunk)
  await invalidateOwedAmount(context, recap.agencyId)
  await enqueueJobs(context, updateStatisticsJob, [undefined], { key: updateStatisticsJob.name })
}
