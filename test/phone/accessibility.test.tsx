import { act, isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo, Platform } from 'react-native'
import { navigateTo } from '@/navigation/navigate'
import { DRAWER_ROUTE_NAMES } from '@/navigation/types'
import { Refusal } from '../../dev/in-memory-api'
import { createTestApi, enterPin, goOffline, pressButton, renderApp } from '../support/render-app'

const announce = Platform.select({
  ios: AccessibilityInfo.announceForAccessibilityWithOptions,
  android: AccessibilityInfo.announceForAccessibility,
})

const listAnnouncements = () => announce.mock.calls.map(([message]) => message)

const listControls = () =>
  screen.root
    .findAll(({ type, props }) => type === 'View' && props.onClick)
    .filter((control) => !isHiddenFromAccessibility(control))

async function openPinSheet(api = createTestApi()) {
  await renderApp({ api, path: '/wallet/top-up?amountIdr=500000' })
  await pressButton('Continue to payment')
  await screen.findByRole('button', { name: '5' })
}

beforeEach(() => announce.mockClear())

test.each(DRAWER_ROUTE_NAMES)('every control of %s has a role and a label', async (name) => {
  await renderApp({ api: createTestApi() })
  await act(async () => navigateTo(name))
  const controls = listControls().map(({ props }) => [props.role, props.accessibilityLabel])
  expect(controls).not.toHaveLength(0)
  expect(controls.filter(([role, label]) => !role || !label)).toEqual([])
})

test("a field's error is announced, and is its input's hint", async () => {
  await renderApp({ api: createTestApi(), isSignedIn: false })
  await pressButton('Sign in')
  await waitFor(() => expect(listAnnouncements()).toContainEqual(expect.stringMatching(/^Email: /)))
  expect(screen.getByLabelText('Email').props.accessibilityHint).toBeTruthy()
})

test('the PIN sheet announces the amount that it authorises', async () => {
  await openPinSheet()
  expect(listAnnouncements()).toContainEqual(expect.stringContaining('500.000'))
})

test('the screen under the PIN sheet is hidden from screen readers', async () => {
  await openPinSheet()
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull()
})

test('a wrong PIN is announced with the attempts left', async () => {
  const api = createTestApi().on('post', '/pin/verify', () => {
    throw new Refusal(403, 'wrong_pin', { attemptsLeft: 4 })
  })
  await openPinSheet(api)
  await enterPin()
  await waitFor(() => expect(listAnnouncements().at(-1)).toMatch(/4 tries/))
})

test('going offline is announced once, however many screens are mounted', async () => {
  const api = createTestApi()
  await renderApp({ api, path: '/settings/audit-log' })
  await goOffline(api)
  expect(listAnnouncements()).toHaveLength(1)
})

test('a select is read with its label and its value', async () => {
  await renderApp({ api: createTestApi(), path: '/events/new' })
  const { props } = screen.getByLabelText(/^Ranked by/)
  expect([props.accessibilityLabel, props.accessibilityValue?.text].join()).toMatch(/Diamonds/)
})
