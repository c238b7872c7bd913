import { and, eq, ne, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import { findDisplayedRecap } from '../recaps/displayed-recap.js'
import { getCreatorCounts, invalidateCreatorCounts } from './counts.js'
import { getCreator } from './lookup.js'
import type { creatorChangesInput, rosterOutput } from './schemas.js'
import { creators, type Creator } from './tables.js'

export async function summariseRoster(
  context: Context,
  agencyId: string,
  timeZone: string,
): Promise<z.input<typeof rosterOutput>> {
  const recap = await findDisplayedRecap(context, agencyId, timeZone)
  const counts = await getCreatorCounts(context, agencyId, timeZone)
  return {
    month: recap?.month ?? null,
    isProvisional: recap?.isProvisional ?? false,
    counts,
    inactiveUgcEnabledCount: counts.inactiveWithUgc,
  }
}

/** Updates the agency's creators that match `condition`, and returns their ids. */
function updateCreators(
  context: Context,
  agencyId: string,
  condition: SQL | undefined,
  changes: z.output<typeof creatorChangesInput>,
): Promise<{ id: string }[]> {
  return runInTransaction(context, async (context) => {
    const updated = await context.db
      .update(creators)
      .set(changes)
      .where(and(eq(creators.agencyId, agencyId), condition))
      .returning({ id: creators.id })
    await invalidateCreatorCounts(context, agencyId)
    return updated
  })
}

/** Applies the owner's changes. Only the platform changes the status of a creator who has left. */
export async function updateCreator(
  context: Context,
  agencyId: string,
  id: string,
  changes: z.output<typeof creatorChangesInput>,
): Promise<Creator> {
  const condition = and(eq(creators.id, id), changes.status && ne(creators.status, 'left'))
  const updated = await updateCreators(context, agencyId, condition, changes)
  const creator = await getCreator(context, agencyId, id)
  if (updated.length > 0) return creator
  throw new ApiError(
    409,
    'creator_status_locked',
    `status cannot be changed: ${creator.handle} has left the agency.`,
  )
}

/** Sets `ugcEnabled` for every inactive creator, and returns how many it changed. */
export async function setInactiveCreatorsUgc(
  context: Context,
  agencyId: string,
  ugcEnabled: boolean,
): Promise<number> {
  const condition = and(eq(creators.status, 'inactive'), eq(creators.ugcEnabled, !ugcEnabled))
  return (await updateCreators(context, agencyId, condition, { ugcEnabled })).length
}
