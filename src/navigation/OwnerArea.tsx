import { useEffect, useState } from 'react'
import { Keyboard, View } from 'react-native'
import type { Owner } from '@/api/account'
import { ApiError } from '@/api/errors'
import { PinSheet } from '@/components/features/pin/PinSheet'
import { SheetsSuspendedContext } from '@/components/primitives/Sheet'
import { SetPinScreen } from '@/components/screens/account/SetPinScreen'
import { OwnerContext } from '@/hooks/account'
import { useLiveUpdates } from '@/hooks/useLiveUpdates'
import { useSessionSync } from '@/hooks/useSessionSync'
import { usePinPromptStore } from '@/stores/pin-prompt'
import { useIsSignedIn } from '@/stores/session'
import { AppNavigator } from './AppNavigator'

type Props = { owner: Owner }

/**
 * One owner's screens. When the session expires they stay mounted under Sign in, which keeps the
 * route, its parameters and any form input.
 */
export function OwnerArea({ owner }: Props) {
  const isSignedIn = useIsSignedIn()
  const prompt = usePinPromptStore((state) => state.prompt)
  const isUsable = isSignedIn && owner.hasPin
  const [hasBeenUsable, setHasBeenUsable] = useState(false)
  if (isUsable && !hasBeenUsable) setHasBeenUsable(true)
  useSessionSync(owner.id)
  useLiveUpdates()

  useEffect(() => {
    if (isSignedIn) return
    Keyboard.dismiss()
    prompt?.reject(new ApiError(401, 'unauthenticated'))
  }, [isSignedIn, prompt])

  const isCovered = !isUsable || prompt !== null
  return (
    <OwnerContext value={owner}>
      <SheetsSuspendedContext value={isCovered}>
        <View aria-hidden={isCovered} collapsable={false} className="flex-1">
          {hasBeenUsable && <AppNavigator />}
        </View>
      </SheetsSuspendedContext>
      {isUsable && prompt && <PinSheet prompt={prompt} />}
      {isSignedIn && !owner.hasPin && <SetPinScreen />}
    </OwnerContext>
  )
}
