import { EventEmitter } from 'node:events'
import type { SocketEvents } from '@/api/types'
import type { PushService } from '@/services/push-service'
import type { ConnectionOptions, SocketService } from '@/services/socket-service'

export function createTestPushService(): PushService {
  return {}
}

export type TestSocketService = SocketService & {
  openConnections: Set<ConnectionOptions>
  /** Delivers an event as the server would. Call it inside `act`. */
  emit: <Name extends keyof SocketEvents>(name: Name, payload: SocketEvents[Name]) => void
}

export function createTestSocketService(): TestSocketService {
  const emitter = new EventEmitter()
  const openConnections = new Set<ConnectionOptions>()
  return {
    openConnections,
    connect(options) {
      openConnections.add(options)
      return { retryNow: jest.fn(), close: () => void openConnections.delete(options) }
    },
    subscribe(name, handler) {
      const listener = handler as (payload: unknown) => void
      emitter.on(name, listener)
      return () => void emitter.off(name, listener)
    },
    emit: (name, payload) => void emitter.emit(name, payload),
  }
}
