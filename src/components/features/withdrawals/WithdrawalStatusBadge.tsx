import { useTranslation } from 'react-i18next'
import type { Withdrawal } from '@/api/withdrawals'
import { Badge } from '@/components/primitives/Badge'
import type { Tone } from '@/components/primitives/tones'

const STATUS_TONES: Record<Withdrawal['status'], Tone> = {
  pending: 'warning',
  approved: 'neutral',
  paid: 'success',
  failed: 'accent',
  rejected: 'accent',
}

type Props = { status: Withdrawal['status'] }

export function WithdrawalStatusBadge({ status }: Props) {
  const { t } = useTranslation()
  return <Badge label={t(`withdrawals.status.${status}`)} tone={STATUS_TONES[status]} />
}
