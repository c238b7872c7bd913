import { expect, test } from '../support/fixtures'
import { captureScreen, saveScreenshot } from '../support/screenshots'

captureScreen('bonus-levels', '/bonus-levels')
captureScreen('insight-list', '/creators?insight=near_level')

test('insight-kinds', async ({ app, page, backend, demoOwner }) => {
  for (const kind of ['declining', 'stopped', 'rising', 'top_earner']) {
    await app.openAs(demoOwner, `/creators?insight=${kind}`)
    await saveScreenshot(page, `insight-${kind}`)
  }
  const { items } = await backend.callAsOwner(
    demoOwner,
    'GET',
    '/insights/creators?kind=top_earner',
  )
  await app.openAs(demoOwner, `/creators/${items[0].creatorId}`)
  await app.getText('Top five').scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'insight-profile')
})

test('bonus-levels-editing', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, '/bonus-levels')
  await app.getField('Diamonds, level 1').fill('6000')
  await expect(app.getText(/^Difference in/)).toBeVisible()
  await expect(app.getText(/creators, was/)).toBeVisible()
  await saveScreenshot(page, 'bonus-levels-editing')
  await page.setViewportSize({ width: 320, height: 640 })
  await app.getField('Bonus, level 1').fill('999999999999')
  await app.getField('Valid days, level 1').fill('40')
  await app.getButton('Save levels').click()
  await saveScreenshot(page, 'bonus-levels-invalid')
})

test('pin-sheet', async ({ app, page, backend }) => {
  await app.openAs(await backend.createAgency(), '/bonus-levels')
  await app.getButton('Add the first level').click()
  await app.getField('Diamonds, level 1').fill('10000')
  await app.getField('Hours, level 1').fill('20')
  await app.getField('Bonus, level 1').fill('200000')
  await expect(app.getText(/^Import a report to see/)).toBeVisible()
  await saveScreenshot(page, 'bonus-levels-first')
  await app.getButton('Save levels').click()
  for (const triesLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await app.enterPin('000000')
    await expect(app.getText(`Wrong PIN. ${triesLeft} left.`)).toBeVisible()
    if (triesLeft === '3 tries') await saveScreenshot(page, 'pin-sheet-tries-left')
  }
  await app.enterPin('000000')
  await expect(app.getText(/^PIN entry is locked/)).toBeVisible()
  await saveScreenshot(page, 'pin-sheet-locked')
})
