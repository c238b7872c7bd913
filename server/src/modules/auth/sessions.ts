import { addDays } from 'date-fns'
import { and, eq, gt, sql, type SQL } from 'drizzle-orm'
import type { Context } from '../../context.js'
import { definePreparedQuery } from '../../db/prepared-query.js'
import { generateToken, hashText } from '../../lib/tokens.js'
import { agencies } from '../agencies/tables.js'
import { accounts, sessions } from './tables.js'

const SESSION_LIFETIME_DAYS = 30

export type Session = {
  id: string
  ownerId: string
  agencyId: string
  timeZone: string
  expiresAt: Date
}

export async function createSession(context: Context, accountId: string): Promise<string> {
  const token = generateToken()
  const expiresAt = addDays(context.clock.now(), SESSION_LIFETIME_DAYS)
  await context.db.insert(sessions).values({ accountId, tokenHash: hashText(token), expiresAt })
  return token
}

const sessionQuery = definePreparedQuery('session', (db) =>
  db
    .select({
      id: sessions.id,
      ownerId: accounts.id,
      agencyId: accounts.agencyId,
      timeZone: agencies.timeZone,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .innerJoin(agencies, eq(agencies.id, accounts.agencyId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        eq(accounts.role, 'owner'),
      ),
    ),
)

/** Finds the session of `token` if it has not expired and its account is still an owner. */
export async function findSession(context: Context, token: string): Promise<Session | undefined> {
  const [session] = await sessionQuery(context.db).execute({
    tokenHash: hashText(token),
    now: context.clock.now(),
  })
  return session
}

/** Deletes the sessions that match `condition` and closes their sockets. */
export async function revokeSessions(context: Context, condition: SQL): Promise<void> {
  const revoked = await context.db.delete(sessions).where(condition).returning({ id: sessions.id })
  for (const { id } of revoked) context.publisher.publish({ type: 'disconnect', sessionId: id })
}

export function revokeAccountSessions(context: Context, accountId: string): Promise<void> {
  return revokeSessions(context, eq(sessions.accountId, accountId))
}
