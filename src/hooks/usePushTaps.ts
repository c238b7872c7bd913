import { useEffect, useEffectEvent, useState } from 'react'
import { navigationRef } from '@/navigation/navigate'
import { openTargetRoute } from '@/navigation/target-route'
import { useServices } from '@/services/services'
import { usePinPromptStore } from '@/stores/pin-prompt'
import { useIsSignedIn } from '@/stores/session'
import { useMarkRead } from './notifications'

type Tap = { route: string; notificationId: string }

/** Opens a tapped push once the owner is signed in, the navigator is ready and no PIN is asked. */
export function usePushTaps(): void {
  const { push } = useServices()
  const markRead = useMarkRead()
  const isSignedIn = useIsSignedIn()
  const isPinPromptOpen = usePinPromptStore((state) => state.prompt !== null)
  const [pendingTap, setPendingTap] = useState<Tap | null>(null)

  const openTap = useEffectEvent(({ route, notificationId }: Tap) => {
    setPendingTap(null)
    openTargetRoute(route, notificationId)
    markRead.submit(notificationId)
  })

  useEffect(
    () => push.onOpen((route, notificationId) => setPendingTap({ route, notificationId })),
    [push],
  )

  useEffect(() => {
    if (!pendingTap || !isSignedIn || isPinPromptOpen) return
    if (!navigationRef.isReady()) {
      return navigationRef.addListener('ready', () => openTap(pendingTap))
    }
    const timer = setTimeout(() => openTap(pendingTap))
    return () => clearTimeout(timer)
  }, [pendingTap, isSignedIn, isPinPromptOpen])
}
