import { act, fireEvent, screen } from '@testing-library/react-native'
import { NavigationBar } from 'expo-navigation-bar'
import { useReducedMotion } from 'react-native-reanimated'
import Toast from 'react-native-toast-message'
import { showToast } from '@/lib/toast'
import { navigateTo } from '@/navigation/navigate'
import { createTestApi, pressButton, renderApp } from '../support/render-app'

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}))

const getToastHost = () => screen.UNSAFE_getByType(Toast)

async function openFormWithFooter(height) {
  await renderApp({ api: createTestApi(), path: '/wallet/top-up?amountIdr=500000' })
  const button = await screen.findByRole('button', { name: 'Continue to payment' })
  fireEvent(button, 'layout', { nativeEvent: { layout: { height } } })
}

test("toasts appear above the screen's footer, whatever its height", async () => {
  await openFormWithFooter(180)
  expect(getToastHost().parent.props.style).toEqual({ bottom: 180 })
})

test('toasts ignore the footer of a screen that is not visible', async () => {
  await openFormWithFooter(180)
  await act(async () => navigateTo('AuditLog'))
  expect(getToastHost().parent.props.style).toEqual({ bottom: 0 })
})

test('opening the PIN sheet removes a toast that would cover its keypad', async () => {
  await openFormWithFooter(80)
  await act(async () => showToast({ tone: 'info', message: 'Earlier message' }))
  await pressButton('Continue to payment')
  await screen.findByRole('button', { name: '5' })
  expect(screen.queryByText('Earlier message')).toBeNull()
})

test('toasts do not slide under reduced motion', async () => {
  useReducedMotion.mockReturnValue(true)
  await renderApp({ api: createTestApi() })
  expect(getToastHost().props.animationConfig).toMatchObject({ duration: 0 })
})

test("Android's navigation buttons follow the theme chosen in Settings", async () => {
  await renderApp({ api: createTestApi(), path: '/settings' })
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }))
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light')
})
