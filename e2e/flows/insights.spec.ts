import type { Account, Backend } from '../support/backend'
import { expect, test } from '../support/fixtures'
import { createCsv, LEVEL_1 } from '../support/reports'

const REPORT = createCsv('dinda,12000,25,10', 'raka,9400,25,10')

async function createImportedAgency(backend: Backend): Promise<Account> {
  const account = await backend.createAgency()
  await backend.callWithPin(account, 'PUT', '/bonus-levels', { levels: [LEVEL_1] })
  await backend.importReport(account, '2025-06', REPORT)
  return account
}

test('levels are simulated while editing and saved with the PIN', async ({ app, backend }) => {
  const account = await createImportedAgency(backend)
  await app.openAs(account, '/bonus-levels')

  await app.getField('Diamonds, level 1').fill('9000')
  await expect(app.getText('2 creators, was 1')).toBeVisible()
  await expect(app.getField('Difference in Jun 2025, +Rp 200.000')).toBeVisible()
  await app.getButton('Add a level').click()
  await app.getField('Diamonds, level 2').fill('12000')
  await app.getField('Bonus, level 2').fill('500000')
  await expect(app.getText('Rp 700.000')).toBeVisible()
  await app.getButton('Save levels').click()
  await app.enterPin()

  await expect(app.getText('Levels saved. They apply from the next recap.')).toBeVisible()
  expect((await backend.callAsOwner(account, 'GET', '/bonus-levels')).levels).toMatchObject([
    { level: 1, minDiamonds: 9000 },
    { level: 2, minDiamonds: 12_000, minHours: 20, bonusIdr: 500_000 },
  ])
})

test('an insight filters Creators and offers a message', async ({ app, page, backend }) => {
  await app.openAs(await createImportedAgency(backend), '/creators')

  await page.getByRole('radio', { name: 'Near a level · 1' }).click()
  await expect(app.getText('600 diamonds short of level 1')).toBeVisible()
  await app.getButton('Message raka').click()

  await expect(app.getText(/only 600 diamonds short of level 1/)).toBeVisible()
})
