import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { createPersistOptions } from './storage'

export type Preferences = {
  isPrivacyModeOn: boolean
  language: 'system' | 'en' | 'id'
  theme: 'system' | 'light' | 'dark'
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ isPrivacyModeOn: false, language: 'system', theme: 'system' }),
    createPersistOptions('preferences'),
  ),
)

export function setPreferences(preferences: Partial<Preferences>): void {
  usePreferencesStore.setState(preferences)
}
