import { beforeEach, expect, test } from 'vitest'
import { createClient } from '../support/client.js'
import { createTestAgency, PASSWORD } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const PATH = '/bonus-levels'
const BODY = { levels: [{ level: 1, minDiamonds: 10_000, minHours: 20, bonusIdr: 200_000 }] }

const server = useTestServer()
let agency
let headers

beforeEach(async () => {
  agency = await createTestAgency(server)
  headers = await agency.authoriseRequest('put', PATH, BODY)
})

async function countSaves() {
  const { body } = await agency.get('/audit-entries')
  return body.items.filter((entry) => entry.action === 'levels_saved').length
}

async function createSecondSession() {
  const { body } = await server.anonymous.post('/auth/login', {
    email: agency.email,
    password: PASSWORD,
  })
  return createClient(server.url, body.token)
}

test('an authorised request is applied', async () => {
  await agency.put(PATH, BODY).set(headers)
  expect((await agency.get(PATH)).body).toMatchObject(BODY)
})

test("the order of the body's keys does not matter", async () => {
  const reorderedBody = {
    levels: [{ bonusIdr: 200_000, minHours: 20, minDiamonds: 10_000, level: 1 }],
  }
  expect((await agency.put(PATH, reorderedBody).set(headers)).status).toBe(200)
})

test('a token cannot be reused with another key', async () => {
  await agency.put(PATH, BODY).set(headers)
  const response = await agency.put(PATH, BODY).set({ ...headers, 'Idempotency-Key': 'another' })
  expect(response.body.code).toBe('pin_required')
})

test('a token expires after 2 minutes', async () => {
  server.clock.advance(120_000)
  expect((await agency.put(PATH, BODY).set(headers)).body.code).toBe('pin_required')
})

test('a token is refused with another body', async () => {
  expect((await agency.put(PATH, { levels: [] }).set(headers)).body.code).toBe('pin_required')
})

test('a token is refused with another path', async () => {
  const otherHeaders = await agency.authoriseRequest('put', '/another-path', BODY)
  expect((await agency.put(PATH, BODY).set(otherHeaders)).body.code).toBe('pin_required')
})

test('a token is refused in another session', async () => {
  const client = await createSecondSession()
  expect((await client.put(PATH, BODY).set(headers)).body.code).toBe('pin_required')
})

test('a request without an idempotency key is refused', async () => {
  expect((await agency.put(PATH, BODY).set('X-Pin-Token', headers['X-Pin-Token'])).status).toBe(400)
})

test('concurrent requests with one key run once and all get the response', async () => {
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => agency.put(PATH, BODY).set(headers)),
  )
  expect(responses.map((response) => response.status)).toEqual(Array(20).fill(200))
  expect(await countSaves()).toBe(1)
})

test('a key replays its response in a new session, without a token', async () => {
  const firstResponse = await agency.put(PATH, BODY).set(headers)
  const client = await createSecondSession()
  const replay = await client.put(PATH, BODY).set('Idempotency-Key', headers['Idempotency-Key'])
  expect(replay.body).toEqual(firstResponse.body)
})

test('a key is refused with another body', async () => {
  await agency.put(PATH, BODY).set(headers)
  expect((await agency.put(PATH, { levels: [] }).set(headers)).body.code).toBe(
    'idempotency_key_reused',
  )
})

test("another owner's key replays nothing", async () => {
  await agency.put(PATH, BODY).set(headers)
  const otherAgency = await createTestAgency(server)
  expect((await otherAgency.put(PATH, BODY).set(headers)).body.code).toBe('pin_required')
})
