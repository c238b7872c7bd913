import type { Account, Backend } from '../support/backend'
import { expect, test } from '../support/fixtures'
import { captureScreen, saveScreenshot } from '../support/screenshots'

async function getThreadPath(backend: Backend, owner: Account): Promise<string> {
  const { items } = await backend.callAsOwner(owner, 'GET', '/ai/threads')
  return `/assistant?threadId=${items[0].id}`
}

captureScreen('assistant', '/assistant', { hasNoEmptyState: true })
captureScreen('assistant-chat', getThreadPath, { hasNoEmptyState: true })
captureScreen('assistant-chats', '/assistant/chats')

test('assistant-replies', async ({ app, page, backend }) => {
  await app.openAs(await backend.createAgency(), '/assistant')
  await app.getField('Ask about your agency').fill('Which campaign? #interrupt')
  await app.getButton('Send').click()
  await expect(app.getButton('Try again')).toBeVisible()
  await saveScreenshot(page, 'assistant-failed')
  await app.getField('Ask about your agency').fill('Who should I recruit? #slow')
  await app.getButton('Send').click()
  await expect(app.getText(/Invite five/)).toBeVisible()
  await saveScreenshot(page, 'assistant-generating')
  await app.getButton('Stop').click()
  await app.getButton('Past chats').click()
  await app.getButton(/^Delete “/).click()
  await saveScreenshot(page, 'assistant-delete')
})

test('assistant-not-configured', async ({ app, page, backend, demoOwner }) => {
  await page.route(`${backend.addresses.apiUrl}/ai/status`, (route) =>
    route.fulfill({ json: { isConfigured: false } }),
  )
  await app.openAs(demoOwner, '/assistant')
  await expect(app.getText(/^Top five bring/)).toBeVisible()
  await saveScreenshot(page, 'assistant-not-configured')
})
