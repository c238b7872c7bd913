import { and, eq, getTableColumns } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { requireRow } from '../../http/errors.js'
import { createKeyset, type Page } from '../../http/pagination.js'
import type { Month } from '../../lib/months.js'
import { createSearchFilter } from '../creators/search.js'
import { creators } from '../creators/tables.js'
import { findNextLevel, getShortfall } from './calculation.js'
import type { bonusDetailOutput, recapRowOutput, recapRowsQuery } from './schemas.js'
import { getRecap } from './store.js'
import { recapStateColumns, toTermsOutput } from './summaries.js'
import { creatorMonths, recaps } from './tables.js'

const rowColumns = {
  ...getTableColumns(creatorMonths),
  handle: creators.handle,
  displayName: creators.displayName,
  sortName: creators.sortName,
}

const SORT_ORDERS = {
  net: { field: 'netIdr', direction: 'desc', idColumn: creatorMonths.creatorId },
  diamonds: { field: 'diamonds', direction: 'desc', idColumn: creatorMonths.creatorId },
  hours: { field: 'liveMinutes', direction: 'desc', idColumn: creatorMonths.creatorId },
  name: { field: 'sortName', direction: 'asc', idColumn: creators.id },
} as const

export async function listRecapRows(
  context: Context,
  agencyId: string,
  month: Month,
  query: z.output<typeof recapRowsQuery>,
): Promise<Page<z.input<typeof recapRowOutput>>> {
  await getRecap(context, agencyId, month)
  const { field, direction, idColumn } = SORT_ORDERS[query.sort]
  const keyset = createKeyset(query, direction, [rowColumns[field], idColumn])
  const rows = await context.db
    .select(rowColumns)
    .from(creatorMonths)
    .innerJoin(
      creators,
      and(eq(creators.id, creatorMonths.creatorId), eq(creators.agencyId, agencyId)),
    )
    .where(
      and(
        eq(creatorMonths.agencyId, agencyId),
        eq(creatorMonths.month, month),
        createSearchFilter(query.search),
        keyset.where,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row[field], row.creatorId])
}

/** Reads the row and its terms in one statement, so that a concurrent import cannot mix them. */
export async function getBonusDetail(
  context: Context,
  agencyId: string,
  month: Month,
  creatorId: string,
): Promise<z.input<typeof bonusDetailOutput>> {
  const rows = await context.db
    .select({
      ...getTableColumns(creatorMonths),
      ...recapStateColumns,
      creator: creators,
      recap: recaps,
    })
    .from(creatorMonths)
    .innerJoin(creators, eq(creators.id, creatorMonths.creatorId))
    .innerJoin(recaps, and(eq(recaps.agencyId, agencyId), eq(recaps.month, month)))
    .where(
      and(
        eq(creatorMonths.agencyId, agencyId),
        eq(creatorMonths.month, month),
        eq(creatorMonths.creatorId, creatorId),
      ),
    )
  const { recap, ...row } = requireRow(rows, `creator's row of ${month}`)
  const nextLevel = findNextLevel(row.levelReached, recap.levels)
  return {
    ...row,
    coveredDayCount: recap.coveredDayCount,
    terms: toTermsOutput(recap),
    nextLevel: nextLevel ? { ...nextLevel, shortfall: getShortfall(row, nextLevel) } : null,
  }
}
