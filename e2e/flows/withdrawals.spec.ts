import { expect, test } from '../support/fixtures'
import { BALANCE_IDR, createPayoutAgency, MONTH } from '../support/payouts'

const APPROVE_BUTTON = /^Approve Rp .* for /
const OFFLINE_BAR = /^Offline, last updated \d\d:\d\d$/

test('acceptance 6: five wrong PINs lock PIN entry and the withdrawal stays pending', async ({
  app,
  page,
  backend,
}) => {
  const agency = await createPayoutAgency(backend)
  const id = await agency.requestWithdrawal(500_000)
  await app.openAs(agency.account, '/withdrawals')
  await app.getButton(APPROVE_BUTTON).click()
  for (const attemptsLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await app.enterPin('000000')
    await expect(app.getText(`Wrong PIN. ${attemptsLeft} left.`)).toBeVisible()
  }
  await app.enterPin('000000')
  await expect(app.getText(/^PIN entry is locked\. Try again in (15:00|14:\d\d)\.$/)).toBeVisible()
  await expect(app.getButton('1')).toBeDisabled()

  await page.reload()
  await expect(page.getByRole('tab', { name: 'Pending · 1' })).toBeVisible()
  expect([await agency.getStatus(id), await agency.getBalance()]).toEqual(['pending', BALANCE_IDR])
})

test('acceptance 10: offline, the cached list shows with Approve disabled, also after a cold start', async ({
  app,
  page,
  backend,
}) => {
  const agency = await createPayoutAgency(backend)
  await agency.requestWithdrawal(500_000)
  await app.openAs(agency.account, '/withdrawals')
  await app.waitUntilCached('BCA •••• 4471')

  await app.cutConnection()
  await page.getByRole('tab', { name: 'Approved' }).click()
  await page.getByRole('tab', { name: 'Pending' }).click()
  await expect(app.getText(OFFLINE_BAR)).toBeVisible()
  await expect(app.getButton(APPROVE_BUTTON)).toBeDisabled()

  await app.open('/')
  await app.openMenuItem('Withdrawals')
  await expect(app.getText(OFFLINE_BAR)).toBeVisible()
  await expect(app.getText('Andini Putri')).toBeVisible()
  await expect(app.getButton(APPROVE_BUTTON)).toBeDisabled()
  await expect(app.getButton(/^Reject Rp /)).toBeDisabled()

  await agency.requestWithdrawal(100_000, agency.rakaId)
  await app.restoreConnection()
  await expect(app.getText(OFFLINE_BAR)).toBeHidden()
  await expect(app.getButton('Approve Rp 100.000 for Raka Pratama')).toBeEnabled()
})

test('an approved withdrawal moves to the Approved tab and shows its transfer', async ({
  app,
  page,
  backend,
}) => {
  const agency = await createPayoutAgency(backend)
  const id = await agency.requestWithdrawal(500_000)
  await app.openAs(agency.account, '/withdrawals')
  await app.getButton(APPROVE_BUTTON).click()
  await app.enterPin()
  await expect(app.getText('No requests waiting')).toBeVisible()

  await backend.runSimulatorAction('report-transfer', { id, status: 'failed' })
  await page.getByRole('tab', { name: 'Approved' }).click()
  await app.getButton(/^Andini Putri, Rp 500.000, Failed/).click()
  await expect(app.getText('Failed, back in your balance')).toBeVisible()
})

test('a batch takes one PIN and shows a result for each withdrawal', async ({ app, backend }) => {
  const agency = await createPayoutAgency(backend)
  for (const amountIdr of [600_000, 400_000]) await agency.requestWithdrawal(amountIdr)
  await agency.requestWithdrawal(100_000, agency.rakaId)
  await app.openAs(agency.account, '/withdrawals')
  await app.getButton('Select').click()
  await app.getButton('Select all').click()
  await app.getButton('Approve 3 withdrawals').click()
  await app.enterPin()
  await expect(app.getText('2 of 3 approved')).toBeVisible()
  await expect(app.getText('More than the Rp 320.000 available.')).toBeVisible()
  expect(await agency.getBalance()).toBe(BALANCE_IDR - 700_000)
})

test('bonuses are paid once, and only for the total that the owner saw', async ({
  app,
  backend,
}) => {
  const agency = await createPayoutAgency(backend)
  await app.openAs(agency.account, `/recap/${MONTH}`)
  await app.getButton('Pay bonuses').click()
  await app.getButton('Pay Rp 400.000').click()
  await agency.cutBonus(50_000)
  await app.enterPin()
  await expect(app.getText(/^The total is now Rp 350.000/)).toBeVisible()

  await app.getButton('Pay Rp 350.000').click()
  await app.enterPin()
  await app.getButton('Pay bonuses').click()
  await expect(app.getText(/^Nothing is left to pay/)).toBeVisible()
  expect(await agency.getBalance()).toBe(BALANCE_IDR - 350_000)
})
