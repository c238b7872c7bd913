import { test as baseTest, expect } from '@playwright/test'
import testLogins from '../../dev/test-logins.json'
import { AppDriver } from './app-driver'
import { Backend, type Account } from './backend'

type TestFixtures = { app: AppDriver }
type WorkerFixtures = { backend: Backend; demoOwner: Account }

/** Tests share their worker's demo agency, so one that changes data creates its own agency. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  backend: [
    async ({}, provide) => {
      const backend = await Backend.start()
      await provide(backend)
      await backend.stop()
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  demoOwner: [
    async ({ backend }, provide) => provide(await backend.logIn(testLogins.ownerEmail)),
    { scope: 'worker' },
  ],
  async app({ page, backend }, provide) {
    const pageErrors: Error[] = []
    page.on('pageerror', (error) => pageErrors.push(error))
    await page.addInitScript(
      (addresses) => Object.assign(globalThis, { e2eAddresses: addresses }),
      backend.addresses,
    )
    await provide(new AppDriver(page, backend))
    await backend.runSimulatorAction('set-fault', { kind: 'none' })
    await backend.runSimulatorAction('set-clock')
    expect(pageErrors).toEqual([])
  },
})

export { expect, testLogins }
