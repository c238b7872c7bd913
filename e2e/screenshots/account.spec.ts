import { test, testLogins } from '../support/fixtures'
import { captureScreen, saveScreenshot } from '../support/screenshots'

captureScreen('settings', '/settings')
captureScreen('audit-log', '/settings/audit-log')

test('sign-in', async ({ app, page }) => {
  await app.open()
  await saveScreenshot(page, 'sign-in-empty')
  await app.signIn(testLogins.creatorEmail)
  await saveScreenshot(page, 'sign-in-error')
})

test('set-pin', async ({ app, page, backend }) => {
  await app.openAs(await backend.createAgency({ hasPin: false }))
  await app.enterPin('246')
  await saveScreenshot(page, 'set-pin')
})

test('change-pin', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, '/settings/pin')
  await saveScreenshot(page, 'change-pin')
})

test('sign-out', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, '/settings')
  await app.getButton('Sign out').click()
  await saveScreenshot(page, 'sign-out')
})

test('drawer', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner)
  await app.getButton('Open menu').click()
  await saveScreenshot(page, 'drawer')
})
