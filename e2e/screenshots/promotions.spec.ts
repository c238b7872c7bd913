import type { Account, Backend } from '../support/backend'
import { expect, test } from '../support/fixtures'
import { captureScreen, saveScreenshot } from '../support/screenshots'

async function findPromotionPath(
  backend: Backend,
  owner: Account,
  status: string,
): Promise<string> {
  const { items } = await backend.callAsOwner(owner, 'GET', '/promotions')
  return `/promotions/${items.find((item: { status: string }) => item.status === status).id}`
}

captureScreen('promotions', '/promotions')
captureScreen('promotion-form', '/promotions/new')
captureScreen('promotion', (backend, owner) => findPromotionPath(backend, owner, 'live'), {
  hasNoEmptyState: true,
})

test('promotion-review', async ({ app, page, backend, demoOwner }) => {
  await app.openAs(demoOwner, await findPromotionPath(backend, demoOwner, 'rejected'))
  await saveScreenshot(page, 'promotion-rejected')
  await app.open(await findPromotionPath(backend, demoOwner, 'pending_review'))
  await app.getButton('Cancel promotion').click()
  await saveScreenshot(page, 'promotion-cancel')
})

test('promotion-form-steps', async ({ app, page, backend }) => {
  const account = await backend.createAgency({ balanceIdr: 1_000_000 })
  await page.route(`${backend.addresses.apiUrl}/wallet`, (route) =>
    route.fulfill({ json: { balanceIdr: 1_000_000, owedIdr: 720_000 } }),
  )
  await app.openAs(account, '/promotions/new')
  await app.getButton('Submit for review').click()
  await saveScreenshot(page, 'promotion-form-invalid')

  await app.getField('Title').fill('Open audition 2027')
  await app.getField('Target link').fill('https://example.com/audition')
  await app.getButton('Generate with AI').click()
  await page.screenshot({ path: 'screenshots/promotion-form-generating.png' })
  await expect(app.getButton('Regenerate')).toBeEnabled()
  await saveScreenshot(page, 'promotion-form-generated')
  await app.getField('Title').fill('Open audition for singers and dancers 2027')
  await saveScreenshot(page, 'promotion-form-outdated-banner')
  await app.getButton('Submit for review').click()
  await saveScreenshot(page, 'promotion-form-pin')
})

test('banners-page', async ({ page, backend }) => {
  await page.goto(`${backend.addresses.apiUrl}/banners`)
  await saveScreenshot(page, 'banners-page-phone')
  await page.setViewportSize({ width: 1280, height: 800 })
  await saveScreenshot(page, 'banners-page-desktop')
})

test('banner-carousel', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner)
  await page.getByRole('link', { name: /^Open audition/ }).scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'banner-carousel')
})
