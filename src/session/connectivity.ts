import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { toApiError } from '@/api/errors'
import { sendRequest } from '@/api/http'
import { createRequest } from '@/api/request'
import { useConnectivityStore } from '@/stores/connectivity'

const PROBE_TIMEOUT_MS = 8000
const OFFLINE_PROBE_INTERVAL_MS = 3000

let isProbing = false

/** True if a response with `status` means that the server or its database cannot be reached. */
export const isUnreachableStatus = (status: number): boolean => status === 0 || status >= 502

/** Asks `/health` whether the server is reachable. One failed request does not prove it is not. */
export async function probeServer(): Promise<void> {
  if (isProbing) return
  isProbing = true
  const isOffline = await sendRequest(createRequest('get', '/health', {}), {
    timeout: PROBE_TIMEOUT_MS,
  }).then(
    () => false,
    (error: unknown) => isUnreachableStatus(toApiError(error).status),
  )
  isProbing = false
  useConnectivityStore.setState({ isOffline })
  onlineManager.setOnline(!isOffline)
}

/** Keeps the connectivity store current until the returned function is called. */
export function watchConnectivity(): () => void {
  // NetInfo would otherwise poll a third party's address to decide whether the phone is online.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  const unsubscribeFromNetwork = NetInfo.addEventListener(() => void probeServer())
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  )
  const interval = setInterval(() => {
    if (useConnectivityStore.getState().isOffline) void probeServer()
  }, OFFLINE_PROBE_INTERVAL_MS)

  return () => {
    unsubscribeFromNetwork()
    appStateSubscription.remove()
    clearInterval(interval)
  }
}
