import { changeLanguage } from '@/locales/i18n'
import type { Services } from '@/services/services'
import { usePendingWritesStore } from '@/stores/pending-writes'
import { usePreferencesStore } from '@/stores/preferences'
import { useSessionStore, useTokenStore } from '@/stores/session'
import { restoreCache } from './cache-persistence'
import { configureHttp } from './interceptors'

/** Loads everything that the first frame depends on. It waits for no request. */
export async function startApp(services: Services): Promise<void> {
  configureHttp(services)
  const [token] = await Promise.all([
    // A token that the keystore cannot decrypt, as after a restore from backup, means signed out.
    services.tokenStore.getToken().catch(() => null),
    usePreferencesStore.persist.rehydrate(),
    useSessionStore.persist.rehydrate(),
    usePendingWritesStore.persist.rehydrate(),
  ])
  await changeLanguage(usePreferencesStore.getState().language)
  const { owner } = useSessionStore.getState()
  if (owner) await restoreCache(owner.id)
  // The iOS keychain outlives a reinstall, so a token can exist without its owner.
  useTokenStore.setState({ token: owner ? token : null })
}
