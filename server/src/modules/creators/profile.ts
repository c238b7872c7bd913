import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { requireRow } from '../../http/errors.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import { maxAmount } from '../../lib/money.js'
import type { creatorMonthOutput } from '../recaps/schemas.js'
import { recapStateColumns } from '../recaps/summaries.js'
import { creatorMonths, recaps } from '../recaps/tables.js'
import { getAvailableNet } from '../withdrawals/available-net.js'
import type { creatorProfileOutput } from './schemas.js'
import { creatorAliases, creators, type Creator } from './tables.js'

const profileQuery = definePreparedQuery('creator_profile', (db) => {
  const agencyId = sql.placeholder('agencyId')
  const id = sql.placeholder('id')
  const aliasHandles = db
    .select({ handle: creatorAliases.handle })
    .from(creatorAliases)
    .where(and(eq(creatorAliases.agencyId, agencyId), eq(creatorAliases.creatorId, id)))
    .orderBy(creatorAliases.handle)
  return db
    .select({ ...getTableColumns(creators), aliases: sql<string[]>`array${aliasHandles}` })
    .from(creators)
    .where(and(eq(creators.agencyId, agencyId), eq(creators.id, id)))
})

export async function getCreatorProfile(
  context: Context,
  agencyId: string,
  id: string,
): Promise<z.input<typeof creatorProfileOutput>> {
  const creator = requireRow(await profileQuery(context.db).execute({ agencyId, id }), 'creator')
  const availableNetIdr = await getAvailableNet(context, id)
  return { ...creator, availableNetIdr, overpaidIdr: maxAmount(0n, -availableNetIdr) }
}

export async function listCreatorMonths(
  context: Context,
  creator: Creator,
  query: PageQuery,
): Promise<Page<z.input<typeof creatorMonthOutput>>> {
  const keyset = createKeyset(query, 'desc', [creatorMonths.month])
  const rows = await context.db
    .select({ ...getTableColumns(creatorMonths), ...recapStateColumns })
    .from(creatorMonths)
    .innerJoin(
      recaps,
      and(eq(recaps.agencyId, creator.agencyId), eq(recaps.month, creatorMonths.month)),
    )
    .where(and(eq(creatorMonths.creatorId, creator.id), keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.month])
}
