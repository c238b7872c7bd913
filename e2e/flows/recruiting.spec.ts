import { randomUUID } from 'node:crypto'
import { expect, test } from '../support/fixtures'

const AGENCY_NAME = '<b>Senja</b> & "Kawan-kawan" Entertainment'

for (const width of [320, 1280]) {
  test(`a visitor applies at ${width} px without JavaScript and reaches the owner`, async ({
    app,
    backend,
    browser,
  }) => {
    const owner = await backend.createAgency({ name: AGENCY_NAME })
    const { referralUrl, referralCode } = await backend.callAsOwner(owner, 'GET', '/website')
    const visitor = await browser.newPage({
      viewport: { width, height: 800 },
      javaScriptEnabled: false,
    })
    const failedUrls: string[] = []
    const fontUrls: string[] = []
    visitor.on('requestfailed', (request) => failedUrls.push(request.url()))
    visitor.on('response', (response) => {
      if (response.ok() && response.url().endsWith('.woff2')) fontUrls.push(response.url())
    })

    await visitor.goto(referralUrl, { waitUntil: 'networkidle' })
    await expect(visitor.getByRole('heading', { level: 1 })).toHaveText(AGENCY_NAME)
    await expect(visitor.getByText(referralCode)).toBeVisible()
    expect(await visitor.evaluate(() => document.documentElement.scrollWidth)).toBe(width)
    expect(fontUrls).toHaveLength(3)
    expect(failedUrls).toEqual([])

    await visitor.getByLabel('Your name').fill('Sari Dewi')
    await visitor.getByLabel('Streaming username').fill('@sari.d')
    await visitor.getByLabel('WhatsApp number').fill('12')
    await visitor.getByRole('button', { name: 'Send application' }).click()
    await expect(visitor.getByText('Enter a number such as')).toBeInViewport()
    await visitor.getByLabel('WhatsApp number').fill('0800 0000 0001')
    await visitor.getByRole('button', { name: 'Send application' }).click()
    await expect(visitor.getByText('Application sent')).toBeInViewport()
    await visitor.close()

    await app.openAs(owner, '/share')
    await app.getButton('1 application, 1 through your referral link').click()
    await expect(app.getText('+6280000000001')).toBeVisible()
    await app.getButton('Delete the application of Sari Dewi').click()
    await app.getButton('Delete').click()
    await expect(app.getText('No applications yet')).toBeVisible()
  })
}

test("the owner's introduction appears on the website", async ({ app, backend, page }) => {
  const owner = await backend.createAgency()
  await app.openAs(owner, '/share')
  await app.getButton(/^Website settings/).click()
  await app.getField('Introduction').fill('We coach singers.')
  await app.getButton('Save').click()
  await expect(app.getText('Website updated.')).toBeVisible()
  const popup = page.waitForEvent('popup')
  await app.getButton('Open the website').click()
  await expect((await popup).getByText('We coach singers.')).toBeVisible()
})

test('a prospect is found, invited and listed as invited', async ({ app, backend, page }) => {
  await backend.callPlatform('PUT', `/prospects/${randomUUID()}`, {
    handle: 'zulfa77',
    contact: 'zulfa77@example.com',
    category: 'comedy',
    followerCount: 24_000,
    city: 'Ambon',
  })
  await app.openAs(await backend.createAgency(), '/talent')
  await app.getField('Search by city or visible letters').fill('ambon')
  await app.getField('Category').selectOption('Music')
  await expect(app.getText('No creator matches')).toBeVisible()
  await app.getField('Category').selectOption('Comedy')
  await app.getButton('Invite zu***7').click()
  await expect(app.getButton('Invite zu***7')).toBeHidden()
  await page.getByRole('tab', { name: 'Invited' }).click()
  await expect(app.getText('zu***7')).toBeVisible()
})
