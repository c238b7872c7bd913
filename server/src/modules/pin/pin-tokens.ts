import { addMinutes } from 'date-fns'
import { and, eq, gt } from 'drizzle-orm'
import stringifyStable from 'safe-stable-stringify'
import type { Context } from '../../context.js'
import { ApiError } from '../../http/errors.js'
import { generateToken, hashText } from '../../lib/tokens.js'
import type { Session } from '../auth/sessions.js'
import { pinTokens } from './tables.js'

const PIN_TOKEN_LIFETIME_MINUTES = 2

export type AuthorisedRequest = { method: string; path: string; body?: unknown }

/** The order of the body's keys and the method's case do not affect the hash. */
export function hashRequest({ method, path, body }: AuthorisedRequest): string {
  return hashText(stringifyStable([method.toUpperCase(), path, body ?? {}]))
}

export async function issuePinToken(
  context: Context,
  session: Session,
  request: AuthorisedRequest,
): Promise<string> {
  const token = generateToken()
  await context.db.insert(pinTokens).values({
    tokenHash: hashText(token),
    sessionId: session.id,
    requestHash: hashRequest(request),
    expiresAt: addMinutes(context.clock.now(), PIN_TOKEN_LIFETIME_MINUTES),
  })
  return token
}

export async function consumePinToken(
  context: Context,
  session: Session,
  token: string,
  requestHash: string,
): Promise<void> {
  const { rowCount } = await context.db
    .delete(pinTokens)
    .where(
      and(
        eq(pinTokens.tokenHash, hashText(token)),
        eq(pinTokens.sessionId, session.id),
        eq(pinTokens.requestHash, requestHash),
        gt(pinTokens.expiresAt, context.clock.now()),
      ),
    )
  if (rowCount === 0) {
    throw new ApiError(
      403,
      'pin_required',
      'This request needs an unused X-Pin-Token that was issued for it.',
    )
  }
}
