import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import type { TransactionDetail } from '@/api/wallet'
import { createTestApi, enterPin, goOffline, pressButton, renderApp } from '../support/render-app'

const TOP_UP: TransactionDetail = {
  id: 'topup-1',
  refId: 'topup-1',
  type: 'topup',
  status: 'pending',
  amountIdr: 1_000_000,
  label: null,
  createdAt: '2027-01-10T05:00:00Z',
  topup: {
    checkoutUrl: 'https://platform.test/pay',
    expiresAt: '2027-01-10T06:00:00Z',
    failureReason: null,
    paidAmountIdr: null,
  },
}

function createWalletApi() {
  return createTestApi()
    .on('get', '/wallet', { balanceIdr: 5_000_000, owedIdr: 3_000_000 })
    .on('get', '/wallet/topup-availability', { isAvailable: true })
    .on('get', '/transactions', { items: [{ ...TOP_UP, status: 'success' }], nextCursor: null })
    .on('get', '/transactions/{id}', TOP_UP)
    .on('post', '/wallet/topup', {
      id: TOP_UP.id,
      status: 'pending',
      checkoutUrl: 'https://platform.test/pay',
    })
}

test('privacy mode masks every amount, in texts and in labels', async () => {
  await renderApp({ api: createWalletApi(), path: '/wallet' })
  await screen.findByText('+Rp 1.000.000')
  await pressButton('Hide amounts')
  expect(screen.getByText('Owed to creators Rp •••••')).toBeOnTheScreen()
  expect(screen.queryByText(/Rp \d/)).toBeNull()
  expect(screen.queryByLabelText(/Rp \d/)).toBeNull()
})

test("a type filter is sent together with the link's month", async () => {
  const api = createWalletApi()
  await renderApp({ api, path: '/wallet?month=2026-12' })
  fireEvent.press(await screen.findByRole('radio', { name: 'Campaigns' }))
  await waitFor(() =>
    expect(api.listRequests('get', '/transactions').at(-1)?.query).toMatchObject({
      type: 'campaign',
      month: '2026-12',
    }),
  )
})

test('a top-up opens the checkout and is polled until it succeeds', async () => {
  const api = createWalletApi()
  const { browser } = await renderApp({ api, path: '/wallet/top-up?amountIdr=1000000' })
  await pressButton('Continue to payment')
  await enterPin()
  await screen.findByText(/^Waiting for your payment/)
  expect(browser.openCheckout).toHaveBeenCalledWith('https://platform.test/pay')

  api.on('get', '/transactions/{id}', { ...TOP_UP, status: 'success' })
  expect(await screen.findByText('Payment received. It is in your balance.')).toBeOnTheScreen()
})

test('an amount under the minimum is refused beside the field', async () => {
  await renderApp({ api: createWalletApi(), path: '/wallet/top-up' })
  fireEvent.changeText(await screen.findByLabelText('Amount'), '9999')
  await pressButton('Continue to payment')
  expect(await screen.findByText('Enter at least Rp 10.000.')).toBeOnTheScreen()
})

test('a server without a checkout disables the top-up with its reason', async () => {
  const api = createWalletApi().on('get', '/wallet/topup-availability', { isAvailable: false })
  await renderApp({ api, path: '/wallet/top-up' })
  await screen.findByText('Top-ups are not set up on this server.')
  expect(screen.getByRole('button', { name: 'Continue to payment' })).toBeDisabled()
})

test('offline, the history stays and topping up is disabled', async () => {
  const api = createWalletApi()
  await renderApp({ api, path: '/wallet' })
  await screen.findByText('+Rp 1.000.000')
  await goOffline(api)
  expect(screen.getByText('+Rp 1.000.000')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Top up' })).toBeDisabled()
})
