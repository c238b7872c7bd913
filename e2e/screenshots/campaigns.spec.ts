import { randomUUID } from 'node:crypto'
import type { Account, Backend } from '../support/backend'
import { test } from '../support/fixtures'
import { captureScreen, saveScreenshot } from '../support/screenshots'

async function getNewestPath(backend: Backend, owner: Account, status: string): Promise<string> {
  const { items } = await backend.callAsOwner(owner, 'GET', `/campaigns?status=${status}`)
  return `/${status === 'draft' ? 'campaign-form' : 'campaigns'}/${items[0].id}`
}

captureScreen('campaigns', '/campaigns')
captureScreen('campaign-detail', (backend, owner) => getNewestPath(backend, owner, 'published'), {
  hasNoEmptyState: true,
})
captureScreen('campaign-draft', (backend, owner) => getNewestPath(backend, owner, 'draft'), {
  hasNoEmptyState: true,
})

test('campaign-form', async ({ app, page, backend }) => {
  await app.openAs(await backend.createAgency({ balanceIdr: 1_000_000 }), '/campaign-form')
  await app.getButton('Publish').click()
  await saveScreenshot(page, 'campaign-form-invalid')
  await app.getField('Title').fill('Best moments of January')
  await app.getField('Brief').fill('Cut a 30-second highlight and tag us.')
  await app.getField('Reward per approval').fill('50000')
  await app.getField('Quota').fill('30')
  await app.getButton('Top up').waitFor()
  await saveScreenshot(page, 'campaign-form-blocked')
  await app.getField('Reward per approval').fill('999999999999999')
  await app.getText('That amount is above the limit.').waitFor()
  await saveScreenshot(page, 'campaign-form-above-limit')
  await app.getField('Reward per approval').fill('50000')
  await app.getField('Quota').fill('18')
  await app.getButton('Publish').click()
  await saveScreenshot(page, 'campaign-form-pin')
})

test('campaign-review', async ({ app, page, backend, demoOwner }) => {
  await app.openAs(demoOwner, await getNewestPath(backend, demoOwner, 'published'))
  await app.getButton('Details').click()
  await saveScreenshot(page, 'campaign-brief')
  await page.keyboard.press('Escape')
  await app.getButton('Select all').click()
  await saveScreenshot(page, 'campaign-selection')
  await app.getButton(/^Reject \d/).click()
  await saveScreenshot(page, 'campaign-reject')
})

test('campaign-closed', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, '/campaigns?status=draft')
  await saveScreenshot(page, 'campaigns-drafts')
  await page.getByRole('tab', { name: 'Closed' }).click()
  await saveScreenshot(page, 'campaigns-closed')
  await app.getButton(/refunded/).click()
  await page.getByRole('tab', { name: /^Rejected/ }).click()
  await saveScreenshot(page, 'campaign-closed')
})

test('campaign-long', async ({ app, page, backend }) => {
  const owner = await backend.createAgency({ balanceIdr: 2e12 })
  const { id, totalIdr } = await backend.callAsOwner(owner, 'POST', '/campaigns', {
    type: 'comment',
    title: 'Masukan untuk studio baru kami di Bandung Selatan',
    brief: 'Tulis satu komentar.',
    rewardIdr: 999_999_999_999,
    quota: 1,
    deadline: new Date(Date.now() + 86_400_000),
  })
  await page.setViewportSize({ width: 320, height: 844 })
  await app.openAs(owner, `/campaign-form/${id}`, { language: 'id' })
  await saveScreenshot(page, 'campaign-long-draft')

  await backend.callWithPin(owner, 'POST', `/campaigns/${id}/publish`, { totalIdr })
  await app.openAs(owner, `/campaigns/${id}`, { language: 'id' })
  await saveScreenshot(page, 'campaign-long-empty')

  const displayName = 'Ni Luh Putu Ayu Kusumawardhani Saraswati'
  for (const handle of ['kusumawardhani', 'saraswati']) {
    await backend.callPlatform('PUT', `/submissions/${randomUUID()}`, {
      campaignId: id,
      creatorId: await backend.createCreator(owner, handle, displayName),
      contentUrl: `https://video.example/${handle}`,
    })
  }
  await app.getButton('Pilih semua').click()
  await saveScreenshot(page, 'campaign-long-over-quota')
  await app.open('/campaigns')
  await saveScreenshot(page, 'campaigns-long')
})
