import type { Account, Backend } from '../support/backend'
import { test } from '../support/fixtures'
import { captureScreen, saveScreenshot } from '../support/screenshots'

async function getEventPath(
  backend: Backend,
  account: Account,
  status = 'running',
): Promise<string> {
  const { items } = await backend.callAsOwner(account, 'GET', `/events?status=${status}`)
  return `/events/${items[0].id}`
}

captureScreen('events', '/events')
captureScreen('event-live', getEventPath, { hasNoEmptyState: true })

test('event-states', async ({ app, page, backend, demoOwner }) => {
  test.slow()
  await app.openAs(demoOwner, await getEventPath(backend, demoOwner, 'finished'))
  await saveScreenshot(page, 'event-finished')
  await app.openAs(demoOwner, await getEventPath(backend, demoOwner, 'scheduled'))
  await saveScreenshot(page, 'event-scheduled')
  await app.getButton('Cancel event').click()
  await saveScreenshot(page, 'event-cancel')
  await app.openAs(demoOwner, await getEventPath(backend, demoOwner), { theme: 'dark' })
  await app.getButton('Full ranking').waitFor()
  await backend.runSimulatorAction('send-activity', { count: '150' })
  await app
    .getButton(/, up \d+$/)
    .first()
    .waitFor()
  await saveScreenshot(page, 'event-moving')
  await app.getButton('Full ranking').click()
  await saveScreenshot(page, 'event-ranking')
})

test('event-form', async ({ app, page, backend, demoOwner }) => {
  await app.openAs(demoOwner, '/events/new')
  await app.getButton('Add a prize').click()
  await app.getButton('Create event').click()
  await saveScreenshot(page, 'event-form-errors')
  await page.setViewportSize({ width: 320, height: 844 })
  const path = await getEventPath(backend, demoOwner, 'scheduled')
  await app.openAs(demoOwner, `${path}/edit`, { language: 'id' })
  await saveScreenshot(page, 'event-form-indonesian-320')
})
