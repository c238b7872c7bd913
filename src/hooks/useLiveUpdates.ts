import { useEffect, useState } from 'react'
import { createInvalidationQueue } from '@/api/invalidation-queue'
import { useServices } from '@/services/services'
import { applyLeaderboardUpdate } from './events'
import { usePushRegistration } from './push'
import { usePushTaps } from './usePushTaps'
import { useSocketConnection } from './useSocketConnection'
import { useSocketEvent } from './useSocketEvent'

const WITHDRAWAL_PREFIXES = ['/withdrawals', '/creators', '/home', '/badges']
const RESOURCE_PREFIXES = {
  submissions: ['/campaigns', '/badges'],
  withdrawals: ['/withdrawals'],
  wallet: ['/'],
}

/** Connects the socket and push notifications for as long as an owner is signed in. */
export function useLiveUpdates(): void {
  const { push } = useServices()
  const [queue] = useState(createInvalidationQueue)
  useSocketConnection()
  usePushRegistration()
  usePushTaps()

  useSocketEvent('leaderboard:update', applyLeaderboardUpdate)
  useSocketEvent('withdrawal:new', () => queue.addPrefixes(WITHDRAWAL_PREFIXES))
  useSocketEvent('records:changed', ({ resource }) =>
    queue.addPrefixes(RESOURCE_PREFIXES[resource]),
  )
  // A notification can concern any record. Only the visible screen's queries refetch.
  useSocketEvent('notification:new', () => queue.addPrefixes(['/']))
  useSocketEvent('sync:required', () => queue.addPrefixes(['/']))
  useEffect(() => push.onReceive(() => queue.addPrefixes(['/'])), [push, queue])
  useEffect(() => queue.clear, [queue])
}
