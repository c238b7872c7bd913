import { randomUUID } from 'node:crypto'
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
captureScreen(
  'event-ranking',
  async (backend, owner) => `${await getEventPath(backend, owner)}/ranking`,
  { hasNoEmptyState: true },
)
captureScreen(
  'event-edit',
  async (backend, owner) => `${await getEventPath(backend, owner, 'scheduled')}/edit`,
  { hasNoEmptyState: true },
)

test('event-states', async ({ app, page, backend, demoOwner }) => {
  test.slow()
  await app.openAs(demoOwner, await getEventPath(backend, demoOwner, 'finished'))
  await saveScreenshot(page, 'event-finished')
  await app.openAs(demoOwner, await getEventPath(backend, demoOwner, 'scheduled'))
  await saveScreenshot(page, 'event-scheduled')
  await app.getButton('Cancel event').click()
  await saveScreenshot(page, 'event-cancel')
  await app.openAs(demoOwner, '/events?status=scheduled')
  await saveScreenshot(page, 'events-scheduled')
  await app.openAs(demoOwner, await getEventPath(backend, demoOwner), { theme: 'dark' })
  await app.getButton('Full ranking').waitFor()
  await backend.runSimulatorAction('send-activity', { count: '150' })
  await app
    .getButton(/, up \d+$/)
    .first()
    .waitFor()
  await saveScreenshot(page, 'event-moving')
})

test('event-form', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, '/events/new')
  await app.getField('Ends').fill('2020-01-01T00:00')
  await app.getButton('Add a prize').click()
  await app.getField('Rank').last().fill('1')
  await app.getButton('Create event').click()
  await saveScreenshot(page, 'event-form-errors')
})

test('event-long', async ({ app, page, backend }) => {
  const owner = await backend.createAgency()
  const prize = 'Paket lengkap studio siaran dan mikrofon'
  const { id, startAt } = await backend.callAsOwner(owner, 'POST', '/events', {
    name: 'Pertarungan Akhir Pekan Bintang Nusantara',
    metric: 'diamonds',
    startAt: new Date(),
    endAt: new Date(Date.now() + 3_600_000),
    prizes: [1, 2, 3, 4].map((rank) => ({ rank, prize })),
  })
  await page.setViewportSize({ width: 320, height: 844 })
  await app.openAs(owner, `/events/${id}`, { language: 'id' })
  await saveScreenshot(page, 'event-long-empty')

  const displayName = 'Ni Luh Putu Ayu Kusumawardhani Saraswati'
  for (const index of [0, 1, 2, 3, 4]) {
    const creatorId = await backend.createCreator(owner, `kusumawardhani_${index}`, displayName)
    await backend.callPlatform('POST', '/live-activities', {
      activities: [
        { id: randomUUID(), creatorId, occurredAt: startAt, diamonds: 99_999_999 - index },
      ],
    })
  }
  await app.getButton(/^Peringkat 5/).waitFor()
  await saveScreenshot(page, 'event-long')
  await app.open('/events')
  await saveScreenshot(page, 'events-long')
})
