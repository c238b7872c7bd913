import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'
import { DEV_PLATFORM_API_KEY } from '../../dev/credentials.js'
import { createLogger } from '../../src/lib/logger.js'
import { createTestAgency, PASSWORD, PIN } from '../support/test-agency.js'
import { useTestServer } from '../support/test-server.js'

const lines = []
const server = useTestServer({
  logger: createLogger('debug', { write: (line) => lines.push(line) }),
})

test('requests are logged without any password, PIN or token', async () => {
  const agency = await createTestAgency(server)
  const headers = await agency.authoriseRequest('put', '/bonus-levels', { levels: [] })
  await agency.put('/bonus-levels', { levels: [] }).set(headers)
  await agency.post('/pin/verify').type('json').send(`{"pin":"${PIN}"`)
  const log = lines.join('')
  expect(log).toContain('/pin/verify')
  for (const secret of [
    PASSWORD,
    `"${PIN}`,
    agency.token,
    headers['X-Pin-Token'],
    DEV_PLATFORM_API_KEY,
  ]) {
    expect(log).not.toContain(secret)
  }
})

test('a failed statement is logged without its values', async () => {
  const agency = await createTestAgency(server, { hasPin: false })
  await server.context.db.execute(
    sql`alter table accounts add constraint refuse_pins check (pin_hash is null) not valid`,
  )
  await agency.post('/pin', { pin: PIN }).expect(500)
  const log = lines.join('')
  expect(log).toContain('refuse_pins')
  expect(log).not.toContain('$argon2')
})
