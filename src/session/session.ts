import { accountApi, type Owner } from '@/api/account'
import { sendRequest } from '@/api/http'
import { invalidateQueries } from '@/api/query-client'
import { navigationRef } from '@/navigation/navigate'
import type { TokenStore } from '@/services/token-store'
import { usePinLockStore } from '@/stores/pin-lock'
import { useSessionStore, useTokenStore } from '@/stores/session'
import { deleteCache } from './cache-persistence'

async function clearOwnerData(): Promise<void> {
  const { owner } = useSessionStore.getState()
  useSessionStore.setState({ owner: null, savedNavigationState: null })
  usePinLockStore.setState({ unlockTime: 0 })
  if (owner) await deleteCache(owner.id)
}

/** The previous owner's screens and cache are kept only if `owner` is the same one. */
export async function beginSession(
  tokenStore: TokenStore,
  token: string,
  owner: Owner,
): Promise<void> {
  if (useSessionStore.getState().owner?.id !== owner.id) await clearOwnerData()
  await tokenStore.setToken(token)
  useSessionStore.setState({ owner })
  useTokenStore.setState({ token })
  void invalidateQueries()
}

export async function expireSession(tokenStore: TokenStore): Promise<void> {
  if (navigationRef.isReady()) {
    useSessionStore.setState({ savedNavigationState: navigationRef.getRootState() })
  }
  useTokenStore.setState({ token: null })
  await tokenStore.deleteToken()
}

/** Signs out on this phone at once, also when the server cannot be told. */
export async function endSession(tokenStore: TokenStore): Promise<void> {
  const headers = { Authorization: `Bearer ${useTokenStore.getState().token}` }
  sendRequest(accountApi.logOut(), { headers }).catch(() => {})
  useTokenStore.setState({ token: null })
  await Promise.all([clearOwnerData(), tokenStore.deleteToken()])
}
