import { act, fireEvent, screen } from '@testing-library/react-native'
import type { WithdrawalWithNet } from '@/api/withdrawals'
import { checkPendingWrites } from '@/session/write-outcome'
import type { InMemoryApi } from '../../dev/in-memory-api'
import { createTestApi, enterPin, pressButton, renderApp } from '../support/render-app'

const COVERED: WithdrawalWithNet = {
  id: 'covered',
  creatorId: 'dinda',
  handle: 'dinda.ayu',
  displayName: 'Dinda Ayu',
  amountIdr: 500_000,
  availableNetIdr: 920_000,
  bankLabel: 'BCA •••• 4471',
  bonusMonth: null,
  status: 'pending',
  reason: null,
  requestedAt: '2027-01-08T03:00:00Z',
  decidedAt: null,
  completedAt: null,
}
const UNCOVERED = { ...COVERED, id: 'uncovered', displayName: 'Raka Pratama', amountIdr: 920_001 }

let api: InMemoryApi

beforeEach(() => {
  api = createTestApi()
    .on('get', '/withdrawals', { items: [COVERED, UNCOVERED], nextCursor: null })
    .on('get', '/withdrawals/summary', { pendingCount: 2, balanceIdr: 5_000_000 })
})

test('a request above the available net cannot be approved, and says why', async () => {
  await renderApp({ api, path: '/withdrawals' })
  expect(await screen.findByText('More than the Rp 920.000 available')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Approve Rp 920.001 for Raka Pratama' })).toBeDisabled()
})

test('"Select all" leaves out a request that is not covered', async () => {
  api.on('post', '/withdrawals/approve', {
    debitedIdr: 500_000,
    results: [{ withdrawal: { ...COVERED, status: 'approved' }, refusal: null }],
  })
  await renderApp({ api, path: '/withdrawals' })
  for (const name of ['Select', 'Select all', 'Approve 1 withdrawal']) await pressButton(name)
  await enterPin()
  await screen.findByText('1 of 1 approved')
  expect(api.listRequests('post', '/withdrawals/approve')).toMatchObject([
    { body: { withdrawalIds: ['covered'] } },
  ])
})

test('a batch whose outcome arrives after the PIN sheet closed shows its refusals', async () => {
  const refusal = { code: 'insufficient_balance', message: '', shortfallIdr: 100_000 }
  api.on('post', '/withdrawals/approve', {
    debitedIdr: 0,
    results: [{ withdrawal: COVERED, refusal }],
  })
  await renderApp({ api, path: '/withdrawals' })
  for (const name of ['Select', 'Select all', 'Approve 1 withdrawal']) await pressButton(name)
  api.setFault(500, '/approve')
  await enterPin()
  await pressButton('Tell me when you know')

  api.setFault(null)
  await act(checkPendingWrites)

  expect(await screen.findByText('0 of 1 approved')).toBeOnTheScreen()
  expect(screen.getByText('Your balance is Rp 100.000 short.')).toBeOnTheScreen()
})

test('a shortfall disables approving on the detail screen and offers a top-up', async () => {
  api
    .on('get', '/withdrawals/{id}', COVERED)
    .on('get', '/withdrawals/summary', { pendingCount: 1, balanceIdr: 400_000 })
  await renderApp({ api, path: '/withdrawals/covered' })
  expect(await screen.findByText('Your balance is Rp 100.000 short.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Approve Rp 500.000 for Dinda Ayu' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Top up' })).toBeEnabled()
})

test('a typed reason survives closing the sheet and does not carry over to another request', async () => {
  await renderApp({ api, path: '/withdrawals' })
  await pressButton(/^Reject .* Dinda Ayu/)
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Use your own account')
  await pressButton('Cancel')
  await pressButton(/^Reject .* Dinda Ayu/)
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Use your own account')
  await pressButton('Cancel')
  await pressButton(/^Reject .* Raka Pratama/)
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('')
})

test('a shortfall disables paying bonuses and offers a top-up', async () => {
  api
    .on('get', '/bonus-payouts/{month}/creators', { items: [], nextCursor: null })
    .on('get', '/bonus-payouts/{month}', {
      totalIdr: 400_000,
      creatorCount: 2,
      bonusIdr: 400_000,
      deductionIdr: 0,
      settledIdr: 0,
      balanceIdr: 300_000,
      shortfallIdr: 100_000,
      blocker: null,
    })
  await renderApp({ api, path: '/pay-bonuses/2026-12' })
  expect(await screen.findByText('Your balance is Rp 100.000 short.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Pay Rp 400.000' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Top up' })).toBeEnabled()
})
