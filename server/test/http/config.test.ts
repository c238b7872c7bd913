import { expect, test } from 'vitest'
import { readConfig } from '../../src/config.js'

const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/sanggar',
  PORT: '4000',
  PUBLIC_URL: 'https://sanggar.example/',
  PLATFORM_API_KEY: 'key',
  PIN_PEPPER: 'pepper',
}

test.each(Object.keys(SETTINGS))('a missing %s is reported by name', (name) => {
  expect(() => readConfig({ ...SETTINGS, [name]: '' })).toThrow(`${name}: required`)
})

test('a webhook address needs a secret', () => {
  expect(() =>
    readConfig({ ...SETTINGS, PLATFORM_WEBHOOK_URL: 'https://platform.example' }),
  ).toThrow('PLATFORM_WEBHOOK_SECRET')
})
