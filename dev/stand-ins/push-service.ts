import AsyncStorage from '@react-native-async-storage/async-storage'
import axios from 'axios'
import { randomUUID } from 'expo-crypto'
import i18next from 'i18next'
import { showToast } from '@/lib/toast'
import type { OpenHandler, PushPermission, PushService } from '@/services/push-service'
import { addresses } from '../addresses'

const PERMISSION_KEY = 'preview-push-permission'
const POLL_INTERVAL_MS = 1500

type PushMessage = {
  title: string
  body: string
  data: { targetRoute: string; notificationId: string }
}

const receiveHandlers = new Set<() => void>()
const openHandlers = new Set<OpenHandler>()
let registration: { token: string; interval: ReturnType<typeof setInterval> } | undefined

function addHandler<Handler>(handlers: Set<Handler>, handler: Handler): () => void {
  handlers.add(handler)
  return () => void handlers.delete(handler)
}

function showBanner({ title, body, data }: PushMessage): void {
  receiveHandlers.forEach((handler) => handler())
  showToast({
    tone: 'info',
    message: `${title}\n${body}`,
    action: {
      label: i18next.language === 'id' ? 'Buka' : 'Open',
      onPress: () =>
        openHandlers.forEach((handler) => handler(data.targetRoute, data.notificationId)),
    },
  })
}

function startPolling(token: string): ReturnType<typeof setInterval> {
  let shownCount = 0
  return setInterval(async () => {
    const url = `${addresses.simulatorUrl}/push-messages/${token}`
    const response = await axios.get<PushMessage[]>(url).catch(() => undefined)
    if (!response) return
    response.data.slice(shownCount).forEach(showBanner)
    shownCount = response.data.length
  }, POLL_INTERVAL_MS)
}

async function grantPermission(): Promise<PushPermission> {
  await AsyncStorage.setItem(PERMISSION_KEY, 'granted')
  return 'granted'
}

/** Shows the push messages that the platform simulator receives for this device, as toasts. */
export const previewPushService: PushService = {
  getPermission: async () =>
    ((await AsyncStorage.getItem(PERMISSION_KEY)) as PushPermission | null) ?? 'requestable',
  requestPermission: grantPermission,
  openSettings: async () => void (await grantPermission()),
  async register() {
    if (!registration) {
      const token = randomUUID()
      registration = { token, interval: startPolling(token) }
    }
    return { token: registration.token, platform: 'android' }
  },
  async unregister() {
    clearInterval(registration?.interval)
    registration = undefined
  },
  onTokenChange: () => () => {},
  onReceive: (handler) => addHandler(receiveHandlers, handler),
  onOpen: (handler) => addHandler(openHandlers, handler),
}
