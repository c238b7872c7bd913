import type { Account, Backend } from '../support/backend'
import { expect, test } from '../support/fixtures'
import {
  chooseReportFile,
  createCsv,
  createPreview,
  downloadSampleReport,
  getLastMonth,
  LEVEL_1,
} from '../support/reports'
import { captureScreen, saveScreenshot } from '../support/screenshots'

const LONG_HANDLE = 'raden.ayu.kusumaningtyas_official_live88'

async function getSamplePath(backend: Backend, owner: Account): Promise<string> {
  const sample = await downloadSampleReport(backend)
  return `/reports/${await createPreview(backend, owner, sample, 'Creator data.xlsx')}`
}

const captureSampleScreen = (name: string, suffix: string): void =>
  captureScreen(name, async (backend, owner) => (await getSamplePath(backend, owner)) + suffix, {
    hasNoEmptyState: true,
  })

captureScreen('import', '/import', { hasNoEmptyState: true })
captureScreen('import-history', '/reports')
captureSampleScreen('import-preview', '')
captureSampleScreen('import-changes', '/changes')
captureSampleScreen('import-columns', '/columns')
captureSampleScreen('import-link-creator', '/rows/5?handle=tiara_new')

test('import-upload', async ({ app, page, backend, demoOwner }) => {
  await app.openAs(demoOwner, `/import?month=${getLastMonth(demoOwner)}`)
  await chooseReportFile(app, 'Data Month,handle,diamonds,hours\n202503,dinda,1,1')
  await expect(app.getButton('Import as March 2025')).toBeVisible()
  await saveScreenshot(page, 'import-refused')
  await backend.runSimulatorAction('set-fault', { kind: 'delay', match: '/reports' })
  await app.getButton('Import as March 2025').click()
  await expect(app.getButton('Cancel upload')).toBeVisible()
  await page.screenshot({ path: 'screenshots/import-uploading.png' })
})

test('import-first', async ({ app, page, backend }) => {
  await app.openAs(await backend.createAgency(), '/import')
  await chooseReportFile(app, 'Talent,Gifts,Time on air\ndinda,100,90')
  await expect(app.getButton('Use these columns')).toBeVisible()
  await saveScreenshot(page, 'import-columns-missing')
  await app.getButton('Back').click()
  await chooseReportFile(
    app,
    createCsv(
      `${LONG_HANDLE},2000000000,700,28`,
      'raka_p,banyak,3,1',
      'yoga.w,900,3,1',
      'yoga.w,5,3,1',
    ),
  )
  await expect(app.getButton('Add all')).toBeVisible()
  await saveScreenshot(page, 'import-preview-new-agency')
  await app.getButton('Add all').click()
  await app.getButton('Confirm and calculate').click()
  await saveScreenshot(page, 'import-confirm')
})

test('import-resolve', async ({ app, page, backend, demoOwner }) => {
  await app.openAs(demoOwner, await getSamplePath(backend, demoOwner))
  await app
    .getButton(/Not in your agency/)
    .first()
    .click()
  await saveScreenshot(page, 'import-resolve-row')
})

test('import-overpaid', async ({ app, page, backend }) => {
  const owner = await backend.createAgency({ balanceIdr: 5_000_000 })
  const creatorId = await backend.createCreator(owner, 'dinda.ayu', 'Dinda Ayu')
  const month = getLastMonth(owner)
  await backend.importReport(
    owner,
    month,
    createCsv('dinda.ayu,50000,9,3', `${LONG_HANDLE},900,3,1`),
  )
  const withdrawal = { creatorId, amountIdr: 2_500_000, bankLabel: 'BCA •••• 4471' }
  await backend.callPlatform('PUT', `/withdrawals/${creatorId}`, withdrawal)
  await backend.callWithPin(owner, 'POST', `/withdrawals/${creatorId}/approve`)
  await backend.callWithPin(owner, 'PUT', '/bonus-levels', { levels: [LEVEL_1] })
  const id = await createPreview(backend, owner, createCsv('dinda.ayu,30000,9,3'))
  await app.openAs(owner, `/reports/${id}/changes`)
  await saveScreenshot(page, 'import-changes-overpaid')
})

test('import-version', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, '/recap')
  await app.getButton('Import history').scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'import-month-actions')
  await app.getButton('Import history').click()
  await app
    .getButton(/^Version 1, Imported/)
    .first()
    .click()
  await saveScreenshot(page, 'import-history-version')
})
