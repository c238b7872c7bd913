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

test('a swipe or a tap on the chart selects the month under the finger', async ({
  app,
  page,
  backend,
}) => {
  const account = await backend.createAgency()
  await backend.importReport(account, '2025-12', 'handle,diamonds,hours\ndinda,100,1')
  await app.openAs(account)
  const chart = page.getByRole('slider', { name: 'Royalty' })
  await chart.hover({ position: { x: 310, y: 40 } })
  const { x, y, width } = (await chart.boundingBox())!
  const columnWidth = width / 12

  await page.mouse.down()
  await page.mouse.move(x + columnWidth * 2.5, y + 40, { steps: 10 })
  await page.mouse.up()
  await expect(app.getText('Mar 2025')).toBeVisible()

  await chart.click({ position: { x: columnWidth * 7.5, y: 40 } })
  await expect(app.getText('Aug 2025')).toBeVisible()
})
