import { createCreatorDataWorkbook } from '../../server/dev/report-files'
import type { AppDriver } from '../support/app-driver'
import { expect, test } from '../support/fixtures'
import { chooseReportFile, createCsv, getLastMonth, LEVEL_1 } from '../support/reports'

const formatRupiah = (amountIdr: number): string => `Rp ${amountIdr.toLocaleString('id-ID')}`

async function confirmFirstImport(app: AppDriver): Promise<void> {
  await app.getButton('Confirm and calculate').click()
  await app.getButton('Import and calculate').click()
  await expect(app.getText('Net to creators')).toBeVisible()
}

async function confirmReplacement(app: AppDriver, buttonLabel: string): Promise<void> {
  await app.getButton(buttonLabel).click()
  await expect(app.getText('Net to creators')).toBeVisible()
}

test('acceptance 4: 12,000 diamonds and 25 h reach L1 with a bonus of Rp 200.000', async ({
  app,
  backend,
}) => {
  const owner = await backend.createAgency()
  await backend.callWithPin(owner, 'PUT', '/bonus-levels', { levels: [LEVEL_1] })
  await backend.createCreator(owner, 'dinda.ayu', 'Dinda Ayu')
  await app.openAs(owner, '/import')
  await chooseReportFile(app, createCsv('dinda.ayu,12000,25,12'))
  await confirmFirstImport(app)

  await app.getButton(/^Dinda Ayu, Level 1/).click()
  await expect(app.getField('Level 1 bonus, +Rp 200.000')).toBeVisible()
})

test('a new owner imports a 2,500-row export, adds its creators and gets a correct recap', async ({
  app,
  backend,
}) => {
  const owner = await backend.createAgency()
  await backend.callWithPin(owner, 'PUT', '/bonus-levels', { levels: [LEVEL_1] })
  const rows = Array.from({ length: 2500 }, (_, index) => ({
    handle: `creator_${index}`,
    externalId: `71${String(index).padStart(16, '0')}1`,
    diamonds: (index * 7919) % 30_000,
    liveMinutes: (index * 131) % 3000,
    validDays: index % 28,
  }))
  // The rate is Rp 75 and the commission 20%, which leaves Rp 60 per diamond.
  const netIdr = rows.reduce((total, { diamonds, liveMinutes }) => {
    const reachesLevel = diamonds >= LEVEL_1.minDiamonds && liveMinutes >= LEVEL_1.minHours * 60
    return total + diamonds * 60 + (reachesLevel ? LEVEL_1.bonusIdr : 0)
  }, 0)
  const workbook = createCreatorDataWorkbook({ month: getLastMonth(owner), rows })

  await app.openAs(owner, '/import')
  await test.step('import', async () => {
    await chooseReportFile(app, workbook, 'Creator data.xlsx')
    await expect(app.getButton('Confirm and calculate')).toBeDisabled()
    expect(await app.getText(/^creator_\d+$/).count()).toBeLessThan(50)
    await app.getButton('Add all').click()
    await confirmFirstImport(app)
  })
  await expect(app.getField(`Net to creators, ${formatRupiah(netIdr)}`)).toBeVisible()
  await expect(app.getText('2.500 creators')).toBeVisible()
})

test('an owner maps unknown columns, then links one row and adds another', async ({
  app,
  page,
  backend,
}) => {
  const owner = await backend.createAgency()
  await backend.createCreator(owner, 'dinda.ayu', 'Dinda Ayu')
  await app.openAs(owner, '/import')
  await chooseReportFile(app, 'Talent,Gifts,Time on air\ndinda_new,100,90\nraka_p,50,30')

  await app.getButton('Use these columns').click()
  await expect(app.getText('Choose a column for this.').first()).toBeVisible()
  await app.getField('Handle').selectOption('Talent')
  await app.getField('Diamonds').selectOption('Gifts')
  await app.getField('Live duration').selectOption('Time on air')
  await page.getByRole('radio', { name: 'Minutes' }).click()
  await app.getButton('Use these columns').click()

  await app.getButton(/^dinda_new, Diamonds 100, Hours 1,5/).click()
  await app.getButton('Link to a creator').click()
  await app.getButton('Dinda Ayu, @dinda.ayu').click()
  await expect(app.getButton(/Counts for @dinda\.ayu/)).toBeVisible()
  await app.getButton(/^raka_p/).click()
  await app.getButton('Add as a new creator').click()
  await expect(app.getField('Net to 2 creators, Rp 9.000')).toBeVisible()
})

