import { and, eq, getTableColumns, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { createKeyset, type Page } from '../../http/pagination.js'
import { maskHandle, maskNames } from '../../lib/masking.js'
import { maxAmount } from '../../lib/money.js'
import type { Month } from '../../lib/months.js'
import { hashText } from '../../lib/tokens.js'
import { creators, type Creator } from '../creators/tables.js'
import { findRecap } from '../recaps/store.js'
import { getAvailableNet, isWithdrawable } from '../withdrawals/available-net.js'
import { getRemainingBonus } from './creator-month.js'
import type { boardEntryOutput, boardQuery, monthViolationsOutput } from './schemas.js'
import { violations, type Violation } from './tables.js'

export type NamedViolation = Violation & Pick<Creator, 'handle'>

function selectViolations(context: Context, ...conditions: (SQL | undefined)[]) {
  return context.db
    .select({
      ...getTableColumns(violations),
      handle: creators.handle,
      displayName: creators.displayName,
    })
    .from(violations)
    .innerJoin(creators, eq(creators.id, violations.creatorId))
    .where(and(...conditions))
}

export async function getViolation(
  context: Context,
  agencyId: string,
  id: string,
): Promise<NamedViolation> {
  const conditions = [eq(violations.agencyId, agencyId), eq(violations.id, id)]
  return requireRow(await selectViolations(context, ...conditions), 'violation')
}

/** The note is masked too, because an owner often writes the creator's name in it. */
export async function listBoardEntries(
  context: Context,
  agencyId: string,
  query: z.output<typeof boardQuery>,
): Promise<Page<z.input<typeof boardEntryOutput>>> {
  const keyset = createKeyset(query, 'desc', [violations.createdAt, violations.id])
  const rows = await selectViolations(
    context,
    eq(violations.agencyId, agencyId),
    query.category && eq(violations.category, query.category),
    keyset.where,
  )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  const { items, nextCursor } = keyset.toPage(rows, (row) => [row.createdAt, row.id])
  return {
    nextCursor,
    items: items.map(({ id, creatorId, handle, displayName, note, ...fields }) => ({
      ...fields,
      key: hashText(id),
      maskedHandle: maskHandle(handle),
      note: maskNames(note, [handle, displayName]),
    })),
  }
}

export async function getMonthViolations(
  context: Context,
  creator: Creator,
  month: Month,
): Promise<z.input<typeof monthViolationsOutput>> {
  const recap = await findRecap(context, creator.agencyId, month)
  return {
    remainingBonusIdr: recap ? await getRemainingBonus(context, recap, creator.id) : null,
    overpaymentThresholdIdr:
      recap && isWithdrawable(recap)
        ? maxAmount(0n, await getAvailableNet(context, creator.id))
        : null,
    violations: await selectViolations(
      context,
      eq(violations.creatorId, creator.id),
      eq(violations.month, month),
    ).orderBy(violations.createdAt, violations.id),
  }
}
