import type { AppDriver } from '../support/app-driver'
import type { Account, Backend } from '../support/backend'
import { expect, test } from '../support/fixtures'

const LEVEL_1 = { level: 1, minDiamonds: 10_000, minHours: 20, bonusIdr: 200_000 }
const REPORT = 'handle,diamonds,hours,valid days\ndinda,12000,25,10\nraka,9400,25,10'

async function createImportedAgency(backend: Backend): Promise<Account> {
  const account = await backend.createAgency()
  await backend.callWithPin(account, 'PUT', '/bonus-levels', { levels: [LEVEL_1] })
  await backend.importReport(account, '2025-06', REPORT)
  return account
}

async function askQuestion(app: AppDriver, text: string): Promise<void> {
  await app.getField('Ask about your agency').fill(text)
  await app.getButton('Send').click()
}

test('acceptance 11: Summarise saves a bullet list of action points to the thread', async ({
  app,
  page,
  backend,
}) => {
  const account = await createImportedAgency(backend)
  await app.openAs(account, '/assistant')
  await askQuestion(app, 'Who should I call?')
  await expect(app.getText(/who needs 600 diamonds for level 1/)).toBeVisible()
  await app.getButton('Campaign ideas').click()
  await expect(app.getText(/^Stand-in answer/)).toHaveCount(2)

  await app.getButton('Summarise').click()

  await expect(app.getButton('Copy')).toBeVisible()
  const [{ id }] = (await backend.callAsOwner(account, 'GET', '/ai/threads')).items
  const thread = await backend.callAsOwner(account, 'GET', `/ai/threads/${id}`)
  expect(thread.messages).toHaveLength(5)
  expect(thread.summary).toMatch(/^- .+(\n- .+)+$/)
  await page.reload()
  await expect(app.getText('Action points')).toBeVisible()
})

test('a reply is stopped, retried, and continues after a restart', async ({
  app,
  page,
  backend,
}) => {
  await app.openAs(await backend.createAgency(), '/assistant')
  await askQuestion(app, 'Hello #slow')
  await expect(app.getText('Writing…')).toBeVisible()

  await app.getButton('Stop').click()
  await expect(app.getText('Stopped before the end.')).toBeVisible()
  await app.getButton('Try again').click()
  await expect(app.getButton('Stop')).toBeVisible()
  await page.reload()

  await expect(app.getText(/so that creators have a target/)).toBeVisible({ timeout: 30_000 })
})

test('deleting the open chat returns to a new one', async ({ app, backend }) => {
  await app.openAs(await backend.createAgency(), '/assistant')
  await askQuestion(app, 'Hello')
  await expect(app.getButton('Summarise')).toBeEnabled()

  await app.getButton('Past chats').click()
  await app.getButton('Delete “Hello”').click()
  await app.getButton('Delete chat').click()
  await expect(app.getText('No chats yet')).toBeVisible()
  await app.getButton('Back').click()

  await expect(app.getText('Advice from your own numbers')).toBeVisible()
})
