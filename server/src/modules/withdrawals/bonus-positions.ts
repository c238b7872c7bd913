import { and, eq, gt, isNull, lt, lte, notInArray, sql, type SQL } from 'drizzle-orm'
import { alias, type PgColumn } from 'drizzle-orm/pg-core'
import type { Context } from '../../context.js'
import { creators } from '../creators/tables.js'
import { creatorMonths, recaps, type Recap } from '../recaps/tables.js'
import { isWithdrawableRecap } from './available-net.js'
import { withdrawals } from './tables.js'

function sumWhere(column: PgColumn, condition: SQL, name: string): SQL.Aliased<bigint> {
  return sql`coalesce(sum(${column}) filter (where ${condition}), 0)`.mapWith(BigInt).as(name)
}

/** Selects the `BonusPosition` of each creator who earned a bonus in the recap's month. */
export function selectBonusPositions(
  context: Context,
  { agencyId, month }: Recap,
  condition?: SQL,
) {
  const history = alias(creatorMonths, 'history')
  const withdrawableMonths = context.db
    .select({ month: recaps.month })
    .from(recaps)
    .where(and(eq(recaps.agencyId, agencyId), isWithdrawableRecap))
  const earned = context.db
    .select({
      netToDateIdr: sumWhere(history.netIdr, lte(history.month, month), 'net_to_date'),
      laterNetIdr: sumWhere(history.netIdr, gt(history.month, month), 'later_net'),
    })
    .from(history)
    .where(
      and(
        eq(history.creatorId, creatorMonths.creatorId),
        sql`${history.month} = any(array${withdrawableMonths})`,
      ),
    )
    .as('earned')

  const { amountIdr, bonusMonth } = withdrawals
  const withdrawn = context.db
    .select({
      monthPayoutIdr: sumWhere(amountIdr, eq(bonusMonth, month), 'month_payout'),
      earlierPayoutIdr: sumWhere(amountIdr, lt(bonusMonth, month), 'earlier_payout'),
      laterPayoutIdr: sumWhere(amountIdr, gt(bonusMonth, month), 'later_payout'),
      requestedIdr: sumWhere(amountIdr, isNull(bonusMonth), 'requested'),
    })
    .from(withdrawals)
    .where(
      and(
        eq(withdrawals.creatorId, creatorMonths.creatorId),
        notInArray(withdrawals.status, ['rejected', 'failed']),
      ),
    )
    .as('withdrawn')

  return context.db
    .select({
      creatorId: creatorMonths.creatorId,
      handle: creators.handle,
      displayName: creators.displayName,
      bankLabel: creators.bankLabel,
      levelReached: creatorMonths.levelReached,
      netIdr: creatorMonths.netIdr,
      bonusIdr: creatorMonths.bonusIdr,
      deductionIdr: creatorMonths.deductionIdr,
      netToDateIdr: earned.netToDateIdr,
      laterNetIdr: earned.laterNetIdr,
      monthPayoutIdr: withdrawn.monthPayoutIdr,
      earlierPayoutIdr: withdrawn.earlierPayoutIdr,
      laterPayoutIdr: withdrawn.laterPayoutIdr,
      requestedIdr: withdrawn.requestedIdr,
    })
    .from(creatorMonths)
    .innerJoin(creators, eq(creators.id, creatorMonths.creatorId))
    .crossJoinLateral(earned)
    .crossJoinLateral(withdrawn)
    .where(
      and(
        eq(creatorMonths.agencyId, agencyId),
        eq(creatorMonths.month, month),
        gt(creatorMonths.bonusIdr, 0n),
        condition,
      ),
    )
}
