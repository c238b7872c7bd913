import { test, testLogins } from '../support/fixtures'
import { captureScreen, captureVariants, saveScreenshot } from '../support/screenshots'

captureScreen('settings', '/settings')
captureScreen('audit-log', '/settings/audit-log')

test('sign-in', async ({ app, page }) => {
  await app.open()
  await saveScreenshot(page, 'sign-in-empty')
  await app.getButton('Sign in').click()
  await saveScreenshot(page, 'sign-in-invalid')
  await app.signIn(testLogins.creatorEmail)
  await saveScreenshot(page, 'sign-in-error')
  await app.cutConnection()
  await page.reload()
  await saveScreenshot(page, 'sign-in-offline')
})

captureVariants('sign-in-expired', async (app, preferences, _backend, demoOwner) => {
  await app.openAs({ ...demoOwner, token: 'expired' }, '/', preferences)
  await app.getField('Email').waitFor()
})

captureVariants('set-pin', async (app, preferences, backend) => {
  await app.openAs(await backend.createAgency({ hasPin: false }), '/', preferences)
  await app.enterPin('246')
})

captureVariants('change-pin', (app, preferences, _backend, demoOwner) =>
  app.openAs(demoOwner, '/settings/pin', preferences),
)

captureVariants('sign-out', async (app, preferences, _backend, demoOwner) => {
  await app.openAs(demoOwner, '/settings', preferences)
  await app.getButton(/^(Sign out|Keluar)$/).click()
})

captureVariants('drawer', async (app, preferences, _backend, demoOwner) => {
  await app.openAs(demoOwner, '/', preferences)
  await app.getButton(/^(Open|Buka) menu$/).click()
})
