import { eq } from 'drizzle-orm'
import type { z } from 'zod'
import { runInTransaction, type Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rate-limit.js'
import { recordAuditEntry } from '../audit/service.js'
import { getOwner, lockAccount } from './accounts.js'
import type { loginInput, loginOutput } from './schemas.js'
import { hashPassword, verifyPassword } from './secrets.js'
import { createSession } from './sessions.js'
import { accounts, type Account } from './tables.js'

type Credentials = z.output<typeof loginInput>

const EMAIL_LIMIT: RateLimit = { name: 'login-email', maxCount: 10, windowSeconds: 15 * 60 }
const ADDRESS_LIMIT: RateLimit = { name: 'login-address', maxCount: 100, windowSeconds: 15 * 60 }

function createCredentialsError(): ApiError {
  return new ApiError(401, 'invalid_credentials', 'The email or password is wrong.')
}

async function findAccount(
  context: Context,
  { email, password }: Credentials,
): Promise<Account | undefined> {
  const [account] = await context.db.select().from(accounts).where(eq(accounts.email, email))
  if (account) return (await verifyPassword(account.passwordHash, password)) ? account : undefined
  // Hashing makes an unknown email take as long as a wrong password.
  await hashPassword(password)
  return undefined
}

export async function logIn(
  context: Context,
  credentials: Credentials,
  address: string,
): Promise<z.input<typeof loginOutput>> {
  // An attempt is counted before it is checked, so that concurrent guesses cannot pass the limit.
  await consumeRateLimit(context, ADDRESS_LIMIT, address)
  await consumeRateLimit(context, EMAIL_LIMIT, credentials.email)
  const account = await findAccount(context, credentials)
  if (!account) throw createCredentialsError()
  await refundRateLimit(context, ADDRESS_LIMIT, address)
  await refundRateLimit(context, EMAIL_LIMIT, credentials.email)
  if (account.role !== 'owner') return { role: account.role }

  return runInTransaction(context, async (context) => {
    // A password change since the check revoked the existing sessions, but would miss this one.
    const { passwordHash } = await lockAccount(context, account.id)
    if (passwordHash !== account.passwordHash) throw createCredentialsError()
    await recordAuditEntry(
      context,
      { ownerId: account.id, agencyId: account.agencyId },
      { action: 'signed_in' },
    )
    return {
      role: account.role,
      token: await createSession(context, account.id),
      owner: await getOwner(context, account.id),
    }
  })
}
