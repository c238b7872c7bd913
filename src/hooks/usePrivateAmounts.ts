import { formatRupiah, MASKED_RUPIAH } from '@/lib/format'
import { usePreferencesStore } from '@/stores/preferences'

export type FormatPrivateAmount = (
  amountIdr: number,
  format?: (amountIdr: number) => string,
) => string

/** Returns a formatter that gives `Rp •••••` in privacy mode. Use it for labels too. */
export function usePrivateAmounts(): FormatPrivateAmount {
  const isPrivacyModeOn = usePreferencesStore((state) => state.isPrivacyModeOn)
  return (amountIdr, format = formatRupiah) => (isPrivacyModeOn ? MASKED_RUPIAH : format(amountIdr))
}
