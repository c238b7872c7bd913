import { addMinutes } from 'date-fns'
import { runInTransaction, type Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import { recordAuditEntry } from '../audit/service.js'
import { lockAccount, updateAccount } from '../auth/accounts.js'
import { verifyPin } from '../auth/secrets.js'
import { revokeAccountSessions, type Session } from '../auth/sessions.js'
import type { Account } from '../auth/tables.js'
import { createNotification } from '../notifications/create.js'

const MAX_FAILURE_COUNT = 5
const LOCK_MINUTES = 15
const MAX_LOCK_COUNT = 3

export const CLEARED_PIN_FAILURES = { pinFailCount: 0, pinLockCount: 0, pinLockedUntil: null }

function createLockedError(context: Context, lockedUntil: Date): ApiError {
  // `retryAfterSeconds` lets a phone with a wrong clock count down correctly.
  const retryAfterSeconds = Math.ceil(
    (lockedUntil.getTime() - context.clock.now().getTime()) / 1000,
  )
  return new ApiError(423, 'pin_locked', 'PIN entry is locked.', { lockedUntil, retryAfterSeconds })
}

async function lockPinEntry(
  context: Context,
  session: Session,
  account: Account,
): Promise<ApiError> {
  const pinLockedUntil = addMinutes(context.clock.now(), LOCK_MINUTES)
  const pinLockCount = account.pinLockCount + 1
  await updateAccount(context, account.id, { pinFailCount: 0, pinLockCount, pinLockedUntil })
  await recordAuditEntry(context, session, { action: 'pin_locked' })
  await createNotification(context, {
    agencyId: account.agencyId,
    kind: 'platform',
    targetRoute: '/settings/audit-log',
    texts: {
      en: {
        title: 'PIN locked for 15 minutes',
        body: 'A wrong PIN was entered 5 times. If that was not you, change your password.',
      },
      id: {
        title: 'PIN terkunci 15 menit',
        body: 'PIN salah dimasukkan 5 kali. Jika bukan Anda, ganti kata sandi Anda.',
      },
    },
  })
  if (pinLockCount >= MAX_LOCK_COUNT) await revokeAccountSessions(context, account.id)
  return createLockedError(context, pinLockedUntil)
}

async function recordFailure(
  context: Context,
  session: Session,
  account: Account,
): Promise<ApiError> {
  const pinFailCount = account.pinFailCount + 1
  if (pinFailCount >= MAX_FAILURE_COUNT) return lockPinEntry(context, session, account)
  await updateAccount(context, account.id, { pinFailCount })
  return new ApiError(403, 'wrong_pin', 'The PIN is wrong.', {
    attemptsLeft: MAX_FAILURE_COUNT - pinFailCount,
  })
}

/** Runs `work` if `pin` is correct. A wrong PIN is counted and committed before it is refused. */
export async function runWithCorrectPin<Result>(
  context: Context,
  session: Session,
  pin: string,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const result = await runInTransaction(context, async (context) => {
    const account = await lockAccount(context, session.ownerId)
    if (!account.pinHash) return new ApiError(409, 'pin_not_set', 'Set a PIN first.')
    if (account.pinLockedUntil && account.pinLockedUntil > context.clock.now()) {
      return createLockedError(context, account.pinLockedUntil)
    }
    if (!(await verifyPin(account.pinHash, pin, context.config.PIN_PEPPER))) {
      return recordFailure(context, session, account)
    }
    await updateAccount(context, account.id, CLEARED_PIN_FAILURES)
    return work(context)
  })
  if (result instanceof ApiError) throw result
  return result
}
