import { randomUUID } from 'node:crypto'
import { expect, test, vi } from 'vitest'
import { verifyPassword } from '../../src/modules/auth/secrets.js'
import { createTestAgency, PASSWORD } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

vi.mock('../../src/modules/auth/secrets.js', { spy: true })

const server = useTestServer()

const logIn = (email, password = PASSWORD) =>
  server.anonymous.post('/auth/login', { email, password })

const putOwner = (agency, fields) =>
  server.platform.put(`/platform/accounts/${agency.ownerId}`, {
    agencyId: agency.id,
    name: 'Maya Santoso',
    email: agency.email,
    password: PASSWORD,
    role: 'owner',
    ...fields,
  })

test('an owner gets a token and a record without any hash', async () => {
  const agency = await createTestAgency(server)
  const { body, text } = await logIn(agency.email)
  expect(body).toMatchObject({
    role: 'owner',
    token: expect.any(String),
    owner: { id: agency.ownerId, hasPin: true },
  })
  expect(text).not.toContain('argon2')
})

test('the email is matched without regard to case or surrounding spaces', async () => {
  const agency = await createTestAgency(server)
  expect((await logIn(` ${agency.email.toUpperCase()} `)).status).toBe(200)
})

test('another role gets its role and no token', async () => {
  const agency = await createTestAgency(server)
  await putOwner(agency, { role: 'creator' })
  expect((await logIn(agency.email)).body).toEqual({ role: 'creator' })
})

test('a wrong password and an unknown email get the same refusal', async () => {
  const agency = await createTestAgency(server)
  const wrongPassword = await logIn(agency.email, 'wrong password')
  expect(wrongPassword.body.code).toBe('invalid_credentials')
  expect((await logIn('nobody@example.com')).body).toEqual(wrongPassword.body)
})

test('ten failures throttle the account, even for the correct password', async () => {
  const agency = await createTestAgency(server)
  await Promise.all(Array.from({ length: 10 }, () => logIn(agency.email, 'wrong password')))
  expect((await logIn(agency.email)).body.code).toBe('rate_limited')
})

test('successful sign-ins do not count towards the throttle', async () => {
  const agency = await createTestAgency(server)
  for (let count = 0; count < 11; count++) await logIn(agency.email)
  expect((await logIn(agency.email)).status).toBe(200)
})

test('a session expires after 30 days', async () => {
  const agency = await createTestAgency(server)
  server.clock.advance(30 * 86_400_000)
  expect((await agency.get('/me')).status).toBe(401)
})

test('signing out ends the session', async () => {
  const agency = await createTestAgency(server)
  await agency.post('/auth/logout')
  expect((await agency.get('/me')).status).toBe(401)
})

test('a sign-in appears in the audit log', async () => {
  const agency = await createTestAgency(server, { hasPin: false })
  expect((await agency.get('/audit-entries')).body.items).toMatchObject([
    { action: 'signed_in', ownerName: 'Maya Santoso' },
  ])
})

test('a repeated account PUT keeps the sessions', async () => {
  const agency = await createTestAgency(server)
  await putOwner(agency, {}).expect(200)
  expect((await agency.get('/me')).status).toBe(200)
})

test.each([{ password: 'another password' }, { role: 'creator' }])(
  'changing %o ends the sessions',
  async (fields) => {
    const agency = await createTestAgency(server)
    await putOwner(agency, fields).expect(200)
    expect((await agency.get('/me')).status).toBe(401)
  },
)

test('a password that changes while a sign-in verifies it gives no session', async () => {
  const agency = await createTestAgency(server)
  vi.mocked(verifyPassword).mockImplementationOnce(async () => {
    await putOwner(agency, { password: 'another password' }).expect(200)
    return true
  })
  expect((await logIn(agency.email)).body.code).toBe('invalid_credentials')
})

test('an account cannot move to another agency', async () => {
  const [agency, otherAgency] = [await createTestAgency(server), await createTestAgency(server)]
  expect((await putOwner(agency, { agencyId: otherAgency.id })).status).toBe(409)
})

test('two accounts cannot share an email', async () => {
  const agency = await createTestAgency(server)
  expect((await putOwner({ ...agency, ownerId: randomUUID() }, {})).body.code).toBe('email_taken')
})
