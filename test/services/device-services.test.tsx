import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import * as ScreenCapture from 'expo-screen-capture'
import * as SecureStore from 'expo-secure-store'
import { Platform } from 'react-native'
import { deviceAppSwitcher } from '@/services/app-switcher'
import { DeviceDateTimePicker } from '@/services/date-time-picker'
import { deviceTokenStore } from '@/services/token-store'

jest.mock('expo-screen-capture')
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device',
}))
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}))

test('the token is stored for this device only, under the key that is read', async () => {
  await deviceTokenStore.setToken('token')
  await deviceTokenStore.getToken()
  const [[key]] = SecureStore.getItemAsync.mock.calls
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(key, 'token', {
    keychainAccessible: 'this-device',
  })
})

test("the app switcher is covered with the platform's own call", async () => {
  await deviceAppSwitcher.hideContent()
  expect(
    Platform.select({
      ios: ScreenCapture.enableAppSwitcherProtectionAsync,
      android: ScreenCapture.preventScreenCaptureAsync,
    }),
  ).toHaveBeenCalled()
})

test('Android sets the secure flag again for a recreated activity', async () => {
  await deviceAppSwitcher.hideContent()
  await deviceAppSwitcher.hideContent()
  const keys = ScreenCapture.preventScreenCaptureAsync.mock.calls.map(([key]) => key)
  expect(new Set(keys).size).toBe(keys.length)
})

const chooseInstant = Platform.select({
  ios: (instant) => fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, instant),
  android(instant) {
    fireEvent.press(screen.getByRole('button'))
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 31))
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, instant)
  },
})

test('the date picker reports once, with the date and the time', () => {
  const onChange = jest.fn()
  const instant = new Date(2027, 0, 31, 21, 30)
  render(
    <DeviceDateTimePicker label="Deadline" value={new Date(2027, 0, 10)} onChange={onChange} />,
  )
  chooseInstant(instant)
  expect(onChange.mock.calls).toEqual([[instant]])
})
