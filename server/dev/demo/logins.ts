import { readFileSync } from 'node:fs'

type TestLogins = Record<
  'password' | 'pin' | 'ownerEmail' | 'newOwnerEmail' | 'creatorEmail',
  string
>

export const TEST_LOGINS: TestLogins = JSON.parse(
  readFileSync(new URL('../../../dev/test-logins.json', import.meta.url), 'utf8'),
)
