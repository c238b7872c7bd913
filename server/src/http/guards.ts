import { timingSafeEqual } from 'node:crypto'
import type { Request } from 'express'
import type { Context } from '../context.js'
import { hashText } from '../lib/tokens.js'
import { findSession, type Session } from '../modules/auth/sessions.js'
import { ApiError } from './errors.js'

function getBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? ''
}

export async function requireSession(context: Context, request: Request): Promise<Session> {
  const session = await findSession(context, getBearerToken(request))
  if (!session) throw new ApiError(401, 'unauthenticated', 'The session is missing or has expired.')
  return session
}

export function requirePlatformKey(context: Context, request: Request): void {
  const receivedHash = Buffer.from(hashText(getBearerToken(request)))
  const expectedHash = Buffer.from(hashText(context.config.PLATFORM_API_KEY))
  if (!timingSafeEqual(receivedHash, expectedHash)) {
    throw new ApiError(401, 'unauthenticated', 'The platform API key is missing or wrong.')
  }
}
