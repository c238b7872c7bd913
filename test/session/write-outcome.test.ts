import { http } from '@/api/http'
import { checkPendingWrites, sendPendingWrite, watchPendingWrites } from '@/session/write-outcome'
import { listPendingWrites, savePendingWrite, usePendingWritesStore } from '@/stores/pending-writes'
import { useSessionStore } from '@/stores/session'
import { InMemoryApi, Refusal } from '../../dev/in-memory-api'

const REQUEST = { method: 'put', path: '/bonus-levels', body: { levels: [] } }

let api

beforeEach(() => {
  api = new InMemoryApi().on('put', '/bonus-levels', { levels: [] })
  http.defaults.adapter = api.adapter
  usePendingWritesStore.setState({ writes: [] })
  useSessionStore.setState({ owner: { id: 'owner-1' } })
})

function setRefusal(status, code) {
  api.on('put', '/bonus-levels', () => {
    throw new Refusal(status, code)
  })
}

const sendWrite = async () => sendPendingWrite(await savePendingWrite(REQUEST, 'Save'), 'pin-token')

const listSentKeys = () => api.requests.map((request) => request.headers['Idempotency-Key'])

test.each([500, 401, 'delay', 'unreachable'])(
  'after the fault %s, the same request reuses its key',
  async (fault) => {
    api.setFault(fault)
    expect(await sendWrite()).toEqual({ status: 'unknown' })
    await sendWrite()
    expect(new Set(listSentKeys()).size).toBe(1)
  },
)

test('after a success, the same request gets a new key', async () => {
  await sendWrite()
  await sendWrite()
  expect(new Set(listSentKeys()).size).toBe(2)
})

test('a refusal is a known outcome', async () => {
  setRefusal(409, 'insufficient_balance')
  await sendWrite()
  expect(listPendingWrites()).toEqual([])
})

test('a success found by a later check reaches the form that made the request', async () => {
  const onLateSuccess = jest.fn()
  await savePendingWrite(REQUEST, 'Save', onLateSuccess)
  await checkPendingWrites()
  expect(onLateSuccess).toHaveBeenCalledWith({ levels: [] })
})

test('checking a pending write sends no PIN token', async () => {
  await savePendingWrite(REQUEST, 'Save')
  await checkPendingWrites()
  expect(api.requests[0].headers).not.toHaveProperty('X-Pin-Token')
})

test.each([
  [60_000, 'unknown'],
  [180_000, 'notApplied'],
])('a write that the server has not seen after %d ms is %s', async (ageMs, expectedStatus) => {
  setRefusal(403, 'pin_required')
  const write = await savePendingWrite(REQUEST, 'Save')
  expect((await sendPendingWrite({ ...write, authorisedAt: Date.now() - ageMs })).status).toBe(
    expectedStatus,
  )
})

test("another owner's pending writes are not checked", async () => {
  await savePendingWrite(REQUEST, 'Save')
  useSessionStore.setState({ owner: { id: 'owner-2' } })
  await checkPendingWrites()
  expect(api.requests).toEqual([])
})

test('a slow check is not repeated, so a success is reported once', async () => {
  jest.useFakeTimers()
  api.on('put', '/bonus-levels', () => new Promise((resolve) => setTimeout(resolve, 12_000, {})))
  const onLateSuccess = jest.fn()
  await savePendingWrite(REQUEST, 'Save', onLateSuccess)
  const stopWatching = watchPendingWrites()
  await jest.advanceTimersByTimeAsync(30_000)
  stopWatching()
  jest.useRealTimers()
  expect(onLateSuccess).toHaveBeenCalledTimes(1)
})

test('a check that is stopped before its response leaves the write pending', async () => {
  const controller = new AbortController()
  api.on('put', '/bonus-levels', () => controller.abort())
  await savePendingWrite(REQUEST, 'Save')
  await checkPendingWrites(controller.signal)
  expect(listPendingWrites()).toHaveLength(1)
})
