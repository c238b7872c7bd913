import { randomUUID } from 'node:crypto'
import { expect, test } from '../support/fixtures'

test('acceptance 12: tapping a withdrawal push opens that withdrawal', async ({
  app,
  page,
  backend,
}) => {
  const account = await backend.createAgency()
  const creatorId = await backend.createCreator(account, 'sekar.n', 'Sekar Ningrum')
  await app.openAs(account, '/settings')
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/push-device') && response.request().method() === 'PUT',
  )
  await app.getButton('Turn on').click()
  await registration

  const withdrawalId = randomUUID()
  await backend.callPlatform('PUT', `/withdrawals/${withdrawalId}`, {
    creatorId,
    amountIdr: 1_250_000,
    bankLabel: 'BCA •••• 4471',
  })
  await app.getButton('Open').click()

  await expect(page).toHaveURL(new RegExp(`/withdrawals/${withdrawalId}$`))
  await expect(app.getText('Sekar Ningrum')).toBeVisible()
  await expect(app.getText('Rp 1.250.000').first()).toBeVisible()
})

test('news arrives in the open inbox, opens in full and is marked read', async ({
  app,
  page,
  backend,
}) => {
  const account = await backend.createAgency()
  await app.openAs(account, '/notifications')
  await expect(app.getText('No notifications yet')).toBeVisible()
  for (const title of ['Weekend payouts', 'New guidelines']) {
    await backend.runSimulatorAction('send-news', {
      agencyId: account.agencyId,
      title,
      body: 'Details.',
    })
  }

  await app.getButton(/^Unread, Weekend payouts/).click()
  await expect(page.getByRole('heading', { name: 'Weekend payouts' })).toBeVisible()
  await app.getButton('Back').click()
  await expect(app.getButton(/^Weekend payouts/)).toBeVisible()
  await expect(app.getButton(/^Unread, New guidelines/)).toBeVisible()

  await app.getButton('Mark all read').click()
  await page.getByRole('radio', { name: 'Unread' }).click()
  await expect(app.getText("You're all caught up")).toBeVisible()

  await app.getButton('Open menu').click()
  await backend.runSimulatorAction('send-news', { agencyId: account.agencyId })
  await expect(page.getByRole('menuitem', { name: 'Notifications, 1' })).toBeVisible()
})

test('a session that the server ends leads to Sign in', async ({ app, page, backend }) => {
  const account = await backend.createAgency()
  const connection = page.waitForEvent('websocket')
  await app.openAs(account, '/settings')
  await connection
  await backend.callAsOwner(account, 'POST', '/auth/logout')
  await expect(app.getButton('Sign in')).toBeVisible()
})
