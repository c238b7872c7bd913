import { expect, test } from '../support/fixtures'

test('acceptance 1: a new owner sets a PIN and sees zeros and the import prompt', async ({
  app,
  backend,
}) => {
  const { email } = await backend.createAgency({ hasPin: false })
  await app.open()
  await app.signIn(email)
  await expect(app.getText('Set PIN')).toBeVisible()
  await app.enterPin()
  await app.enterPin()
  await expect(app.getButton('Import your first report')).toBeVisible()
  await expect(app.getText('Rp 0')).toHaveCount(2)
  await expect(app.getText('0')).toHaveCount(3)
})

test('acceptance 3: the balance stays masked after a restart', async ({ app, page, backend }) => {
  await app.openAs(await backend.createAgency({ balanceIdr: 5_000_000 }))
  await expect(app.getText('Rp 5.000.000')).toBeVisible()
  await app.getButton('Hide amounts').click()
  await page.reload()
  await expect(app.getText('Rp •••••').first()).toBeVisible()
  expect(await page.content()).not.toContain('5.000.000')
})

test('acceptance 9: the reminder appears on the 6th', async ({ app, page, backend }) => {
  await backend.runSimulatorAction('set-clock', { instant: '2027-03-05T12:00:00+07:00' })
  const account = await backend.createAgency()
  await backend.importReport(account, '2027-01', 'handle,diamonds,hours\ndinda,100,1')
  await app.openAs(account)
  await expect(app.getText('Income · Jan')).toBeVisible()
  await expect(app.getText("Import last month's report.")).toBeHidden()

  await backend.runSimulatorAction('set-clock', { instant: '2027-03-06T00:00:00+07:00' })
  await page.reload()
  await expect(app.getText("Import last month's report.")).toBeVisible()
})

test('swiping the chart changes its tab', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner)
  await app
    .getButton(/^\w+ \d{4}, Rp/)
    .first()
    .hover()
  await page.mouse.wheel(330, 0)
  await expect(page.getByRole('tab', { name: 'Diamonds' })).toHaveAttribute('aria-selected', 'true')
})