test('an owner replaces a month after seeing the changes, then restores it', async ({
  app,
  backend,
}) => {
  const owner = await backend.createAgency()
  await backend.importReport(owner, getLastMonth(owner), createCsv('dinda,100,1,1', 'raka,50,1,1'))
  await app.openAs(owner, '/import')
  await chooseReportFile(app, createCsv('dinda,200,1,1'))
  await app.getButton('Review changes').click()
  await expect(app.getField('Creators who drop out, 1')).toBeVisible()
  await expect(app.getText('+Rp 6.000')).toBeVisible()
  await confirmReplacement(app, 'Replace and calculate')
  await expect(app.getField('Net to creators, Rp 12.000')).toBeVisible()

  await app.getButton('Import history').click()
  await app.getButton(/^Version 1/).click()
  await app.getButton('Restore this version').click()
  await confirmReplacement(app, 'Restore and calculate')
  await expect(app.getField('Net to creators, Rp 9.000')).toBeVisible()
})

test('a month marked as paid with the PIN keeps its levels until the owner chooses', async ({
  app,
  page,
  backend,
}) => {
  const owner = await backend.createAgency()
  await backend.importReport(owner, getLastMonth(owner), createCsv('dinda,12000,25,12'))
  await backend.callWithPin(owner, 'PUT', '/bonus-levels', { levels: [LEVEL_1] })
  await app.openAs(owner, `/recap/${getLastMonth(owner)}`)
  const paidMark = page.getByRole('switch', { name: 'Already paid outside Sanggar' })
  await paidMark.click()
  await app.enterPin()
  await expect(paidMark).toBeChecked()

  await app.getButton('Recalculate').click()
  await expect(app.getText("Nobody's net changes")).toBeVisible()
  await page.getByRole('switch', { name: 'Use current rate and levels' }).click()
  await expect(app.getField('Difference, +Rp 200.000')).toBeVisible()
  await confirmReplacement(app, 'Recalculate month')
  await expect(app.getField('Net to creators, Rp 920.000')).toBeVisible()
})

test("a cancelled upload opens no preview, and another month's file offers its month", async ({
  app,
  backend,
}) => {
  const owner = await backend.createAgency()
  const csv = 'Data Month,handle,diamonds,hours\n202503,dinda,100,1'
  await app.openAs(owner, `/import?month=${getLastMonth(owner)}`)
  await backend.runSimulatorAction('set-fault', { kind: 'delay', match: '/reports', count: '1' })
  await chooseReportFile(app, csv)
  await app.getButton('Cancel upload').click()
  await expect(app.getText("Choose a month's report")).toBeVisible()

  await backend.runSimulatorAction('set-fault', { kind: 'none' })
  await chooseReportFile(app, csv)
  await app.getButton('Import as March 2025').click()
  await expect(app.getText('Rp 75 per diamond')).toBeVisible()
})

test('a month that was imported without levels is recalculated with new ones from its notice', async ({
  app,
  backend,
}) => {
  const owner = await backend.createAgency()
  await backend.importReport(owner, getLastMonth(owner), createCsv('dinda,12000,25,12'))
  await app.openAs(owner, '/recap')
  await app.getButton('Set up').click()
  await app.getButton('Add the first level').click()
  for (const [name, value] of Object.entries({ Diamonds: '10000', Hours: '20', Bonus: '200000' })) {
    await app.getField(`${name}, level 1`).fill(value)
  }
  await app.confirmWithPin('Save levels')
  await app.getButton('Apply yours').click()
  await confirmReplacement(app, 'Recalculate month')
  await expect(app.getField('Bonuses, Rp 200.000')).toBeVisible()
})
