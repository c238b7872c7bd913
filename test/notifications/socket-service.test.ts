import { io } from 'socket.io-client'
import { deviceSocketService, type SocketConnection } from '@/services/socket-service'

jest.mock('socket.io-client', () => ({ io: jest.fn() }))

const listeners = new Map<string, (...values: unknown[]) => void>()
const socket = {
  connect: jest.fn(),
  disconnect: jest.fn(),
  on: (name: string, listener: () => void) => listeners.set(name, listener),
  onAny: (listener: () => void) => listeners.set('*', listener),
  off: jest.fn().mockReturnThis(),
  offAny: jest.fn().mockReturnThis(),
}
const callbacks = { onConnect: jest.fn(), onDisconnect: jest.fn(), onUnauthenticated: jest.fn() }
const emitEvent = (name: string, ...values: unknown[]): void => listeners.get(name)?.(...values)
let connection: SocketConnection

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks()
  jest.spyOn(Math, 'random').mockReturnValue(1)
  jest.mocked(io).mockReturnValue(socket as never)
  connection = deviceSocketService.connect({
    url: 'https://sanggar.test',
    token: 'token',
    ...callbacks,
  })
})

afterEach(() => connection.close())

it('connects by websocket only, with the token', () => {
  const expected = expect.objectContaining({ transports: ['websocket'], auth: { token: 'token' } })
  expect(io).toHaveBeenCalledWith('https://sanggar.test', expected)
})

it('doubles the delay up to 30 s after refusals that are not about the session', () => {
  const delays = Array.from({ length: 7 }, () => {
    const startTime = Date.now()
    emitEvent('connect_error', new Error('service_unavailable'))
    jest.runOnlyPendingTimers()
    return (Date.now() - startTime) / 1000
  })
  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30])
  expect(socket.connect).toHaveBeenCalledTimes(7)
})

it('distinguishes a reconnection from the first connection', () => {
  for (const name of ['connect', 'disconnect', 'connect']) emitEvent(name)
  expect(callbacks.onConnect.mock.calls).toEqual([[true], [false]])
})

it('stops when the session is refused', () => {
  emitEvent('connect_error', new Error('unauthenticated'))
  jest.runAllTimers()
  expect(callbacks.onUnauthenticated).toHaveBeenCalled()
  expect(socket.connect).not.toHaveBeenCalled()
})

it('skips the delay only while an attempt is scheduled', () => {
  connection.retryNow()
  emitEvent('disconnect')
  connection.retryNow()
  connection.retryNow()
  expect(socket.connect).toHaveBeenCalledTimes(1)
})

it('makes no attempt after it is closed', () => {
  emitEvent('disconnect')
  connection.close()
  jest.runAllTimers()
  expect(socket.connect).not.toHaveBeenCalled()
})

it('passes an event to its subscribers until they unsubscribe', () => {
  const handler = jest.fn()
  const unsubscribe = deviceSocketService.subscribe('sync:required', handler)
  emitEvent('*', 'notification:new', {})
  emitEvent('*', 'sync:required', {})
  unsubscribe()
  emitEvent('*', 'sync:required', {})
  expect(handler).toHaveBeenCalledTimes(1)
})
