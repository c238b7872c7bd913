import { test } from '../support/fixtures'
import { captureScreen, saveScreenshot } from '../support/screenshots'

captureScreen('inbox', '/notifications')

captureScreen(
  'news',
  async (backend, demoOwner) => {
    const { items } = await backend.callAsOwner(demoOwner, 'GET', '/notifications')
    return items.find((item: { title: string }) => item.title.startsWith('Payouts')).targetRoute
  },
  { hasNoEmptyState: true },
)

test('push', async ({ app, page, backend }) => {
  const account = await backend.createAgency()
  await app.openAs(account, '/settings')
  await page.evaluate(() => localStorage.setItem('preview-push-permission', 'blocked'))
  await page.reload()
  await saveScreenshot(page, 'push-blocked')
  const registration = page.waitForResponse(/push-device/)
  await app.getButton('Open phone settings').click()
  await registration
  await backend.runSimulatorAction('send-news', { agencyId: account.agencyId })
  await app.getButton('Open').waitFor()
  await saveScreenshot(page, 'push-banner')
})
