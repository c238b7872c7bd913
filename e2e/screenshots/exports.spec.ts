import { getTopCreatorPath } from '../support/exports'
import { expect, test } from '../support/fixtures'
import { saveScreenshot } from '../support/screenshots'

test('statement', async ({ app, page, backend, demoOwner }) => {
  const path = await getTopCreatorPath(backend, demoOwner)
  await app.openAs(demoOwner, path)
  await app.getButton('Share statement').click()
  await saveScreenshot(page, 'statement-full')

  await app.cutConnection()
  await page.getByRole('radio', { name: 'Bahasa Indonesia' }).click()
  await expect(app.getButton('Share PDF')).toBeDisabled()
  await saveScreenshot(page, 'statement-offline')
  await app.restoreConnection()

  await page.setViewportSize({ width: 320, height: 640 })
  await app.openAs(demoOwner, path, { language: 'id', theme: 'dark' })
  await app.getButton('Bagikan slip penghasilan').click()
  await saveScreenshot(page, 'statement-indonesian-dark-320')
})
