import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { TransactionDetail } from '@/api/wallet'
import { Notice } from '@/components/primitives/Notice'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'
import { formatRecentTime } from '@/lib/dates'
import { playHaptic } from '@/lib/haptics'
import { STATUS_TONES } from './transaction-appearance'

type Props = { status: TransactionDetail['status']; topUp: NonNullable<TransactionDetail['topup']> }

export function TopUpStatus({ status, topUp }: Props) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  const previousStatus = useRef(status)

  useEffect(() => {
    if (status !== previousStatus.current) playHaptic(status === 'success' ? 'success' : 'error')
    previousStatus.current = status
  }, [status])

  const outcome = status === 'failed' ? (topUp.failureReason ?? 'declined') : status
  const message = t(`wallet.topUp.outcomes.${outcome}`, {
    time: formatRecentTime(topUp.expiresAt),
    amount: formatAmount(topUp.paidAmountIdr ?? 0),
  })
  return (
    <Notice
      tone={STATUS_TONES[status]}
      icon={status === 'pending' ? 'clock' : undefined}
      message={message}
      isAnnounced
    />
  )
}
