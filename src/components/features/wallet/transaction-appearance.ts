import type { Transaction } from '@/api/wallet'
import type { IconName } from '@/components/primitives/Icon'
import type { TextColor } from '@/components/primitives/Text'
import type { Tone } from '@/components/primitives/tones'
import { formatRupiah, formatSignedRupiah } from '@/lib/format'

const TYPE_ICONS: Record<Transaction['type'], IconName> = {
  topup: 'arrow-down-left',
  settlement: 'download',
  owner_payout: 'user',
  withdrawal: 'arrow-up-right',
  withdrawal_reversal: 'rotate-ccw',
  bonus_payout: 'gift',
  campaign_hold: 'film',
  campaign_refund: 'rotate-ccw',
  promotion: 'image',
  promotion_refund: 'rotate-ccw',
}

export const STATUS_TONES: Record<Transaction['status'], Tone> = {
  pending: 'warning',
  success: 'success',
  failed: 'accent',
}

type Appearance = {
  icon: IconName
  tone: Tone
  amountColor: TextColor
  format: (amountIdr: number) => string
}

/** Only a successful transaction has a sign, since no other changed the balance. */
export function getTransactionAppearance({ type, status, amountIdr }: Transaction): Appearance {
  const icon = TYPE_ICONS[type]
  if (status !== 'success') {
    const amountColor = status === 'failed' ? 'textSecondary' : 'text'
    return { icon, tone: STATUS_TONES[status], amountColor, format: formatRupiah }
  }
  return amountIdr > 0
    ? { icon, tone: 'success', amountColor: 'success', format: formatSignedRupiah }
    : { icon, tone: 'neutral', amountColor: 'text', format: formatSignedRupiah }
}
