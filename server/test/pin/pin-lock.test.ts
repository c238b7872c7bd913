import { eq } from 'drizzle-orm'
import { expect, test, vi } from 'vitest'
import { verifyPin } from '../../src/modules/auth/secrets.js'
import { notifications } from '../../src/modules/notifications/tables.js'
import { resetPin } from '../../src/modules/pin/service.js'
import { createClient } from '../support/client.js'
import { runDuringTransaction } from '../support/lock-contention.js'
import { createTestAgency, PASSWORD, PIN } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

vi.mock('../../src/modules/auth/secrets.js', { spy: true })

const WRONG_PIN = '000000'
const LOCK_MS = 15 * 60_000

const server = useTestServer()

const submitPin = (client, pin) =>
  client.post('/pin/verify', { pin, request: { method: 'PUT', path: '/bonus-levels' } })

const submitWrongPins = (client, count) =>
  Promise.all(Array.from({ length: count }, () => submitPin(client, WRONG_PIN)))

test('a wrong PIN is 403 with the attempts left', async () => {
  const response = await submitPin(await createTestAgency(server), WRONG_PIN)
  expect(response).toMatchObject({ status: 403, body: { code: 'wrong_pin', attemptsLeft: 4 } })
})

test('the fifth wrong PIN is 423 with the end of the lock', async () => {
  const agency = await createTestAgency(server)
  await submitWrongPins(agency, 4)
  expect(await submitPin(agency, WRONG_PIN)).toMatchObject({
    status: 423,
    body: { lockedUntil: '2027-01-10T05:15:00.000Z' },
  })
})

test('20 concurrent wrong PINs cause 5 comparisons', async () => {
  const agency = await createTestAgency(server)
  vi.mocked(verifyPin).mockClear()
  await submitWrongPins(agency, 20)
  expect(verifyPin).toHaveBeenCalledTimes(5)
})

test.each([
  { elapsedMs: LOCK_MS - 1000, expectedStatus: 423 },
  { elapsedMs: LOCK_MS, expectedStatus: 200 },
])(
  '$elapsedMs ms after a lock, the correct PIN gets $expectedStatus',
  async ({ elapsedMs, expectedStatus }) => {
    const agency = await createTestAgency(server)
    await submitWrongPins(agency, 5)
    server.clock.advance(elapsedMs)
    expect((await submitPin(agency, PIN)).status).toBe(expectedStatus)
  },
)

test('a correct PIN resets the failure count', async () => {
  const agency = await createTestAgency(server)
  await submitWrongPins(agency, 4)
  await submitPin(agency, PIN)
  expect((await submitPin(agency, WRONG_PIN)).body.attemptsLeft).toBe(4)
})

test('a lock applies to a new session', async () => {
  const agency = await createTestAgency(server)
  await submitWrongPins(agency, 5)
  const { body } = await server.anonymous.post('/auth/login', {
    email: agency.email,
    password: PASSWORD,
  })
  expect((await submitPin(createClient(server.url, body.token), PIN)).status).toBe(423)
})

test('a lock notifies the owner', async () => {
  const agency = await createTestAgency(server)
  await submitWrongPins(agency, 5)
  expect(await server.context.db.$count(notifications, eq(notifications.agencyId, agency.id))).toBe(
    1,
  )
})

test('three locks in a row revoke the sessions', async () => {
  const agency = await createTestAgency(server)
  for (let lockCount = 0; lockCount < 3; lockCount++) {
    await agency.get('/me').expect(200)
    await submitWrongPins(agency, 5)
    server.clock.advance(LOCK_MS)
  }
  expect((await agency.get('/me')).status).toBe(401)
})

test('the first PIN cannot be set twice', async () => {
  const agency = await createTestAgency(server)
  expect((await agency.post('/pin', { pin: '135790' })).body.code).toBe('pin_already_set')
})

test('changing the PIN counts a wrong current PIN as a failure', async () => {
  const agency = await createTestAgency(server)
  expect(
    (await agency.put('/pin', { currentPin: WRONG_PIN, newPin: '135790' })).body.attemptsLeft,
  ).toBe(4)
})

test('a changed PIN replaces the old one', async () => {
  const agency = await createTestAgency(server)
  await agency.put('/pin', { currentPin: PIN, newPin: '135790' })
  expect([
    (await submitPin(agency, PIN)).status,
    (await submitPin(agency, '135790')).status,
  ]).toEqual([403, 200])
})

test('a session that a concurrent reset revokes cannot set the next PIN', async () => {
  const agency = await createTestAgency(server)
  const responses = await runDuringTransaction(
    server,
    (context) => resetPin(context, agency.ownerId),
    [() => agency.post('/pin', { pin: '135790' })],
  )
  expect(responses).toMatchObject([{ status: 401 }])
})

test('after a platform reset the owner signs in with no PIN', async () => {
  const agency = await createTestAgency(server)
  await server.platform.delete(`/platform/accounts/${agency.ownerId}/pin`)
  const { body } = await server.anonymous.post('/auth/login', {
    email: agency.email,
    password: PASSWORD,
  })
  expect(body.owner.hasPin).toBe(false)
})
