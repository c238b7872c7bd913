import type { Logger } from 'pino'
import { Server } from 'socket.io'
import type { Context } from '../context.js'
import { findSession } from '../modules/auth/sessions.js'
import { createPostgresAdapter, type PostgresAdapter } from './postgres-adapter.js'
import type { Publisher } from './publisher.js'
import { watchSocketSessions } from './session-check.js'
import { syncRequiredEvent } from './sync-event.js'

/** A client sends nothing but its handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4096

const getAgencyRoom = (agencyId: string): string => `agency:${agencyId}`
const getSessionRoom = (sessionId: string): string => `session:${sessionId}`

export class SocketServer extends Server {
  private readonly postgresAdapter: PostgresAdapter

  constructor(databaseUrl: string, logger: Logger) {
    super({ serveClient: false, maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES })
    this.postgresAdapter = createPostgresAdapter(databaseUrl, logger, () =>
      this.local.emit(syncRequiredEvent.name, {}),
    )
    this.adapter(this.postgresAdapter.factory)
  }

  override async close(): Promise<void> {
    await super.close()
    await this.postgresAdapter.closeConnections()
  }
}

export function createSocketPublisher(io: Server): Publisher {
  return {
    publish(message) {
      if (message.type === 'emit') {
        io.to(getAgencyRoom(message.agencyId)).emit(message.event, message.payload)
      } else {
        io.in(getSessionRoom(message.sessionId)).disconnectSockets(true)
      }
    },
  }
}

/** Admits a socket for as long as its `auth.token` is an active owner session. */
export function authenticateSockets(io: Server, context: Context): void {
  watchSocketSessions(io, context)
  io.use(async (socket, next) => {
    try {
      const session = await findSession(context, String(socket.handshake.auth.token))
      if (!session) return next(new Error('unauthenticated'))
      socket.data.sessionId = session.id
      await socket.join([getAgencyRoom(session.agencyId), getSessionRoom(session.id)])
      next()
    } catch (error) {
      context.logger.error({ err: error }, 'Socket authentication failed')
      next(new Error('service_unavailable'))
    }
  })
}
