import { and, eq, ne, or } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { isUniqueViolation } from '../../db/errors.js'
import { ApiError, assertFieldsUnchanged } from '../../http/errors.js'
import { getAgency } from '../agencies/service.js'
import { invalidateCreatorCounts } from './counts.js'
import type { creatorInput } from './schemas.js'
import { creatorAliases, creators, type Creator } from './tables.js'

type CreatorFields = z.output<typeof creatorInput>

const IDENTITY_CONSTRAINTS = ['creators_handle_unique', 'creators_external_id_unique']

async function createDuplicateError(
  context: Context,
  id: string,
  { agencyId, handle, externalId }: CreatorFields,
): Promise<ApiError> {
  const hasSameIdentity = or(
    eq(creators.handle, handle),
    externalId ? eq(creators.externalId, externalId) : undefined,
  )
  const duplicates = await context.db
    .select()
    .from(creators)
    .where(and(eq(creators.agencyId, agencyId), ne(creators.id, id), hasSameIdentity))
  const existing = duplicates.find((creator) => creator.handle === handle) ?? duplicates[0]
  const field = existing?.handle === handle ? 'handle' : 'externalId'
  return new ApiError(
    409,
    'duplicate_creator',
    `Another creator of the agency has this ${field}.`,
    {
      field,
      existingId: existing?.id,
    },
  )
}

/** Keeps a replaced handle as an alias. A current handle is nobody's alias. */
async function updateAliases(context: Context, stored: Creator, handle: string): Promise<void> {
  const { id: creatorId, agencyId } = stored
  await context.db
    .delete(creatorAliases)
    .where(and(eq(creatorAliases.agencyId, agencyId), eq(creatorAliases.handle, handle)))
  if (stored.handle === handle) return
  await context.db
    .insert(creatorAliases)
    .values({ agencyId, handle: stored.handle, creatorId })
    .onConflictDoUpdate({
      target: [creatorAliases.agencyId, creatorAliases.handle],
      set: { creatorId },
    })
}

async function upsertCreator(context: Context, id: string, fields: CreatorFields): Promise<void> {
  // Without a conflict target, so that concurrent identical calls also skip on the handle.
  await context.db
    .insert(creators)
    .values({ ...fields, id, joinedAt: context.clock.now() })
    .onConflictDoNothing()
  const [stored] = await context.db
    .select()
    .from(creators)
    .where(eq(creators.id, id))
    .for('no key update')
  if (!stored) throw await createDuplicateError(context, id, fields)
  assertFieldsUnchanged(stored, { agencyId: fields.agencyId })
  await context.db.update(creators).set(fields).where(eq(creators.id, id))
  await updateAliases(context, stored, fields.handle)
  await invalidateCreatorCounts(context, fields.agencyId)
}

/** Creates or updates a creator for the platform. Omitted optional fields keep their values. */
export async function saveCreator(
  context: Context,
  id: string,
  fields: CreatorFields,
): Promise<void> {
  await getAgency(context, fields.agencyId)
  try {
    await runInTransaction(context, (context) => upsertCreator(context, id, fields))
  } catch (error) {
    if (!IDENTITY_CONSTRAINTS.some((constraint) => isUniqueViolation(error, constraint))) {
      throw error
    }
    throw await createDuplicateError(context, id, fields)
  }
}
