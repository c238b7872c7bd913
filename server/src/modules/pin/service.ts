import { eq } from 'drizzle-orm'
import { runInTransaction, type Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import { recordAuditEntry } from '../audit/service.js'
import { lockAccount, updateAccount } from '../auth/accounts.js'
import { hashPin } from '../auth/secrets.js'
import { revokeAccountSessions, type Session } from '../auth/sessions.js'
import { sessions } from '../auth/tables.js'
import { CLEARED_PIN_FAILURES, runWithCorrectPin } from './pin-check.js'

async function storePin(context: Context, session: Session, pin: string): Promise<void> {
  await updateAccount(context, session.ownerId, {
    pinHash: await hashPin(pin, context.config.PIN_PEPPER),
  })
}

export function setFirstPin(context: Context, session: Session, pin: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const account = await lockAccount(context, session.ownerId)
    // A PIN reset that held the lock may have revoked `session` since the route checked it.
    if ((await context.db.$count(sessions, eq(sessions.id, session.id))) === 0) {
      throw new ApiError(401, 'unauthenticated', 'The session was revoked.')
    }
    if (account.pinHash) throw new ApiError(409, 'pin_already_set', 'A PIN is already set.')
    await storePin(context, session, pin)
    await recordAuditEntry(context, session, { action: 'pin_set' })
  })
}

export function changePin(
  context: Context,
  session: Session,
  currentPin: string,
  newPin: string,
): Promise<void> {
  return runWithCorrectPin(context, session, currentPin, async (context) => {
    await storePin(context, session, newPin)
    await recordAuditEntry(context, session, { action: 'pin_changed' })
  })
}

/** Also ends the account's sessions, so that choosing the next PIN needs the password. */
export function resetPin(context: Context, accountId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { agencyId } = await lockAccount(context, accountId)
    await updateAccount(context, accountId, { ...CLEARED_PIN_FAILURES, pinHash: null })
    await revokeAccountSessions(context, accountId)
    await recordAuditEntry(context, { ownerId: accountId, agencyId }, { action: 'pin_reset' })
  })
}
