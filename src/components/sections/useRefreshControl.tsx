import { useState, type ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { refreshQueries } from '@/api/query-client'
import { probeServer } from '@/session/connectivity'
import { useIsOffline } from '@/stores/connectivity'
import { useColors } from '@/tokens/theme'

/** Pull-to-refresh for every query on the visible screen. Offline, it retries the connection. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors()
  const isOffline = useIsOffline()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshScreen(): Promise<void> {
    setIsRefreshing(true)
    await (isOffline ? probeServer() : refreshQueries())
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={refreshScreen}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  )
}
