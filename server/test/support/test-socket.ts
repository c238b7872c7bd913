import { io, type Socket } from 'socket.io-client'
import { onTestFinished, vi } from 'vitest'
import { startServer, type RunningServer } from '../../src/server.js'
import type { TestServer } from './test-server.js'

const WAIT_OPTIONS = { timeout: 15_000, interval: 20 }

// Tests read payloads without declaring their shapes, as they do response bodies.
// eslint-disable-next-line @typescript-eslint/no-explicit-any
type Payload = any

export type TestSocket = {
  socket: Socket
  listPayloads: (eventName: string) => Payload[]
  waitForPayload: (eventName: string, matches?: (payload: Payload) => boolean) => Promise<Payload>
  waitForDisconnect: () => Promise<unknown>
}

/** Connects for the rest of the test and records every event. Rejects if the server refuses. */
export async function connectSocket(url: string, token: string): Promise<TestSocket> {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  })
  onTestFinished(() => void socket.disconnect())
  const received: { name: string; payload: Payload }[] = []
  socket.onAny((name, payload) => received.push({ name, payload }))
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  )
  const listPayloads = (eventName: string): Payload[] =>
    received.filter(({ name }) => name === eventName).map(({ payload }) => payload)
  return {
    socket,
    listPayloads,
    waitForPayload: (eventName, matches = () => true) =>
      vi.waitUntil(() => listPayloads(eventName).find(matches), WAIT_OPTIONS),
    waitForDisconnect: () => vi.waitUntil(() => socket.disconnected, WAIT_OPTIONS),
  }
}

/** Starts another server on the database and clock of `server`, for the rest of the test. */
export async function startSecondServer(
  server: TestServer,
): Promise<RunningServer & { url: string }> {
  const { config, clock, logger } = server.context
  const secondServer = await startServer({ config, clock, logger, runsJobs: false })
  onTestFinished(secondServer.stop)
  return { ...secondServer, url: `http://127.0.0.1:${secondServer.port}` }
}
