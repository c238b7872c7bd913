import { readFile } from 'node:fs/promises'
import type { AppDriver } from '../support/app-driver'
import { getTopCreatorPath } from '../support/exports'
import { expect, test } from '../support/fixtures'

async function expectDownload(
  app: AppDriver,
  buttonName: string,
  fileName: RegExp,
  signature: string,
): Promise<void> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.getButton(buttonName).click(),
  ])
  expect(download.suggestedFilename()).toMatch(fileName)
  expect((await readFile(await download.path(), 'latin1')).slice(0, signature.length)).toBe(
    signature,
  )
}

test('a statement is shared as text and as a PDF, in the chosen language', async ({
  app,
  page,
  backend,
  demoOwner,
}) => {
  await app.openAs(demoOwner, await getTopCreatorPath(backend, demoOwner))
  await app.getButton('Share statement').click()
  await page.getByRole('radio', { name: 'Bahasa Indonesia' }).click()
  await expect(app.getText(/^Slip penghasilan/)).toBeVisible()
  await expectDownload(app, 'Share PDF', /^slip-.+-\d{4}-\d\d\.pdf$/, '%PDF')

  await app.getButton('Share statement').click()
  await app.getButton('Send as text').click()
  await expect(app.getText(/^Share sheet: Slip penghasilan/)).toBeVisible()
})

test('the recap and the wallet history are shared as workbooks', async ({ app, demoOwner }) => {
  await app.openAs(demoOwner, '/recap')
  await expectDownload(app, 'Export recap', /^recap-\d{4}-\d\d\.xlsx$/, 'PK')
  await app.openAs(demoOwner, '/wallet')
  await expectDownload(app, 'Export wallet history', /^wallet-history.*\.xlsx$/, 'PK')
})

test('a failed download is reported and can be repeated', async ({ app, backend, demoOwner }) => {
  await app.openAs(demoOwner, '/recap')
  await expect(app.getButton('Export recap')).toBeEnabled()
  await backend.runSimulatorAction('set-fault', { kind: '500' })
  await app.getButton('Export recap').click()
  await expect(app.getText(/^The server ran into a problem/).first()).toBeVisible()
  await expect(app.getButton('Export recap')).toBeEnabled()
})
