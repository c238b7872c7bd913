import type { AppDriver } from '../support/app-driver'
import { expect, test } from '../support/fixtures'
import { createPayoutAgency, MONTH, type PayoutAgency } from '../support/payouts'

async function submitCut(app: AppDriver, agency: PayoutAgency, amount: string): Promise<void> {
  await app.openAs(agency.account, `/recap/${MONTH}/creators/${agency.andiniId}`)
  await app.getButton('Cut bonus').click()
  await app.getField('Amount').fill(amount)
  await app.getField('Reason').fill('Missed two shows')
  await app.getButton('Confirm cut').click()
}

test('acceptance 5: a cut of Rp 300.000 is refused, since it exceeds the bonus', async ({
  app,
  backend,
}) => {
  const agency = await createPayoutAgency(backend)
  await submitCut(app, agency, '300000')
  await expect(app.getText('A cut cannot exceed the bonus. Rp 200.000 is left.')).toBeVisible()
  await expect(agency.cutBonus(300_000)).rejects.toThrow('deduction_exceeds_bonus')
  const { totals } = await backend.callAsOwner(agency.account, 'GET', `/recaps/${MONTH}`)
  expect(totals.deductionIdr).toBe(0)
})

test("the server refuses a cut that another device's cut pushed over the bonus", async ({
  app,
  backend,
}) => {
  const agency = await createPayoutAgency(backend)
  await submitCut(app, agency, '150000')
  await agency.cutBonus(100_000)
  await app.enterPin()
  await expect(app.getText('A cut cannot exceed the bonus. Rp 100.000 is left.')).toBeVisible()
  await expect(app.getField('Reason')).toHaveValue('Missed two shows')
})

test('a cut lowers the net, and restoring it keeps the record', async ({ app, backend }) => {
  await submitCut(app, await createPayoutAgency(backend), '50000')
  await app.enterPin()
  await expect(app.getText('Rp 870.000').first()).toBeVisible()
  await app.getButton('Restore bonus, Missed two shows').click()
  await app.enterPin()
  await expect(app.getText('Restored')).toBeVisible()
  await expect(app.getText('Rp 920.000').first()).toBeVisible()
})

test('a violation needs no PIN, shows masked on the board and takes a cut later', async ({
  app,
  page,
  backend,
}) => {
  const agency = await createPayoutAgency(backend)
  await backend.runSimulatorAction('set-clock', { instant: `${MONTH}-20T00:00:00Z` })
  await app.openAs(await backend.logIn(agency.account.email), '/violations')
  await app.getButton('Add violation').click()
  await app.getButton(/^Creator, /).click()
  await app.getButton(/^Andini Putri/).click()
  await page.getByRole('radio', { name: 'Schedule' }).click()
  await app.getField('What happened').fill('Andini was late')
  await app.getButton('Save violation').click()
  await expect(app.getText('an***8')).toBeVisible()
  await expect(app.getText('*** was late')).toBeVisible()

  await app.open(`/recap/${MONTH}/creators/${agency.andiniId}`)
  await app.getButton('Add a cut, Andini was late').click()
  await app.getField('Amount').fill('20000')
  await app.getButton('Confirm cut').click()
  await app.enterPin()
  await expect(app.getText('Rp 900.000').first()).toBeVisible()
})
