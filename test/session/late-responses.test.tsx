import { StackActions } from '@react-navigation/native'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { queryClient } from '@/api/query-client'
import { navigateTo, navigationRef } from '@/navigation/navigate'
import { usePinPromptStore } from '@/stores/pin-prompt'
import { Refusal } from '../../dev/in-memory-api'
import { createTestApi, enterPin, pressButton, renderApp } from '../support/render-app'

const STARTED_TOP_UP = { id: 'topup-1', status: 'pending', checkoutUrl: 'https://platform.test' }

function createDeferred() {
  let resolve
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise))
  return { promise, resolve }
}

test('a retry that succeeds after the PIN sheet was closed keeps its idempotency key', async () => {
  const retryResponse = createDeferred()
  const api = createTestApi().on('post', '/wallet/topup', ({ headers }) => {
    if (!headers['X-Pin-Token']) throw new Refusal(403, 'pin_required')
    if (listAttempts().length === 1) throw new Refusal(500, 'internal_error')
    return retryResponse.promise
  })
  const listAttempts = () =>
    api.listRequests('post', '/wallet/topup').filter(({ headers }) => headers['X-Pin-Token'])
  await renderApp({ api, path: '/wallet/top-up?amountIdr=500000' })
  await pressButton('Continue to payment')
  await enterPin()
  await waitFor(() => expect(listAttempts()).toHaveLength(2))
  await pressButton('Tell me when you know')
  await screen.findByText(/^Checking whether/)

  await act(async () => retryResponse.resolve(STARTED_TOP_UP))
  await pressButton('Continue to payment')
  await enterPin()

  await waitFor(() => expect(listAttempts()).toHaveLength(3))
  expect(new Set(listAttempts().map(({ headers }) => headers['Idempotency-Key'])).size).toBe(1)
})

test('a save that succeeds after its form was left does not close another screen', async () => {
  const response = createDeferred()
  const api = createTestApi().on('post', '/events', () => response.promise)
  await renderApp({ api, path: '/events/new' })
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Sprint')
  fireEvent.changeText(screen.getByLabelText(/^Prize/), 'Ring light')
  await pressButton('Create event')
  await waitFor(() => expect(api.listRequests('post', '/events')).toHaveLength(1))
  await pressButton('Back')
  await pressButton('Discard')
  await act(async () => navigateTo('AuditLog'))

  response.resolve({ id: 'event-1', status: 'scheduled' })
  await waitFor(() => expect(queryClient.isMutating()).toBe(0))

  expect(navigationRef.getCurrentRoute().name).toBe('AuditLog')
})

test('a second PIN action does not replace the one that the sheet shows', async () => {
  await renderApp({ api: createTestApi(), path: '/wallet/top-up?amountIdr=500000' })
  await pressButton('Continue to payment')
  await screen.findByRole('button', { name: '5' })
  await act(async () => navigationRef.dispatch(StackActions.push('TopUp', { amountIdr: 900_000 })))

  const buttons = screen.getAllByLabelText('Continue to payment', { includeHiddenElements: true })
  await act(async () => fireEvent.press(buttons.at(-1)))

  await waitFor(() => expect(queryClient.isMutating()).toBe(1))
  expect(usePinPromptStore.getState().prompt.summary.amountIdr).toBe(500_000)
})
