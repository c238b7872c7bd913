import { and, count, eq, ne } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import { findDisplayedRecap } from '../recaps/displayed-recap.js'
import { getCreator } from './lookup.js'
import type { creatorChangesInput, rosterOutput } from './schemas.js'
import { creators, type Creator } from './tables.js'

export async function summariseRoster(
  context: Context,
  agencyId: string,
  timeZone: string,
): Promise<z.input<typeof rosterOutput>> {
  const recap = await findDisplayedRecap(context, agencyId, timeZone)
  const groups = await context.db
    .select({ status: creators.status, ugcEnabled: creators.ugcEnabled, creatorCount: count() })
    .from(creators)
    .where(eq(creators.agencyId, agencyId))
    .groupBy(creators.status, creators.ugcEnabled)
  const counts = { active: 0, inactive: 0, left: 0 }
  for (const group of groups) counts[group.status] += group.creatorCount
  const inactiveWithUgc = groups.find((group) => group.status === 'inactive' && group.ugcEnabled)
  return {
    month: recap?.month ?? null,
    isProvisional: recap?.isProvisional ?? false,
    counts,
    inactiveUgcEnabledCount: inactiveWithUgc?.creatorCount ?? 0,
  }
}

/** Applies the owner's changes. Only the platform changes the status of a creator who has left. */
export async function updateCreator(
  context: Context,
  agencyId: string,
  id: string,
  changes: z.output<typeof creatorChangesInput>,
): Promise<Creator> {
  const [updated] = await context.db
    .update(creators)
    .set(changes)
    .where(
      and(
        eq(creators.agencyId, agencyId),
        eq(creators.id, id),
        changes.status && ne(creators.status, 'left'),
      ),
    )
    .returning()
  if (updated) return updated
  const { handle } = await getCreator(context, agencyId, id)
  throw new ApiError(
    409,
    'creator_status_locked',
    `status cannot be changed: ${handle} has left the agency.`,
  )
}

/** Sets `ugcEnabled` for every inactive creator, and returns how many it changed. */
export async function setInactiveCreatorsUgc(
  context: Context,
  agencyId: string,
  ugcEnabled: boolean,
): Promise<number> {
  const changed = await context.db
    .update(creators)
    .set({ ugcEnabled })
    .where(
      and(
        eq(creators.agencyId, agencyId),
        eq(creators.status, 'inactive'),
        eq(creators.ugcEnabled, !ugcEnabled),
      ),
    )
    .returning({ id: creators.id })
  return changed.length
}
