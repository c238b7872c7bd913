import type { Locator } from '@playwright/test'
import { shiftMonth } from '../../src/lib/dates'
import type { Account, Backend } from '../support/backend'
import { expect, test } from '../support/fixtures'
import { getLastMonth, LEVEL_1 } from '../support/reports'

const REPORT = 'handle,diamonds,hours\ndinda.ayu,12000,25\nraka_p,13000,10\n'

/** Creates an agency whose last month holds `REPORT`, in which only Dinda reaches level 1. */
async function createAgencyWithRecap(backend: Backend): Promise<Account> {
  const account = await backend.createAgency()
  await backend.createCreator(account, 'dinda.ayu', 'Dinda Ayu')
  await backend.createCreator(account, 'raka_p', 'Raka Pratama')
  await backend.callWithPin(account, 'PUT', '/bonus-levels', { levels: [LEVEL_1] })
  await backend.importReport(account, getLastMonth(account), REPORT)
  return account
}

/** A virtualised list moves its rows without reordering the document. */
function listTextsByPosition(locator: Locator): Promise<(string | null)[]> {
  return locator.evaluateAll((elements) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => element.textContent),
  )
}

test("the recap sorts, searches and leads to a creator's bonus", async ({ app, backend }) => {
  await app.openAs(await createAgencyWithRecap(backend), '/recap')
  await expect(app.getText('Rp 375.000')).toBeVisible()
  const names = app.getText(/^(Dinda Ayu|Raka Pratama)$/)
  await expect.poll(() => listTextsByPosition(names)).toEqual(['Dinda Ayu', 'Raka Pratama'])
  await app.getField('Sort by').selectOption('diamonds')
  await expect.poll(() => listTextsByPosition(names)).toEqual(['Raka Pratama', 'Dinda Ayu'])

  await app.getButton('Search creators').click()
  await expect(app.getField('Search creators')).toBeFocused()
  await app.getField('Search creators').fill('@dinda')
  await expect(names).toHaveText(['Dinda Ayu'])
  await names.click()
  await expect(app.getField('Level 1 bonus, +Rp 200.000')).toBeVisible()
  await expect(app.getField('Net, Rp 920.000')).toBeVisible()
})

test('a month without a report leads to its import', async ({ app, page, backend }) => {
  const account = await createAgencyWithRecap(backend)
  await app.openAs(account, '/recap')
  await app.getButton('Previous month').click()
  await expect(app.getText(/^No report for/)).toBeVisible()
  await app.getText('Import report').click()
  await expect(page).toHaveURL(
    new RegExp(`/import\\?month=${shiftMonth(account.owner.agency.currentMonth, -2)}`),
  )
})

test('the owner marks a creator inactive and turns UGC off for all inactive creators', async ({
  app,
  page,
  backend,
}) => {
  await app.openAs(await createAgencyWithRecap(backend), '/creators')
  await app.getButton(/^Raka Pratama/).click()
  await expect(app.getText('Available to withdraw')).toBeVisible()
  await app.getButton(/^Mark inactive, /).click()
  await app.getButton('Mark inactive').click()
  await expect(app.getButton(/^Mark active, /)).toBeVisible()

  await app.getButton('Back').click()
  await page.getByRole('tab', { name: 'Inactive · 1' }).click()
  await app.getButton('Turn off').click()
  await app.getButton('Turn off for all').click()
  await expect(app.getText('@raka_p · UGC off')).toBeVisible()
})

test('the UGC switch on the bonus detail reaches the profile and the platform', async ({
  app,
  page,
  backend,
}) => {
  await app.openAs(await createAgencyWithRecap(backend), '/recap')
  await app.getButton(/^Dinda Ayu/).click()
  const ugcSwitch = page.getByRole('switch', { name: 'UGC campaigns' })
  await ugcSwitch.click()
  await expect(ugcSwitch).toBeEnabled()
  await app.getButton(/^Profile and history/).click()
  await expect(app.getText('Available to withdraw')).toBeVisible()
  await expect(ugcSwitch).not.toBeChecked()
  const creator = await backend.callPlatform('GET', new URL(page.url()).pathname)
  expect(creator).toMatchObject({ handle: 'dinda.ayu', ugcEnabled: false })
})
