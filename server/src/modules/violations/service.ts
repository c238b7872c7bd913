import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import { getFirstRow } from '../../db/rows.js'
import { ApiError } from '../../http/errors.js'
import { getCreator } from '../creators/lookup.js'
import { findRecap } from '../recaps/store.js'
import type { Recap } from '../recaps/tables.js'
import { lockWallet } from '../wallet/ledger.js'
import { applyDeductions, getRemainingBonus } from './creator-month.js'
import { getViolation, type NamedViolation } from './queries.js'
import type { violationInput } from './schemas.js'
import { violations } from './tables.js'

// Call every function here in a transaction.

async function deductFromBonus(
  context: Context,
  recap: Recap,
  violation: NamedViolation,
  deductionIdr: bigint,
): Promise<NamedViolation> {
  const remainingBonusIdr = await getRemainingBonus(context, recap, violation.creatorId)
  if (deductionIdr > remainingBonusIdr) {
    const message = `deductionIdr exceeds the ${remainingBonusIdr} left of the month's bonus.`
    throw new ApiError(409, 'deduction_exceeds_bonus', message, { remainingBonusIdr })
  }
  await context.db.update(violations).set({ deductionIdr }).where(eq(violations.id, violation.id))
  await applyDeductions(context, recap, violation.creatorId)
  return { ...violation, deductionIdr }
}

/** In a month with no recap, the violation is saved without its deduction. */
export async function addViolation(
  context: Context,
  agencyId: string,
  { deductionIdr, ...fields }: z.output<typeof violationInput>,
): Promise<NamedViolation> {
  if (deductionIdr) await lockWallet(context, agencyId)
  const { handle } = await getCreator(context, agencyId, fields.creatorId)
  const rows = await context.db
    .insert(violations)
    .values({ ...fields, agencyId, createdAt: context.clock.now() })
    .returning()
  const violation = { ...getFirstRow(rows), handle }
  if (!deductionIdr) return violation
  const recap = await findRecap(context, agencyId, fields.month)
  return recap ? deductFromBonus(context, recap, violation, deductionIdr) : violation
}

export async function attachDeduction(
  context: Context,
  agencyId: string,
  id: string,
  deductionIdr: bigint,
): Promise<NamedViolation> {
  await lockWallet(context, agencyId)
  const violation = await getViolation(context, agencyId, id)
  if (violation.deductionIdr > 0n) {
    throw new ApiError(409, 'deduction_exists', 'The violation already has a deduction.')
  }
  const { month } = violation
  const recap = await findRecap(context, agencyId, month)
  if (!recap) {
    throw new ApiError(409, 'deduction_needs_recap', `${month} has no recap to deduct from.`, {
      month,
    })
  }
  return deductFromBonus(context, recap, violation, deductionIdr)
}

/** Reversing twice returns the first result. */
export async function reverseDeduction(
  context: Context,
  agencyId: string,
  id: string,
): Promise<NamedViolation> {
  await lockWallet(context, agencyId)
  const violation = await getViolation(context, agencyId, id)
  if (violation.deductionIdr === 0n) {
    throw new ApiError(409, 'deduction_missing', 'The violation has no deduction.')
  }
  if (violation.reversedAt) return violation
  const reversedAt = context.clock.now()
  await context.db.update(violations).set({ reversedAt }).where(eq(violations.id, id))
  const recap = await findRecap(context, agencyId, violation.month)
  if (recap) await applyDeductions(context, recap, violation.creatorId)
  return { ...violation, reversedAt }
}
