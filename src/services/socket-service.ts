import { io } from 'socket.io-client'
import type { SocketEvents } from '@/api/types'

const MIN_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000

export type ConnectionOptions = {
  url: string
  token: string
  /** `isFirstAttempt` is false after any failure or disconnection. */
  onConnect: (isFirstAttempt: boolean) => void
  onDisconnect: () => void
  /** The server refused `token`. No further attempt follows. */
  onUnauthenticated: () => void
}

export type SocketConnection = {
  /** Skips the remaining backoff delay, if an attempt is scheduled. */
  retryNow: () => void
  close: () => void
}

export type SocketService = {
  connect: (options: ConnectionOptions) => SocketConnection
  /** A subscription outlives connections. It ends when the returned function is called. */
  subscribe: <Name extends keyof SocketEvents>(
    name: Name,
    handler: (payload: SocketEvents[Name]) => void,
  ) => () => void
}

type Subscription = { name: string; handler: (payload: never) => void }

/** Exponential with jitter, so that phones do not all return at once after a server restart. */
function getRetryDelay(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount)
  return delayMs * (0.5 + Math.random() / 2)
}

function openConnection(
  options: ConnectionOptions,
  onEvent: (name: string, payload: never) => void,
): SocketConnection {
  // Socket.IO's own reconnection stops for good after a refusal or a disconnection by the server.
  const socket = io(options.url, {
    transports: ['websocket'],
    auth: { token: options.token },
    reconnection: false,
    forceNew: true,
  })
  let failureCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined

  function retryNow(): void {
    if (retryTimer === undefined) return
    clearTimeout(retryTimer)
    retryTimer = undefined
    socket.connect()
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer)
    retryTimer = setTimeout(retryNow, getRetryDelay(failureCount++))
  }

  socket.onAny((name, payload) => onEvent(name, payload as never))
  socket.on('connect', () => {
    options.onConnect(failureCount === 0)
    failureCount = 0
  })
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthenticated') options.onUnauthenticated()
    else scheduleRetry()
  })
  socket.on('disconnect', () => {
    scheduleRetry()
    options.onDisconnect()
  })

  return {
    retryNow,
    close() {
      clearTimeout(retryTimer)
      retryTimer = undefined
      socket.off().offAny().disconnect()
    },
  }
}

const subscriptions = new Set<Subscription>()

export const deviceSocketService: SocketService = {
  connect: (options) =>
    openConnection(options, (name, payload) => {
      for (const subscription of subscriptions) {
        if (subscription.name === name) subscription.handler(payload)
      }
    }),
  subscribe(name, handler) {
    const subscription = { name, handler }
    subscriptions.add(subscription)
    return () => void subscriptions.delete(subscription)
  },
}
