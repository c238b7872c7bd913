import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { AppState, BackHandler, Linking } from 'react-native'
import { navigationRef } from '@/navigation/navigate'
import { endSession } from '@/session/session'
import { createTestApi, pressButton, renderApp, signIn } from '../support/render-app'

/** Replaces a native event source, and returns its current handlers, the oldest first. */
function captureHandlers(source) {
  const handlers = []
  jest.spyOn(source, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.push(handler)
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) }
  })
  return handlers
}

const linkHandlers = captureHandlers(Linking)
const backHandlers = captureHandlers(BackHandler)
const appStateHandlers = captureHandlers(AppState)

const openLink = (url) => act(async () => linkHandlers.forEach((handler) => handler({ url })))
const pressBack = () => act(async () => backHandlers.toReversed().some((handler) => handler()))
const listRouteNames = () => navigationRef.getRootState().routes.map(({ name }) => name)

async function changeAppState(state) {
  AppState.currentState = state
  await act(async () => appStateHandlers.forEach((handler) => handler(state)))
}

async function openSignOutSheet() {
  await renderApp({ api: createTestApi(), path: '/settings' })
  await pressButton('Sign out')
}

afterEach(() => {
  AppState.currentState = 'active'
})

test('a link that arrives while signed out opens after signing in', async () => {
  await renderApp({ api: createTestApi(), isSignedIn: false })
  await openLink('sanggar://settings/audit-log')
  await signIn()
  expect(await screen.findByRole('heading', { name: 'Audit log' })).toBeOnTheScreen()
})

test('the launch link does not open again after signing out and in', async () => {
  const { tokenStore } = await renderApp({ api: createTestApi(), path: '/settings/audit-log' })
  await act(() => endSession(tokenStore))
  await signIn()
  await screen.findByRole('button', { name: 'Open menu' })
  expect(listRouteNames()).toEqual(['Main'])
})

test("the checkout's return link does not open its transaction twice", async () => {
  await renderApp({ api: createTestApi(), path: '/transactions/1' })
  await openLink('sanggar://transactions/1')
  expect(listRouteNames()).toEqual(['Main', 'TransactionDetail'])
})

test('a sheet does not cover the screen that a link opens', async () => {
  await openSignOutSheet()
  await openLink('sanggar://settings/audit-log')
  await screen.findByRole('heading', { name: 'Audit log' })
  expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull()
})

test('a sheet is invisible in the app switcher', async () => {
  await openSignOutSheet()
  expect(screen.getByText('Sign out?')).toBeVisible()
  await changeAppState('inactive')
  expect(screen.getByText('Sign out?')).not.toBeVisible()
})

test('the back button closes the PIN sheet and keeps the form', async () => {
  await renderApp({ api: createTestApi(), path: '/wallet/top-up?amountIdr=500000' })
  await pressButton('Continue to payment')
  await screen.findByRole('button', { name: '5' })
  await pressBack()
  await waitFor(() => expect(screen.queryByRole('button', { name: '5' })).toBeNull())
  expect(listRouteNames()).toEqual(['Main', 'TopUp'])
})

test('the back button asks before it leaves a changed form', async () => {
  await renderApp({ api: createTestApi(), path: '/campaign-form' })
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Ramadan')
  await pressBack()
  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen()
})
