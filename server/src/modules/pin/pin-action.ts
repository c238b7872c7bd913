import { and, eq } from 'drizzle-orm'
import type { Request } from 'express'
import { runInTransaction, type Context } from '../../context.js'
import { acquireAdvisoryLock } from '../../db/advisory-lock.js'
import { ApiError } from '../../http/errors.js'
import type { Session } from '../auth/sessions.js'
import { consumePinToken, hashRequest } from './pin-tokens.js'
import { idempotencyKeys } from './tables.js'

const MAX_KEY_LENGTH = 200

type Outcome = { status: number; body: unknown }
type Action = (context: Context) => Promise<unknown>

/** Waits for any request in progress with `key`, then returns the outcome stored under it. */
async function findStoredOutcome(
  context: Context,
  session: Session,
  key: string,
  requestHash: string,
): Promise<Outcome | undefined> {
  await acquireAdvisoryLock(context.db, `idempotency:${session.ownerId}:${key}`)
  const [stored] = await context.db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.accountId, session.ownerId), eq(idempotencyKeys.key, key)))
  if (!stored) return undefined
  if (stored.requestHash !== requestHash) {
    throw new ApiError(
      409,
      'idempotency_key_reused',
      'The Idempotency-Key belongs to another request.',
    )
  }
  return { status: stored.responseStatus, body: stored.responseBody }
}

/** A 4xx refusal undoes the action's writes but is an outcome, so a late duplicate cannot succeed. */
async function attemptAction(context: Context, action: Action): Promise<Outcome> {
  try {
    return { status: 200, body: await runInTransaction(context, action) }
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) {
      return { status: error.status, body: error.toBody() }
    }
    throw error
  }
}

/** Runs `action` at most once per `Idempotency-Key`, and only with a PIN token for `request`. */
export function runPinAction(
  context: Context,
  session: Session,
  request: Request,
  action: Action,
): Promise<Outcome> {
  const key = request.get('Idempotency-Key') ?? ''
  const requestHash = hashRequest(request)
  return runInTransaction(context, async (context) => {
    const storedOutcome = await findStoredOutcome(context, session, key, requestHash)
    if (storedOutcome) return storedOutcome
    await consumePinToken(context, session, request.get('X-Pin-Token') ?? '', requestHash)
    if (!key || key.length > MAX_KEY_LENGTH) {
      throw new ApiError(
        400,
        'invalid_request',
        `Idempotency-Key must have 1 to ${MAX_KEY_LENGTH} characters.`,
      )
    }
    const outcome = await attemptAction(context, action)
    await context.db.insert(idempotencyKeys).values({
      accountId: session.ownerId,
      key,
      requestHash,
      responseStatus: outcome.status,
      responseBody: outcome.body,
      createdAt: context.clock.now(),
    })
    return outcome
  })
}
