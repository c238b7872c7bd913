import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { accountApi } from '@/api/account'
import { createQueryOptions } from '@/api/query-client'
import { persistCache } from '@/session/cache-persistence'
import { watchPendingWrites } from '@/session/write-outcome'
import { useIsOffline } from '@/stores/connectivity'
import { usePinPromptStore } from '@/stores/pin-prompt'
import { useIsSignedIn, useSessionStore } from '@/stores/session'

/** While `ownerId` is signed in: persists the cache, refreshes the owner, checks pending writes. */
export function useSessionSync(ownerId: string): void {
  const isSignedIn = useIsSignedIn()
  const isOffline = useIsOffline()
  const isPinPromptOpen = usePinPromptStore((state) => state.prompt !== null)
  const { data: owner, isFetchedAfterMount } = useQuery({
    ...createQueryOptions(accountApi.getOwner()),
    enabled: isSignedIn,
  })

  useEffect(() => persistCache(ownerId), [ownerId])

  useEffect(() => {
    if (owner && isFetchedAfterMount) useSessionStore.setState({ owner })
  }, [owner, isFetchedAfterMount])

  useEffect(() => {
    if (isSignedIn && !isOffline && !isPinPromptOpen) return watchPendingWrites()
  }, [isSignedIn, isOffline, isPinPromptOpen])
}
