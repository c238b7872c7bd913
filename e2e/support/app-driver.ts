import type { Locator, Page } from '@playwright/test'
import testLogins from '../../dev/test-logins.json'
import type { Account, Backend } from './backend'

/** Drives the preview as an owner would. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly backend: Backend,
  ) {}

  async open(path = '/'): Promise<void> {
    await this.page.goto(this.backend.addresses.previewUrl + path)
  }

  /** Opens `path` with `account` already signed in. */
  async openAs(account: Account, path = '/', preferences: object = {}): Promise<void> {
    await this.open('/metadata.json')
    const entries = {
      'preview-session-token': account.token,
      session: JSON.stringify({ version: 1, state: { owner: account.owner } }),
      preferences: JSON.stringify({ version: 1, state: preferences }),
    }
    await this.page.evaluate((entries) => {
      localStorage.clear()
      Object.assign(localStorage, entries)
    }, entries)
    await this.open(path)
  }

  /** Screens under the visible one stay mounted, so text is looked up among visible elements. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  getField(name: string): Locator {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true })
  }

  async signIn(email: string): Promise<void> {
    await this.getField('Email').fill(email)
    await this.getField('Password').fill(testLogins.password)
    await this.getButton('Sign in').click()
  }

  async enterPin(pin = testLogins.pin): Promise<void> {
    for (const digit of pin) await this.getButton(digit).click()
  }

  async confirmWithPin(buttonName: string): Promise<void> {
    await this.getButton(buttonName).click()
    await this.enterPin()
  }

  async openMenuItem(label: string): Promise<void> {
    await this.getButton('Open menu').click()
    await this.page.getByRole('menuitem', { name: label }).click()
  }

  /** Makes the server unreachable while the phone keeps its signal, as the preview must load. */
  async cutConnection(): Promise<void> {
    await this.page.route(`${this.backend.addresses.apiUrl}/**`, (route) => route.abort())
  }

  async restoreConnection(): Promise<void> {
    await this.page.unroute(`${this.backend.addresses.apiUrl}/**`)
  }

  /** Waits until the persisted cache holds `text`, as it must before a restart. */
  async waitUntilCached(text: string): Promise<void> {
    await this.page.waitForFunction(
      (text) =>
        Object.entries(localStorage).some(
          ([key, value]) => key.startsWith('query-cache') && value.includes(text),
        ),
      text,
    )
  }
}
