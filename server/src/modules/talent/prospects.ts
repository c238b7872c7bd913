import { and, eq, getTableColumns, ilike, isNotNull, or } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { toContainsPattern } from '../../db/rows.js'
import { createKeyset, type Page } from '../../http/pagination.js'
import { maskHandle } from '../../lib/masking.js'
import { normalizeHandle } from '../creators/handle.js'
import { getFollowerBand, maskContact } from './anonymization.js'
import type { prospectInput, prospectOutput, prospectsQuery } from './schemas.js'
import { prospectInvites, prospects } from './tables.js'

export async function saveProspect(
  context: Context,
  id: string,
  input: z.output<typeof prospectInput>,
): Promise<void> {
  const fields = {
    maskedHandle: maskHandle(input.handle),
    maskedContact: maskContact(input.contact),
    category: input.category,
    followerBand: getFollowerBand(input.followerCount),
    city: input.city ?? null,
  }
  await context.db
    .insert(prospects)
    .values({ ...fields, id, listedAt: context.clock.now() })
    .onConflictDoUpdate({ target: prospects.id, set: fields })
}

export async function deleteProspect(context: Context, id: string): Promise<void> {
  await context.db.delete(prospects).where(eq(prospects.id, id))
}

export async function listProspects(
  context: Context,
  agencyId: string,
  query: z.output<typeof prospectsQuery>,
): Promise<Page<z.input<typeof prospectOutput>>> {
  const { search, category, followerBand, isInvited } = query
  const sortColumns = isInvited
    ? [prospectInvites.invitedAt, prospectInvites.prospectId]
    : [prospects.listedAt, prospects.id]
  const keyset = createKeyset(query, 'desc', sortColumns)
  const pattern = search ? toContainsPattern(normalizeHandle(search)) : undefined
  const rows = await context.db
    .select({ ...getTableColumns(prospects), invitedAt: prospectInvites.invitedAt })
    .from(prospects)
    .leftJoin(
      prospectInvites,
      and(eq(prospectInvites.prospectId, prospects.id), eq(prospectInvites.agencyId, agencyId)),
    )
    .where(
      and(
        pattern
          ? or(ilike(prospects.maskedHandle, pattern), ilike(prospects.city, pattern))
          : undefined,
        category && eq(prospects.category, category),
        followerBand && eq(prospects.followerBand, followerBand),
        isInvited ? isNotNull(prospectInvites.invitedAt) : undefined,
        keyset.where,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, ({ id, invitedAt, listedAt }) => [
    isInvited && invitedAt ? invitedAt : listedAt,
    id,
  ])
}
