import type { Promotion } from '@/api/promotions'
import type { Tone } from '@/components/primitives/tones'

export const STATUS_TONES: Record<Promotion['status'], Tone> = {
  pending_review: 'warning',
  approved: 'success',
  live: 'success',
  rejected: 'accent',
  cancelled: 'neutral',
  ended: 'neutral',
}

export const isRefunded = ({ status }: Promotion): boolean =>
  status === 'rejected' || status === 'cancelled'
