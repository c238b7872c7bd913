import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { devicePushService } from '@/services/push-service'

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}))

const native = jest.mocked(Notifications)
const MESSAGE_DATA = { targetRoute: '/withdrawals/1', notificationId: 'notification-1' }

function createResponse(data: unknown): Notifications.NotificationResponse {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse
}

beforeEach(() => {
  jest.clearAllMocks()
  native.getLastNotificationResponse.mockReturnValue(null)
})

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['requestable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['requestable', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports %s for %j', async (expected, response) => {
  native.getPermissionsAsync.mockResolvedValue(response as never)
  expect(await devicePushService.getPermission()).toBe(expected)
})

it('returns the native token, and creates one Android channel per kind', async () => {
  const type = Platform.OS as 'ios' | 'android'
  native.getDevicePushTokenAsync.mockResolvedValue({ type, data: 'native-token' })
  expect(await devicePushService.register()).toEqual({ token: 'native-token', platform: type })
  const channelIds = native.setNotificationChannelAsync.mock.calls.map(([id]) => id)
  expect(channelIds).toEqual(
    type === 'android' ? ['withdrawal', 'report', 'promotion', 'platform'] : [],
  )
})

it('reports the tap that launched the app, and clears it', () => {
  native.getLastNotificationResponse.mockReturnValue(createResponse(MESSAGE_DATA))
  const handler = jest.fn()
  devicePushService.onOpen(handler)
  expect(handler.mock.calls).toEqual([['/withdrawals/1', 'notification-1']])
  expect(native.clearLastNotificationResponse).toHaveBeenCalled()
})

it('reports a tap on the running app, unless the message has no route', () => {
  const handler = jest.fn()
  devicePushService.onOpen(handler)
  const listener = native.addNotificationResponseReceivedListener.mock.lastCall?.[0]
  for (const data of [null, { targetRoute: 7 }, MESSAGE_DATA]) listener?.(createResponse(data))
  expect(handler.mock.calls).toEqual([['/withdrawals/1', 'notification-1']])
})

it('shows a banner for a message that arrives in the foreground', async () => {
  const handler = jest.fn()
  const { notification } = createResponse(MESSAGE_DATA)
  devicePushService.onReceive(handler)
  native.addNotificationReceivedListener.mock.lastCall?.[0](notification)
  const behavior =
    await native.setNotificationHandler.mock.lastCall?.[0]?.handleNotification(notification)
  expect(behavior).toMatchObject({ shouldShowBanner: true })
  expect(handler).toHaveBeenCalledTimes(1)
})

it('removes the delivered notifications and the token', async () => {
  await devicePushService.unregister()
  expect(native.dismissAllNotificationsAsync).toHaveBeenCalled()
  expect(native.unregisterForNotificationsAsync).toHaveBeenCalled()
})
