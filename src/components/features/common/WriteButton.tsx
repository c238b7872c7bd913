import { Button, type ButtonProps } from '@/components/primitives/Button'
import { useIsOffline } from '@/stores/connectivity'

/** A button that starts a write. It is disabled while offline. */
export function WriteButton({ isDisabled, ...props }: ButtonProps) {
  return <Button isDisabled={useIsOffline() || isDisabled} {...props} />
}
