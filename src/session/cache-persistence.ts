import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import { queryClient } from '@/api/query-client'
import { useSessionStore } from '@/stores/session'
import { serializeSnapshot } from './cache-snapshot'

const MAX_AGE_MS = 30 * 86_400_000

const getStorageKey = (ownerId: string): string => `query-cache:${ownerId}`

function createPersistOptions(ownerId: string) {
  const persister = createAsyncStoragePersister({
    key: getStorageKey(ownerId),
    serialize: serializeSnapshot,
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
}

/** Saves the cache after each change until the returned function is called. */
export function persistCache(ownerId: string): () => void {
  return persistQueryClientSubscribe({
    ...createPersistOptions(ownerId),
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
    },
  })
}

export async function deleteCache(ownerId: string): Promise<void> {
  queryClient.clear()
  await AsyncStorage.removeItem(getStorageKey(ownerId))
}
