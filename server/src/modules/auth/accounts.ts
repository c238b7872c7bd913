import { eq, sql } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { isUniqueViolation } from '../../db/errors.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { ApiError, assertFieldsUnchanged, requireRow } from '../../http/errors.js'
import { getMonth } from '../../lib/months.js'
import { getAgency } from '../agencies/service.js'
import { agencies } from '../agencies/tables.js'
import type { accountInput, ownerOutput } from './schemas.js'
import { hashPassword, verifyPassword } from './secrets.js'
import { revokeAccountSessions } from './sessions.js'
import { accounts, type Account } from './tables.js'

export async function lockAccount(context: Context, id: string): Promise<Account> {
  const rows = await context.db
    .select()
    .from(accounts)
    .where(eq(accounts.id, id))
    .for('no key update')
  return requireRow(rows, 'account')
}

export async function updateAccount(
  context: Context,
  id: string,
  fields: Partial<Account>,
): Promise<void> {
  await context.db.update(accounts).set(fields).where(eq(accounts.id, id))
}

/** Creates or updates an account. A new password or role ends the account's sessions. */
export async function saveAccount(
  context: Context,
  id: string,
  { password, ...fields }: z.output<typeof accountInput>,
): Promise<void> {
  await getAgency(context, fields.agencyId)
  const passwordHash = await hashPassword(password)
  try {
    await runInTransaction(context, async (context) => {
      await context.db
        .insert(accounts)
        .values({ id, passwordHash, ...fields })
        .onConflictDoNothing({ target: accounts.id })
      const stored = await lockAccount(context, id)
      assertFieldsUnchanged(stored, { agencyId: fields.agencyId })
      const isSamePassword =
        stored.passwordHash === passwordHash ||
        (await verifyPassword(stored.passwordHash, password))
      await updateAccount(context, id, isSamePassword ? fields : { ...fields, passwordHash })
      if (!isSamePassword || stored.role !== fields.role) await revokeAccountSessions(context, id)
    })
  } catch (error) {
    if (!isUniqueViolation(error, 'accounts_email_unique')) throw error
    throw new ApiError(409, 'email_taken', 'Another account has this email.')
  }
}

const ownerQuery = definePreparedQuery('owner', (db) =>
  db
    .select({ account: accounts, agency: agencies })
    .from(accounts)
    .innerJoin(agencies, eq(agencies.id, accounts.agencyId))
    .where(eq(accounts.id, sql.placeholder('id'))),
)

export async function getOwner(context: Context, id: string): Promise<z.input<typeof ownerOutput>> {
  const { account, agency } = requireRow(await ownerQuery(context.db).execute({ id }), 'account')
  return {
    id,
    agencyId: agency.id,
    name: account.name,
    email: account.email,
    hasPin: account.pinHash !== null,
    pinLockedUntil: account.pinLockedUntil,
    agency: {
      name: agency.name,
      commissionPct: agency.commissionBasisPoints,
      timeZone: agency.timeZone,
      currentMonth: getMonth(context.clock.now(), agency.timeZone),
    },
  }
}
