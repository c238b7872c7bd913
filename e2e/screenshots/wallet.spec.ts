import type { Account, Backend } from '../support/backend'
import { test } from '../support/fixtures'
import { captureScreen, saveScreenshot } from '../support/screenshots'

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
  await app.open('/wallet')
  await saveScreenshot(page, 'wallet-pending-long')
  await page.goto(checkoutUrl)
  await saveScreenshot(page, 'simulator-checkout')
})
