import { setTimeout as sleep } from 'node:timers/promises'
import { and, gt, sql } from 'drizzle-orm'
import type { Server } from 'socket.io'
import type { Context } from '../context.js'
import { bindArray } from '../db/rows.js'
import { sessions } from '../modules/auth/tables.js'

const CHECK_INTERVAL_MS = 1000

async function disconnectEndedSessions(io: Server, context: Context): Promise<void> {
  const sockets = [...io.sockets.sockets.values()]
  if (sockets.length === 0) return
  const sessionIds = [...new Set(sockets.map((socket) => socket.data.sessionId))]
  const activeSessions = await context.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        sql`${sessions.id} = any(${bindArray(sessionIds, 'uuid')})`,
        gt(sessions.expiresAt, context.clock.now()),
      ),
    )
  const activeSessionIds = new Set(activeSessions.map((session) => session.id))
  for (const socket of sockets) {
    if (!activeSessionIds.has(socket.data.sessionId)) socket.disconnect(true)
  }
}

/**
 * While this process has sockets, disconnects those whose session has ended. This covers expiry,
 * and a revocation whose `disconnect` message was lost or arrived before the handshake ended.
 */
export function watchSocketSessions(io: Server, context: Context): void {
  let isWatching = false
  io.on('connection', async () => {
    if (isWatching) return
    isWatching = true
    while (io.sockets.sockets.size > 0) {
      await sleep(CHECK_INTERVAL_MS, undefined, { ref: false })
      await disconnectEndedSessions(io, context).catch((error: unknown) =>
        context.logger.warn({ err: error }, 'Socket session check failed'),
      )
    }
    isWatching = false
  })
}
