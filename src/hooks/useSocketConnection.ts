import { useEffect } from 'react'
import { AppState } from 'react-native'
import { invalidateQueries } from '@/api/query-client'
import { useServices } from '@/services/services'
import { probeServer } from '@/session/connectivity'
import { expireSession } from '@/session/session'
import { useConnectivityStore } from '@/stores/connectivity'
import { useTokenStore } from '@/stores/session'

/** These can change between a screen's first request and the socket's first connection. */
const LIVE_PATH_PREFIXES = ['/badges', '/events', '/notifications', '/withdrawals']

function refetchMissedData(isFirstAttempt: boolean): void {
  for (const prefix of isFirstAttempt ? LIVE_PATH_PREFIXES : ['/']) void invalidateQueries(prefix)
}

/** Keeps a socket open for as long as there is a session token. */
export function useSocketConnection(): void {
  const { apiUrl, socket, tokenStore } = useServices()
  const token = useTokenStore((state) => state.token)

  useEffect(() => {
    if (!token) return
    const connection = socket.connect({
      url: apiUrl,
      token,
      onConnect: refetchMissedData,
      onDisconnect: () => void probeServer(),
      onUnauthenticated() {
        if (useTokenStore.getState().token === token) void expireSession(tokenStore)
      },
    })
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') connection.retryNow()
    })
    const unsubscribeFromConnectivity = useConnectivityStore.subscribe((state, previousState) => {
      if (previousState.isOffline && !state.isOffline) connection.retryNow()
    })
    return () => {
      appStateSubscription.remove()
      unsubscribeFromConnectivity()
      connection.close()
    }
  }, [apiUrl, socket, token, tokenStore])
}
