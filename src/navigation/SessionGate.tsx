import { SignInScreen } from '@/components/screens/account/SignInScreen'
import { useIsSignedIn, useSessionStore } from '@/stores/session'
import { OwnerArea } from './OwnerArea'

export function SessionGate() {
  const owner = useSessionStore((state) => state.owner)
  const isSignedIn = useIsSignedIn()
  return (
    <>
      {owner && <OwnerArea key={owner.id} owner={owner} />}
      {!isSignedIn && <SignInScreen expiredEmail={owner?.email} />}
    </>
  )
}
