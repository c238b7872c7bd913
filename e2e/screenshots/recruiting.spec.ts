import { test } from '../support/fixtures'
import { captureScreen, saveScreenshot } from '../support/screenshots'

captureScreen('share', '/share')
captureScreen('website-settings', '/share/website')
captureScreen('talent', '/talent', { hasNoEmptyState: true })
captureScreen('applicants', '/talent?tab=applicants')

test('talent-states', async ({ app, page, backend, demoOwner }) => {
  await app.openAs(demoOwner, '/talent?tab=invited')
  await saveScreenshot(page, 'talent-invited')
  await page.getByRole('tab', { name: 'Applicants' }).click()
  await app
    .getButton(/^Delete the application/)
    .first()
    .click()
  await saveScreenshot(page, 'applicant-delete')

  await app.openAs(await backend.createAgency(), '/talent?tab=invited')
  await saveScreenshot(page, 'talent-invited-empty')
  await page.getByRole('tab', { name: 'Discover' }).click()
  await app.getField('Search by city or visible letters').fill('Atlantis')
  await app.getText('No creator matches').waitFor()
  await saveScreenshot(page, 'talent-no-matches')
})

test('website', async ({ page, backend, demoOwner }) => {
  const capturePage = async (name: string, url: string): Promise<void> => {
    await page.goto(url, { waitUntil: 'networkidle' })
    await page.screenshot({ path: `screenshots/website-${name}.png`, fullPage: true })
  }
  const { referralUrl } = await backend.callAsOwner(demoOwner, 'GET', '/website')
  const { websiteUrl } = await backend.callAsOwner(await backend.createAgency(), 'GET', '/website')
  await capturePage('phone', referralUrl)
  await capturePage('sent', `${websiteUrl}?applied=1`)
  await capturePage('not-found', `${websiteUrl}-missing`)
  await page.emulateMedia({ colorScheme: 'dark' })
  await capturePage('new-dark-indonesian', `${websiteUrl}?lang=id`)
  await page.emulateMedia({ colorScheme: 'light' })
  await page.setViewportSize({ width: 1280, height: 800 })
  await capturePage('desktop', referralUrl)
})
