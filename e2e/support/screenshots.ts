import type { Page } from '@playwright/test'
import type { AppDriver } from './app-driver'
import type { Account, Backend } from './backend'
import { expect, test } from './fixtures'

const VARIANTS = [
  { state: 'full', preferences: {}, viewport: { width: 390, height: 844 } },
  { state: 'dark', preferences: { theme: 'dark' }, viewport: { width: 390, height: 844 } },
  {
    state: 'indonesian-320',
    preferences: { language: 'id' },
    viewport: { width: 320, height: 568 },
  },
]

export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading').or(page.getByRole('menu')).first()).toBeVisible()
  await expect(page.getByRole('progressbar', { name: /^(Loading|Memuat)$/ })).toHaveCount(0)
  await page.waitForTimeout(500)
  await page.waitForFunction(() => [...document.images].every((image) => image.complete))
  await page.screenshot({ path: `screenshots/${name}.png` })
}

type GetPath = (backend: Backend, demoOwner: Account) => Promise<string>

type Options = {
  /** Unset for a screen that a new agency can open, which is then captured as `empty`. */
  hasNoEmptyState?: boolean
}

async function captureLoading(
  app: AppDriver,
  backend: Backend,
  account: Account,
  path: string,
  name: string,
): Promise<void> {
  await app.page.route(`${backend.addresses.apiUrl}/**`, () => {})
  await app.openAs(account, path)
  await expect(app.page.getByRole('heading').first()).toBeVisible()
  await app.page.screenshot({ path: `screenshots/${name}-loading.png` })
  await app.page.unrouteAll({ behavior: 'ignoreErrors' })
}

/** Runs `openScreen` once in each of the states full, dark and indonesian-320, and captures it. */
export function captureVariants(
  name: string,
  openScreen: (
    app: AppDriver,
    preferences: object,
    backend: Backend,
    demoOwner: Account,
  ) => Promise<void>,
): void {
  test(name, async ({ app, page, backend, demoOwner }) => {
    for (const { state, preferences, viewport } of VARIANTS) {
      await page.setViewportSize(viewport)
      await openScreen(app, preferences, backend, demoOwner)
      await saveScreenshot(page, `${name}-${state}`)
    }
  })
}

/**
 * Captures the screen at `path` as `<name>-<state>.png` in these states: full, offline, dark,
 * indonesian-320, empty, error and loading.
 */
export function captureScreen(
  name: string,
  pathOrGetter: string | GetPath,
  { hasNoEmptyState }: Options = {},
): void {
  test(name, async ({ app, page, backend, demoOwner }) => {
    test.slow()
    const path =
      typeof pathOrGetter === 'string' ? pathOrGetter : await pathOrGetter(backend, demoOwner)
    const captureState = async (
      state: string,
      account: Account,
      preferences?: object,
    ): Promise<void> => {
      await app.openAs(account, path, preferences)
      await saveScreenshot(page, `${name}-${state}`)
    }

    await captureState('full', demoOwner)
    await page.waitForTimeout(1000)
    await app.cutConnection()
    await page.reload()
    await saveScreenshot(page, `${name}-offline`)
    await app.restoreConnection()

    await captureState('dark', demoOwner, { theme: 'dark' })
    await page.setViewportSize({ width: 320, height: 844 })
    await captureState('indonesian-320', demoOwner, { language: 'id' })
    await page.setViewportSize({ width: 390, height: 844 })
    if (!hasNoEmptyState) await captureState('empty', await backend.createAgency())

    await backend.runSimulatorAction('set-fault', { kind: '500' })
    await captureState('error', demoOwner)
    await captureLoading(app, backend, demoOwner, path, name)
  })
}
