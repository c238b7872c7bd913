import AsyncStorage from '@react-native-async-storage/async-storage'
import { createJSONStorage, type PersistOptions } from 'zustand/middleware'

/** Options for a store that `startApp` loads from AsyncStorage before the first frame. */
export function createPersistOptions<State>(name: string): PersistOptions<State> {
  return { name, version: 1, skipHydration: true, storage: createJSONStorage(() => AsyncStorage) }
}
