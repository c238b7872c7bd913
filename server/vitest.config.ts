import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    setupFiles: 'test/support/setup.ts',
    execArgv: ['--import', new URL('dev/register-tsx.js', import.meta.url).href],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
