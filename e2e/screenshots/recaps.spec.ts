import { randomUUID } from 'node:crypto'
import { shiftMonth } from '../../src/lib/dates'
import type { Account, Backend } from '../support/backend'
import { test } from '../support/fixtures'
import { getLastMonth } from '../support/reports'
import { captureScreen, saveScreenshot } from '../support/screenshots'

async function getSampleCreatorId(backend: Backend, account: Account): Promise<string> {
  const { items } = await backend.callAsOwner(
    account,
    'GET',
    `/recaps/${getLastMonth(account)}/creators`,
  )
  return items[3].creatorId
}

captureScreen('recap', async (_backend, account) => `/recap/${getLastMonth(account)}`)
captureScreen('creators', '/creators')
captureScreen(
  'creator-bonus',
  async (backend, account) =>
    `/recap/${getLastMonth(account)}/creators/${await getSampleCreatorId(backend, account)}`,
  { hasNoEmptyState: true },
)
captureScreen(
  'creator-profile',
  async (backend, account) => `/creators/${await getSampleCreatorId(backend, account)}`,
  { hasNoEmptyState: true },
)

test('recap-states', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, `/recap/${shiftMonth(getLastMonth(demoOwner), -6)}`)
  await saveScreenshot(page, 'recap-already-paid')
  await app.getButton('Search creators').click()
  await app.getField('Search creators').fill('ayu')
  await saveScreenshot(page, 'recap-search')
  await app.getField('Search creators').fill('zzz')
  await saveScreenshot(page, 'recap-no-match')
})

test('creators-states', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, '/creators?insight=top_earner')
  await saveScreenshot(page, 'creators-insight')
  await page.getByRole('tab', { name: /^Inactive/ }).click()
  await saveScreenshot(page, 'creators-inactive')
  await app.getButton(/^Turn (off|on)$/).click()
  await saveScreenshot(page, 'creators-inactive-ugc')
})

test('creator-profile-states', async ({ app, page, backend, demoOwner }) => {
  await app.openAs(demoOwner, `/creators/${await getSampleCreatorId(backend, demoOwner)}`)
  await app.getButton(/^Add violation/).scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'creator-profile-manage')
  await app.getButton(/^Mark inactive/).click()
  await saveScreenshot(page, 'creator-profile-mark-inactive')
})

test('creator-profile-overpaid', async ({ app, page, backend }) => {
  const account = await backend.createAgency({ balanceIdr: 5_000_000 })
  const creatorId = await backend.createCreator(account, 'sekar.n', 'Sekar Ningrum')
  await app.openAs(account, `/creators/${creatorId}`)
  await saveScreenshot(page, 'creator-profile-empty')

  const importDiamonds = (diamonds: number): Promise<void> =>
    backend.importReport(
      account,
      getLastMonth(account),
      `handle,diamonds,hours\nsekar.n,${diamonds},30`,
    )
  const path = `/withdrawals/${randomUUID()}`
  await importDiamonds(50_000)
  await backend.callPlatform('PUT', path, {
    creatorId,
    amountIdr: 3_000_000,
    bankLabel: 'BRI •••• 7710',
  })
  await backend.callWithPin(account, 'POST', `${path}/approve`)
  await importDiamonds(20_000)
  await app.openAs(account, `/creators/${creatorId}`)
  await saveScreenshot(page, 'creator-profile-overpaid')
})

test('recap-long-content', async ({ app, page, backend }) => {
  const account = await backend.createAgency()
  const month = account.owner.agency.currentMonth
  const handle = 'kusumawardhani.prameswari.live'
  const creatorId = await backend.createCreator(
    account,
    handle,
    'Raden Ajeng Kusumawardhani Prameswarini',
  )
  await backend.callWithPin(account, 'PUT', '/bonus-levels', {
    levels: [{ level: 1, minDiamonds: 10_000, minHours: 10, bonusIdr: 99_999_999 }],
  })
  await backend.importReport(account, month, `handle,diamonds,hours\n${handle},99999999,12`)
  await page.setViewportSize({ width: 320, height: 844 })
  const paths = {
    recap: '/recap',
    'creator-bonus': `/recap/${month}/creators/${creatorId}`,
    creators: '/creators',
    'creator-profile': `/creators/${creatorId}`,
  }
  for (const [name, path] of Object.entries(paths)) {
    await app.openAs(account, path)
    await saveScreenshot(page, `${name}-long-provisional-320`)
  }
})

test('creator-picker', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, '/violations/new')
  await app.getButton(/Choose a creator/).click()
  await saveScreenshot(page, 'creator-picker')
  await app.getField('Search creators').fill('dinda')
  await saveScreenshot(page, 'creator-picker-search')
})
