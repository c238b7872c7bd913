import { and, eq, isNull, sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { createKeyset, type Page, type PageQuery } from '../../http/pagination.js'
import type { Month } from '../../lib/months.js'
import { creatorMonths } from '../recaps/tables.js'
import type { creatorListItemOutput, creatorListQuery } from './schemas.js'
import { createSearchFilter } from './search.js'
import { creators } from './tables.js'

type CreatorPage = Page<z.input<typeof creatorListItemOutput>>

/** `filter` selects the creators, and `monthJoin` their rows of the listed month. */
type Scope = { filter: SQL | undefined; monthJoin: SQL | undefined }

/** Marks a cursor among the creators without a row. Keyset cursors never contain a dot. */
const UNREPORTED_PREFIX = 'unreported.'

const listColumns = {
  id: creators.id,
  handle: creators.handle,
  displayName: creators.displayName,
  sortName: creators.sortName,
  status: creators.status,
  ugcEnabled: creators.ugcEnabled,
  diamonds: creatorMonths.diamonds,
  levelReached: creatorMonths.levelReached,
}

async function listByName(context: Context, scope: Scope, query: PageQuery): Promise<CreatorPage> {
  const keyset = createKeyset(query, 'asc', [creators.sortName, creators.id])
  const rows = await context.db
    .select(listColumns)
    .from(creators)
    .leftJoin(creatorMonths, scope.monthJoin)
    .where(and(scope.filter, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.sortName, row.id])
}

async function listReported(
  context: Context,
  scope: Scope,
  query: PageQuery,
): Promise<CreatorPage> {
  const keyset = createKeyset(query, 'desc', [creatorMonths.diamonds, creatorMonths.creatorId])
  const rows = await context.db
    .select(listColumns)
    .from(creators)
    .innerJoin(creatorMonths, scope.monthJoin)
    .where(and(scope.filter, keyset.where))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.diamonds, row.id])
}

async function listUnreported(
  context: Context,
  scope: Scope,
  query: PageQuery,
): Promise<CreatorPage> {
  const filter = and(scope.filter, isNull(creatorMonths.creatorId))
  const { items, nextCursor } = await listByName(context, { ...scope, filter }, query)
  return { items, nextCursor: nextCursor && UNREPORTED_PREFIX + nextCursor }
}

/**
 * Lists the creators with a row by diamonds, then those without one by name. One outer join would
 * have to sort every creator; these two queries each read an index in order.
 */
async function listByDiamonds(
  context: Context,
  scope: Scope,
  { limit, cursor }: PageQuery,
): Promise<CreatorPage> {
  if (cursor?.startsWith(UNREPORTED_PREFIX)) {
    return listUnreported(context, scope, { limit, cursor: cursor.slice(UNREPORTED_PREFIX.length) })
  }
  const reported = await listReported(context, scope, { limit, cursor })
  if (reported.nextCursor) return reported

  const remainingCount = limit - reported.items.length
  const unreported = await listUnreported(context, scope, { limit: Math.max(remainingCount, 1) })
  if (remainingCount > 0) return { ...unreported, items: [...reported.items, ...unreported.items] }
  return { ...reported, nextCursor: unreported.items.length > 0 ? UNREPORTED_PREFIX : null }
}

export function listCreators(
  context: Context,
  agencyId: string,
  month: Month | undefined,
  query: z.output<typeof creatorListQuery>,
): Promise<CreatorPage> {
  const scope = {
    filter: and(
      eq(creators.agencyId, agencyId),
      query.status && eq(creators.status, query.status),
      createSearchFilter(query.search),
    ),
    monthJoin: and(
      eq(creatorMonths.creatorId, creators.id),
      eq(creatorMonths.agencyId, agencyId),
      month ? eq(creatorMonths.month, month) : sql`false`,
    ),
  }
  return query.sort === 'name'
    ? listByName(context, scope, query)
    : listByDiamonds(context, scope, query)
}
