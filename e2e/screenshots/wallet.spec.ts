import type { Account, Backend } from '../support/backend'
import { test } from '../support/fixtures'
import { captureScreen, captureVariants, saveScreenshot } from '../support/screenshots'

async function listTransactionPaths(
  backend: Backend,
  owner: Account,
  query: string,
): Promise<string[]> {
  const { items } = await backend.callAsOwner(owner, 'GET', `/transactions?${query}`)
  return items.map(({ id }: { id: string }) => `/transactions/${id}`)
}

captureScreen('wallet', '/wallet')
captureScreen('top-up', '/wallet/top-up?amountIdr=5000000')
captureScreen(
  'cash-flow',
  async (_backend, { owner }) => `/wallet/cash-flow/${owner.agency.currentMonth}`,
)
captureScreen(
  'transaction',
  async (backend, owner) => (await listTransactionPaths(backend, owner, 'type=promotion'))[0]!,
  {
    hasNoEmptyState: true,
  },
)

captureVariants('top-up-wrong-pin', async (app, preferences, backend) => {
  await app.openAs(await backend.createAgency(), '/wallet/top-up?amountIdr=500000000', preferences)
  await app.getButton(/^(Continue to payment|Lanjut ke pembayaran)$/).click()
  await app.enterPin('000000')
})

test('top-up-invalid', async ({ app, page, backend, demoOwner }) => {
  await app.openAs(demoOwner, '/wallet/top-up?amountIdr=999999999999')
  await app.getButton('Continue to payment').click()
  await saveScreenshot(page, 'top-up-invalid')
  await page.route(`${backend.addresses.apiUrl}/wallet/topup`, (route) =>
    route.fulfill({ status: 409, json: { code: 'amount_too_large' } }),
  )
  await app.getField('Amount').fill('500000')
  await app.confirmWithPin('Continue to payment')
  await saveScreenshot(page, 'top-up-refused')
})

test('wallet-private', async ({ app, page, demoOwner }) => {
  await app.openAs(demoOwner, '/wallet', { isPrivacyModeOn: true })
  await saveScreenshot(page, 'wallet-private')
})

test('top-up-outcomes', async ({ app, page, backend, demoOwner }) => {
  const [paidPath, expiredPath, mismatchPath] = await listTransactionPaths(
    backend,
    demoOwner,
    'type=topup',
  )
  for (const [name, path] of Object.entries({
    paid: paidPath,
    expired: expiredPath,
    mismatch: mismatchPath,
  })) {
    await app.openAs(demoOwner, path)
    await saveScreenshot(page, `top-up-${name}`)
  }
})

test('top-up-pending', async ({ app, page, backend }) => {
  const account = await backend.createAgency({ balanceIdr: 999_999_999_999 })
  const { id, checkoutUrl } = await backend.callWithPin(account, 'POST', '/wallet/topup', {
    amountIdr: 25_000_000,
  })
  await app.openAs(account, `/transactions/${id}`)
  await saveScreenshot(page, 'top-up-pending')
  await page.setViewportSize({ width: 320, height: 844 })
  await app.open('/wallet')
  await saveScreenshot(page, 'wallet-pending-long')
  await page.goto(checkoutUrl)
  await saveScreenshot(page, 'simulator-checkout')
})
