import type { InitialState } from '@react-navigation/native'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import type { Owner } from '@/api/account'
import { createPersistOptions } from './storage'

type SessionState = {
  /** Stays set after the session expires, so that the same owner keeps their screens and cache. */
  owner: Owner | null
  /** The route at the moment of expiry, for an app that is restarted before the next sign-in. */
  savedNavigationState: InitialState | null
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({ owner: null, savedNavigationState: null }),
    createPersistOptions('session'),
  ),
)

/** Separate from the session store because only the secure token store may persist it. */
export const useTokenStore = create<{ token: string | null }>(() => ({ token: null }))

export const useIsSignedIn = (): boolean => useTokenStore((state) => state.token !== null)
