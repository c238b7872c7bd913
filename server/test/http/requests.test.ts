import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { createTestAgency, PASSWORD } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const server = useTestServer()

const putAgency = (fields) =>
  server.platform.put(`/platform/agencies/${randomUUID()}`, {
    name: 'Bintang',
    commissionPct: 20,
    ...fields,
  })

test('malformed JSON gets a JSON error', async () => {
  const response = await server.anonymous.post('/auth/login').type('json').send('{"email":')
  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } })
})

test('an oversized body gets 413', async () => {
  const response = await server.anonymous.post('/auth/login', { email: 'x'.repeat(300_000) })
  expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } })
})

test('a commission with three decimals is refused with the field name', async () => {
  expect((await putAgency({ commissionPct: 20.125 })).body.message).toBe(
    'commissionPct: Expected at most 2 decimals',
  )
})

test('text with a NUL character is refused', async () => {
  expect((await putAgency({ name: 'a\0b' })).status).toBe(400)
})

test('a commission with two decimals is returned unchanged', async () => {
  const agency = await createTestAgency(server, { commissionPct: 8.07 })
  expect((await agency.get('/me')).body.agency.commissionPct).toBe(8.07)
})

test('following nextCursor yields every item once', async () => {
  const agency = await createTestAgency(server)
  await server.anonymous.post('/auth/login', { email: agency.email, password: PASSWORD })
  const firstPage = (await agency.get('/audit-entries?limit=2')).body
  const lastPage = (await agency.get(`/audit-entries?limit=2&cursor=${firstPage.nextCursor}`)).body
  expect([...firstPage.items, ...lastPage.items].map((entry) => entry.action)).toEqual([
    'signed_in',
    'pin_set',
    'signed_in',
  ])
  expect(lastPage.nextCursor).toBeNull()
})

test('a malformed cursor gets 400', async () => {
  const agency = await createTestAgency(server)
  expect((await agency.get('/audit-entries?cursor=nonsense')).status).toBe(400)
})
