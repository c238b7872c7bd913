import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { DehydrateOptions } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import { AppState } from 'react-native'
import { queryClient } from '@/api/query-client'
import { useSessionStore } from '@/stores/session'
import { createSnapshotSerializer } from './cache-snapshot'

const MAX_AGE_MS = 30 * 86_400_000
/** Lets a screen render, and its other responses arrive, before the save. */
const SAVE_DELAY_MS = 500

const DEHYDRATE_OPTIONS: DehydrateOptions = {
  shouldDehydrateMutation: () => false,
  shouldDehydrateQuery: (query) => query.state.data !== undefined,
}

const getStorageKey = (ownerId: string): string => `query-cache:${ownerId}`

function createPersistOptions(ownerId: string) {
  const persister = createAsyncStoragePersister({
    key: getStorageKey(ownerId),
    serialize: createSnapshotSerializer(),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      async setItem(key, value) {
        // Writes are throttled, so one can arrive after the owner has signed out.
        if (useSessionStore.getState().owner?.id === ownerId) await AsyncStorage.setItem(key, value)
      },
    },
  })
  // Another version of the app may expect other response shapes, so it starts with an empty cache.
  return { queryClient, persister, buster: Constants.expoConfig?.version, maxAge: MAX_AGE_MS }
}

export async function restoreCache(ownerId: string): Promise<void> {
  // The library deletes a snapshot that it cannot read. The app then starts with an empty cache.
  await persistQueryClientRestore(createPersistOptions(ownerId)).catch(() => {})
  // The snapshot may predate the last write, however recent its data is.
  await queryClient.invalidateQueries({ refetchType: 'none' })
}

/**
 * Saves the cache after responses and when the app leaves the foreground, until the returned
 * function is called. The library's own subscription would save for every leaderboard update.
 */
export function persistCache(ownerId: string): () => void {
  const options = createPersistOptions(ownerId)
  let timer: ReturnType<typeof setTimeout> | undefined

  function saveCache(): void {
    clearTimeout(timer)
    timer = undefined
    void persistQueryClientSave({ ...options, dehydrateOptions: DEHYDRATE_OPTIONS })
  }

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual) {
      timer ??= setTimeout(saveCache, SAVE_DELAY_MS)
    }
  })
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') saveCache()
  })
  return () => {
    clearTimeout(timer)
    unsubscribeFromCache()
    appStateSubscription.remove()
  }
}

export async function deleteCache(ownerId: string): Promise<void> {
  queryClient.clear()
  await AsyncStorage.removeItem(getStorageKey(ownerId))
}
