import type { Account, Backend } from '../support/backend'
import { test } from '../support/fixtures'
import { createCsv, createPreview, LEVEL_1 } from '../support/reports'
import { saveScreenshot } from '../support/screenshots'

const MONTH = '2025-06'
const LEVEL_2 = { level: 2, minDiamonds: 40_000, minHours: 40, minValidDays: 12, bonusIdr: 600_000 }
const FULL_REPORT = createCsv('ayu,31000,45,16', 'raka,52000,61,20', 'dinda,24000,30,12')
const PARTIAL_REPORT = createCsv('ayu,18250,19.3,7', 'raka,38200,41,9', 'dinda,2100,4,2')

/** Creates an agency with a full May and the first 11 days of June. The demo agency has no such month. */
async function createProvisionalAgency(
  backend: Backend,
): Promise<{ account: Account; creatorId: string }> {
  const account = await backend.createAgency({ balanceIdr: 12_500_000 })
  await backend.callWithPin(account, 'PUT', '/bonus-levels', { levels: [LEVEL_1, LEVEL_2] })
  await backend.createCreator(account, 'ayu', 'Ni Luh Putu Ayu Kusumawardhani Saraswati')
  await backend.createCreator(account, 'dinda', 'Dinda Ayu')
  const creatorId = await backend.createCreator(account, 'raka', 'Raka Pratama')
  await backend.runSimulatorAction('set-clock', { instant: `${MONTH}-11T05:00:00Z` })
  await backend.importReport(account, '2025-05', FULL_REPORT)
  await backend.importReport(account, MONTH, PARTIAL_REPORT)
  return { account: await backend.logIn(account.email), creatorId }
}

test('provisional', async ({ app, page, backend }) => {
  test.slow()
  const { account, creatorId } = await createProvisionalAgency(backend)
  const csv = 'Data Month,handle,diamonds,hours,valid days\n202506,raka,40100,43,10'
  const previewId = await createPreview(backend, account, csv)
  const paths = {
    home: '/',
    recap: '/recap',
    'creator-bonus': `/recap/${MONTH}/creators/${creatorId}`,
    creators: '/creators',
    'on-pace': '/creators?insight=on_pace',
    'creator-profile': `/creators/${creatorId}`,
    'pay-bonuses': `/pay-bonuses/${MONTH}`,
    'import-preview': `/reports/${previewId}`,
    'import-changes': `/reports/${previewId}/changes`,
    'import-history': '/reports',
  }
  const variants = [
    { suffix: 'full', width: 390, preferences: {} },
    { suffix: 'indonesian-dark-320', width: 320, preferences: { language: 'id', theme: 'dark' } },
  ]
  for (const { suffix, width, preferences } of variants) {
    await page.setViewportSize({ width, height: 844 })
    for (const [name, path] of Object.entries(paths)) {
      await app.openAs(account, path, preferences)
      await saveScreenshot(page, `provisional-${name}-${suffix}`)
    }
  }
})
