import testLogins from '../../../dev/test-logins.json' with { type: 'json' }

export const TEST_LOGINS = testLogins
