import type { AppDriver } from '../support/app-driver'
import { expect, test } from '../support/fixtures'

const FORM_PATH = '/promotions/new?title=Open%20audition'

async function submitForm(app: AppDriver): Promise<void> {
  await app.getField('Target link').fill('https://example.com/audition')
  await app.getButton('Submit for review').click()
  await app.enterPin()
  await expect(app.getText('In review')).toBeVisible()
}

/** Uploads a screenshot of the given size, so that the test needs no image file. */
async function uploadImage(app: AppDriver, width: number, height: number): Promise<void> {
  const imagePage = await app.page.context().newPage()
  await imagePage.setViewportSize({ width, height })
  const buffer = await imagePage.screenshot({ scale: 'css' })
  await imagePage.close()
  const fileChooser = app.page.waitForEvent('filechooser')
  await app.getButton('Upload').click()
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer })
}

test('a generated banner is paid for, approved and shown on the web', async ({
  app,
  page,
  backend,
}) => {
  await app.openAs(await backend.createAgency({ balanceIdr: 1_000_000 }), '/promotions')
  await app.getButton('Create a promotion').click()
  await app.getField('Title').fill('<b>Audition</b> & more')
  await app.getButton('Generate with AI').click()
  await expect(app.getButton('Regenerate')).toBeEnabled()
  await submitForm(app)

  await backend.runSimulatorAction('approve-promotion')
  await expect(async () => {
    await page.goto(`${backend.addresses.apiUrl}/banners`)
    await expect(page.getByRole('heading', { name: '<b>Audition</b> & more' })).toBeVisible({
      timeout: 500,
    })
  }).toPass()
  await expect(page.locator('img').first()).toHaveJSProperty('naturalWidth', 1200)
})

test('an uploaded banner is checked, submitted, cancelled and refunded', async ({
  app,
  backend,
}) => {
  const account = await backend.createAgency({ balanceIdr: 700_000 })
  await app.openAs(account, FORM_PATH)
  await uploadImage(app, 800, 600)
  await expect(app.getText(/^This image is 800 × 600 pixels/)).toBeVisible()
  await uploadImage(app, 1600, 1200)
  await expect(app.page.getByRole('img', { name: 'Banner preview' })).toBeVisible()
  await submitForm(app)

  await app.getButton('Cancel promotion').click()
  await app.getButton('Cancel and refund').click()
  await expect(app.getText('7 days · Rp 700.000 refunded')).toBeVisible()
  expect((await backend.callAsOwner(account, 'GET', '/wallet')).balanceIdr).toBe(700_000)
})

test("a banner arrives although the model takes longer than the app's timeout", async ({
  app,
  backend,
}) => {
  test.slow()
  await app.openAs(await backend.createAgency(), '/promotions/new?title=%5Bslow%5D')
  await app.getButton('Generate with AI').click()
  await expect(app.getText(/^Drawing your banner/)).toBeVisible()
  await expect(app.getButton('Regenerate')).toBeEnabled({ timeout: 60_000 })
})

test('a shortfall blocks submitting and leads to a top-up of that amount', async ({
  app,
  backend,
}) => {
  await app.openAs(await backend.createAgency({ balanceIdr: 250_000 }), FORM_PATH)
  await expect(app.getText('Your balance is Rp 450.000 short.')).toBeVisible()
  await expect(app.getButton('Submit for review')).toBeDisabled()
  await app.getButton('Top up').click()
  await expect(app.getField('Amount')).toHaveValue('450.000')
})
