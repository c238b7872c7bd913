import { expect, test, testLogins } from '../support/fixtures'

test('acceptance 2: a creator gets the owner-only message and no session', async ({
  app,
  page,
}) => {
  await app.open()
  await app.signIn(testLogins.creatorEmail)
  await expect(app.getText('This app is for agency owners only.')).toBeVisible()
  expect(await page.evaluate(() => localStorage.getItem('preview-session-token'))).toBeNull()
})

test('a changed PIN appears in the audit log', async ({ app, backend }) => {
  await app.openAs(await backend.createAgency(), '/settings')
  await app.getButton('Change PIN').click()
  for (const pin of [testLogins.pin, '135790', '135790']) await app.enterPin(pin)
  await app.getButton(/^Audit log/).click()
  await expect(app.getText('PIN changed')).toBeVisible()
})
