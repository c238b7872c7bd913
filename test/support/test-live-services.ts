import { EventEmitter } from 'node:events'
import type { SocketEvents } from '@/api/types'
import type { OpenHandler, PushPermission, PushService } from '@/services/push-service'
import type { ConnectionOptions, SocketService } from '@/services/socket-service'

export type TestPushService = PushService & {
  /** Taps a push message. As on a cold start, the tap waits for a subscriber. */
  tapMessage: OpenHandler
}

export function createTestPushService(permission: PushPermission = 'requestable'): TestPushService {
  const pendingTaps: Parameters<OpenHandler>[] = []
  let openHandler: OpenHandler | undefined
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = 'granted')),
    openSettings: jest.fn(async () => {}),
    register: async () => ({ token: 'device-token', platform: 'ios' }),
    unregister: jest.fn(async () => {}),
    onTokenChange: () => () => {},
    onReceive: () => () => {},
    onOpen(handler) {
      openHandler = handler
      for (const tap of pendingTaps.splice(0)) handler(...tap)
      return () => (openHandler = undefined)
    },
    tapMessage: (...tap) => (openHandler ? openHandler(...tap) : void pendingTaps.push(tap)),
  }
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
