import { createAdapter } from '@socket.io/postgres-adapter'
import type { Pool } from 'pg'
import type { Logger } from 'pino'
import { Server } from 'socket.io'
import type { Context } from '../context.js'
import { findSession } from '../modules/auth/sessions.js'
import type { Publisher } from './publisher.js'

const getAgencyRoom = (agencyId: string): string => `agency:${agencyId}`
const getSessionRoom = (sessionId: string): string => `session:${sessionId}`

export function createSocketServer(pool: Pool, logger: Logger): Server {
  const errorHandler = (error: Error): void => logger.error({ err: error }, 'Socket adapter error')
  return new Server({ adapter: createAdapter(pool, { errorHandler }), serveClient: false })
}

export function createSocketPublisher(io: Server): Publisher {
  return {
    publish(message) {
      if (message.type === 'emit')
        io.to(getAgencyRoom(message.agencyId)).emit(message.event, message.payload)
      else io.in(getSessionRoom(message.sessionId)).disconnectSockets(true)
    },
  }
}

/** Admits a socket whose `auth.token` is a live owner session and joins it to its rooms. */
export function authenticateSockets(io: Server, context: Context): void {
  io.use(async (socket, next) => {
    try {
      const session = await findSession(context, String(socket.handshake.auth.token))
      if (!session) return next(new Error('unauthenticated'))
      await socket.join([getAgencyRoom(session.agencyId), getSessionRoom(session.id)])
      next()
    } catch (error) {
      context.logger.error({ err: error }, 'Socket authentication failed')
      next(new Error('service_unavailable'))
    }
  })
}
