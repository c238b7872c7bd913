import { defineConfig } from '@playwright/test'
import which from 'which'

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  return path
}

export default defineConfig({
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', fullyParallel: true },
    { name: 'bench', testDir: 'e2e/bench' },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
})
