import { test } from '../support/fixtures'
import { captureScreen, saveScreenshot } from '../support/screenshots'

captureScreen('home', '/')

test('home-private', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, '/', { isPrivacyModeOn: true })
  await saveScreenshot(page, 'home-private')
  await app.getText('Needs you').hover()
  await page.mouse.wheel(0, 2000)
  await saveScreenshot(page, 'home-scrolled')
})

test('home-hours', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner)
  await page.getByRole('tab', { name: 'Hours' }).click()
  await page.getByRole('slider', { name: 'Hours' }).click({ position: { x: 120, y: 40 } })
  await saveScreenshot(page, 'home-hours')
})

test('home-long', async ({ app, page, backend }) => {
  const account = await backend.createAgency({
    balanceIdr: 999_999_999_999,
    name: 'Cahaya Bintang Nusantara Raya Management',
  })
  await page.setViewportSize({ width: 320, height: 568 })
  await app.openAs(account)
  await saveScreenshot(page, 'home-long')
})

test('crash', async ({ app, page, backend, demoOwner }) => {
  await page.route(`${backend.addresses.apiUrl}/home`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { month: '2026-12', months: null } }),
  )
  await app.openAs(demoOwner)
  await app.getButton('Restart Sanggar').waitFor()
  await saveScreenshot(page, 'crash')
})
