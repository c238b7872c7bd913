import { SwitchRow, type SwitchRowProps } from '@/components/primitives/SwitchRow'
import { useIsOffline } from '@/stores/connectivity'

/** A switch that starts a write. It is disabled while offline. */
export function WriteSwitchRow({ isDisabled, ...props }: SwitchRowProps) {
  return <SwitchRow isDisabled={useIsOffline() || isDisabled} {...props} />
}
