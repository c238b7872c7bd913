import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import { maxAmount } from '../../lib/money.js'
import type { creatorMonthOutput } from '../recaps/schemas.js'
import { recapStateColumns } from '../recaps/summaries.js'
import { creatorMonths, recaps } from '../recaps/tables.js'
import { getAvailableNet } from '../withdrawals/available-net.js'
import type { creatorProfileOutput } from './schemas.js'
import { creatorAliases, type Creator } from './tables.js'

const aliasesQuery = definePreparedQuery('creator_aliases', (db) =>
  db
    .select({ handle: creatorAliases.handle })
    .from(creatorAliases)
    .where(
      and(
        eq(creatorAliases.agencyId, sql.placeholder('agencyId')),
        eq(creatorAliases.creatorId, sql.placeholder('id')),
      ),
    )
    .orderBy(creatorAliases.handle),
)

export async function getCreatorProfile(
  context: Context,
  creator: Creator,
): Promise<z.input<typeof creatorProfileOutput>> {
  const availableNetIdr = await getAvailableNet(context, creator.id)
  const aliases = await aliasesQuery(context.db).execute(creator)
  return {
    ...creator,
    aliases: aliases.map((alias) => alias.handle),
    availableNetIdr,
    overpaidIdr: maxAmount(0n, -availableNetIdr),
  }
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
