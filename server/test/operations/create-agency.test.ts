import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { expect, test } from 'vitest'
import { useTestServer } from '../support/test-server.js'

const OPTIONS = {
  name: 'Langit Senja',
  commission: '17.5',
  'owner-name': 'Bima',
  'owner-email': 'bima@example.com',
  rate: '75',
  'rate-from': '2026-01',
}

const server = useTestServer()

function createAgency(options) {
  const { DATABASE_URL, PUBLIC_URL, PLATFORM_API_KEY, PIN_PEPPER } = server.context.config
  const env = { ...process.env, DATABASE_URL, PUBLIC_URL, PLATFORM_API_KEY, PIN_PEPPER, PORT: '0' }
  const optionArguments = Object.entries(options).map(([name, value]) => `--${name}=${value}`)
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/create-agency.ts', ...optionArguments],
    { env },
  )
}

test('the owner can sign in with the printed password', async () => {
  const [, password] = /Owner password: (\S+)/.exec((await createAgency(OPTIONS)).stdout)
  const { body } = await server.anonymous.post('/auth/login', {
    email: 'bima@example.com',
    password,
  })
  expect(body.owner.agency).toMatchObject({ name: 'Langit Senja', commissionPct: 17.5 })
})

test('an invalid option is reported by name', async () => {
  await expect(createAgency({ ...OPTIONS, 'rate-from': 'January' })).rejects.toMatchObject({
    stderr: '--rate-from: Expected a month as YYYY-MM\n',
  })
})
