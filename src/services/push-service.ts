import * as Notifications from 'expo-notifications'
import i18next from 'i18next'
import { Linking, Platform } from 'react-native'
import { z } from 'zod/v3'
import type { InboxItem } from '@/api/notifications'

/** `requestable` means that the system's dialog can be shown. `blocked` needs the system settings. */
export type PushPermission = 'granted' | 'requestable' | 'blocked'
export type PushDevice = { token: string; platform: 'ios' | 'android' }
export type OpenHandler = (route: string, notificationId: string) => void
type Unsubscribe = () => void

export type PushService = {
  getPermission: () => Promise<PushPermission>
  requestPermission: () => Promise<PushPermission>
  openSettings: () => Promise<void>
  /** Returns the APNs or FCM token. It rejects if the phone cannot reach that service. */
  register: () => Promise<PushDevice>
  /** Invalidates the token and removes the delivered notifications. */
  unregister: () => Promise<void>
  onTokenChange: (handler: (device: PushDevice) => void) => Unsubscribe
  /** Reports a message that arrives while the app is in the foreground. */
  onReceive: (handler: () => void) => Unsubscribe
  /** Reports each tap once, also one that launched the app before `handler` was subscribed. */
  onOpen: (handler: OpenHandler) => Unsubscribe
}

const CHANNEL_IMPORTANCE: Record<InboxItem['kind'], Notifications.AndroidImportance> = {
  withdrawal: Notifications.AndroidImportance.HIGH,
  report: Notifications.AndroidImportance.DEFAULT,
  promotion: Notifications.AndroidImportance.DEFAULT,
  platform: Notifications.AndroidImportance.DEFAULT,
}

const messageDataSchema = z.object({ targetRoute: z.string(), notificationId: z.string() })

/** Setting an existing channel again updates its name, after a change of language. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return
  for (const kind of Object.keys(CHANNEL_IMPORTANCE) as InboxItem['kind'][]) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: i18next.t(`notifications.kinds.${kind}`),
      importance: CHANNEL_IMPORTANCE[kind],
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    })
  }
}

/** `status` is of no use here: Android reports `denied` before the first request too. */
function toPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.granted) return 'granted'
  return response.canAskAgain ? 'requestable' : 'blocked'
}

function toDevice({ data, type }: Notifications.DevicePushToken): PushDevice {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' }
}

export const devicePushService: PushService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannels()
    return toPermission(await Notifications.requestPermissionsAsync())
  },
  openSettings: () => Linking.openSettings(),
  async register() {
    await createChannels()
    return toDevice(await Notifications.getDevicePushTokenAsync())
  },
  async unregister() {
    await Notifications.dismissAllNotificationsAsync()
    await Notifications.unregisterForNotificationsAsync()
  },
  onTokenChange(handler) {
    const subscription = Notifications.addPushTokenListener((token) => handler(toDevice(token)))
    return () => subscription.remove()
  },
  onReceive(handler) {
    // Without a handler, the system shows nothing while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    })
    const subscription = Notifications.addNotificationReceivedListener(() => handler())
    return () => {
      subscription.remove()
      Notifications.setNotificationHandler(null)
    }
  },
  onOpen(handler) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse()
      const { data } = messageDataSchema.safeParse(notification.request.content.data)
      if (data) handler(data.targetRoute, data.notificationId)
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) handleResponse(launchResponse)
    return () => subscription.remove()
  },
}
