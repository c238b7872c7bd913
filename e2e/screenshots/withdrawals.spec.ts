import type { Account, Backend } from '../support/backend'
import { test } from '../support/fixtures'
import { createPayoutAgency, MONTH } from '../support/payouts'
import { getLastMonth } from '../support/reports'
import { captureScreen, saveScreenshot } from '../support/screenshots'

const LONG_NAME = 'Raden Ayu Sekar Kinanti Wulandari Kusuma'

async function getOldestPending(
  backend: Backend,
  account: Account,
): Promise<{ id: string; creatorId: string }> {
  return (await backend.callAsOwner(account, 'GET', '/withdrawals')).items[0]
}

captureScreen('withdrawals', '/withdrawals')
captureScreen(
  'withdrawal-detail',
  async (backend, owner) => `/withdrawals/${(await getOldestPending(backend, owner)).id}`,
  { hasNoEmptyState: true },
)
captureScreen('pay-bonuses', async (_backend, owner) => `/pay-bonuses/${getLastMonth(owner)}`, {
  hasNoEmptyState: true,
})
captureScreen(
  'withdrawal-history',
  async (backend, owner) =>
    `/creators/${(await getOldestPending(backend, owner)).creatorId}/withdrawals`,
  { hasNoEmptyState: true },
)
captureScreen('violations', '/violations')
captureScreen(
  'add-violation',
  async (backend, owner) =>
    `/violations/new?creatorId=${(await getOldestPending(backend, owner)).creatorId}`,
  { hasNoEmptyState: true },
)

test('withdrawal tabs and sheets', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, '/withdrawals')
  await app
    .getButton(/^Approve Rp /)
    .first()
    .click()
  await app.enterPin('246')
  await saveScreenshot(page, 'withdrawals-pin')
  await app.getButton('Cancel').click()
  await app
    .getButton(/^Reject Rp /)
    .first()
    .click()
  await saveScreenshot(page, 'withdrawals-reject')
  await app.getButton('Cancel').click()
  for (const name of ['Rejected', 'Approved']) {
    await page.getByRole('tab', { name }).click()
    await saveScreenshot(page, `withdrawals-${name.toLowerCase()}`)
  }
  await app.getButton(/, Failed, /).click()
  await saveScreenshot(page, 'withdrawal-detail-failed')
})

test('batch approval, shortfalls and long content', async ({ app, page, backend }) => {
  const agency = await createPayoutAgency(backend, 300_000)
  await agency.requestWithdrawal(250_000)
  await agency.requestWithdrawal(100_000, agency.rakaId)
  const creatorId = await backend.createCreator(agency.account, 'raden.ayu', LONG_NAME)
  const id = await agency.requestWithdrawal(999_999_999_999, creatorId)
  await app.openAs(agency.account, `/pay-bonuses/${MONTH}`)
  await app.getButton('Top up').waitFor()
  await saveScreenshot(page, 'pay-bonuses-shortfall')
  await app.open('/withdrawals')
  await app.getButton('Select').click()
  await app.getButton('Select all').click()
  await saveScreenshot(page, 'withdrawals-selection')
  await app.getButton('Approve 2 withdrawals').click()
  await app.enterPin()
  await app.getButton('Done').waitFor()
  await saveScreenshot(page, 'withdrawals-batch-result')
  await app.getButton('Done').click()
  await page.setViewportSize({ width: 320, height: 844 })
  await saveScreenshot(page, 'withdrawals-long-320')
  await app.open(`/withdrawals/${id}`)
  await saveScreenshot(page, 'withdrawal-detail-long-320')
})

test('violation form and bonus cuts', async ({ app, page, backend, demoOwner }) => {
  const { creatorId } = await getOldestPending(backend, demoOwner)
  const month = getLastMonth(demoOwner)
  await app.openAs(demoOwner, '/violations/new')
  await app.getButton('Save violation').click()
  await saveScreenshot(page, 'add-violation-invalid')
  await app.open(`/violations/new?creatorId=${creatorId}`)
  await page.locator('select').selectOption(month)
  await app.getField('What happened').fill('Missed the agency battle')
  await app.getField('Bonus cut (optional)').fill('150000')
  await saveScreenshot(page, 'add-violation-cut')
  await app.open(`/recap/${month}/creators/${creatorId}`)
  await app.getButton(/^Add a cut/).scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'bonus-deductions')
  await app.getButton('Cut bonus').click()
  await app.getField('Amount').fill('9000000')
  await app.getButton('Confirm cut').click()
  await saveScreenshot(page, 'cut-bonus-refused')
})
