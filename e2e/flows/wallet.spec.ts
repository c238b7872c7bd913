import type { Page } from '@playwright/test'
import type { AppDriver } from '../support/app-driver'
import { expect, test } from '../support/fixtures'

/** Starts a top-up of Rp 1.000.000 from the wallet and returns the checkout's tab. */
async function startTopUp(app: AppDriver): Promise<Page> {
  await app.getButton('Top up').click()
  await app.page.getByRole('radio', { name: 'Rp 1.000.000' }).click()
  await app.getButton('Continue to payment').click()
  const checkout = app.page.waitForEvent('popup')
  await app.enterPin()
  await expect(app.getText(/^Waiting for your payment/)).toBeVisible()
  return checkout
}

test('a paid top-up reaches the balance', async ({ app, backend }) => {
  await app.openAs(await backend.createAgency({ balanceIdr: 500_000 }), '/wallet')
  const checkout = await startTopUp(app)
  await checkout.getByRole('button', { name: 'Pay', exact: true }).click()
  await expect(checkout.getByRole('link')).toHaveAttribute('href', /^sanggar:\/\/transactions\//)
  await checkout.close()

  await expect(app.getText('Payment received. It is in your balance.')).toBeVisible()
  await app.getButton('Done').click()
  await expect(app.getText('Rp 1.500.000')).toBeVisible()
})

test('a wrong amount shows as a mismatch', async ({ app, backend }) => {
  await app.openAs(await backend.createAgency(), '/wallet')
  const checkout = await startTopUp(app)
  await checkout.getByRole('button', { name: 'Pay a wrong amount' }).click()
  await expect(app.getText(/^The platform received Rp 999\.000/)).toBeVisible()
  await app.getButton('Done').click()
  await expect(app.getText('Rp 0')).toBeVisible()
})

test('a failed payment can be started again', async ({ app, backend }) => {
  await app.openAs(await backend.createAgency(), '/wallet')
  const checkout = await startTopUp(app)
  await checkout.getByRole('button', { name: 'Fail the payment' }).click()
  await app.getButton('Top up again').click()
  await expect(app.getField('Amount')).toHaveValue('1.000.000')
})

test('a top-up that is paid while the app is closed resolves on the next launch', async ({
  app,
  page,
  backend,
}) => {
  await app.openAs(await backend.createAgency({ balanceIdr: 500_000 }), '/wallet')
  await startTopUp(app)
  await app.getButton('Back').click()
  await expect(app.getText('A top-up is waiting for payment.')).toBeVisible()
  await app.waitUntilCached('pending')
  await page.goto('about:blank')

  await backend.runSimulatorAction('send-topup-result', { outcome: 'paid' })
  await app.open('/wallet')
  await expect(app.getText('Rp 1.500.000')).toBeVisible()
  await expect(app.getText('+Rp 1.000.000')).toBeVisible()
})
