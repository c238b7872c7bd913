import { test } from '../support/fixtures'
import { saveScreenshot } from '../support/screenshots'

test('galleries', async ({ app, page }) => {
  await app.open('/gallery')
  for (const tier of ['Primitives', 'Features', 'Sections']) {
    await page.getByRole('tab', { name: tier }).click()
    await saveScreenshot(page, `gallery-${tier.toLowerCase()}`)
  }
})
