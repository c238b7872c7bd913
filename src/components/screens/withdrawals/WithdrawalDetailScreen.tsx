import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { WithdrawalWithNet } from '@/api/withdrawals'
import { InsufficientBalanceNotice } from '@/components/features/common/InsufficientBalanceNotice'
import { QueryContent } from '@/components/features/common/QueryContent'
import { CreatorWithdrawals } from '@/components/features/withdrawals/CreatorWithdrawals'
import { DecisionButtons } from '@/components/features/withdrawals/DecisionButtons'
import { describeAvailableNet } from '@/components/features/withdrawals/describe-available-net'
import { RejectWithdrawalSheet } from '@/components/features/withdrawals/RejectWithdrawalSheet'
import { WithdrawalSummary } from '@/components/features/withdrawals/WithdrawalSummary'
import { WithdrawalTimeline } from '@/components/features/withdrawals/WithdrawalTimeline'
import { Notice } from '@/components/primitives/Notice'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useApproveWithdrawal, usePendingSummary, useWithdrawal } from '@/hooks/withdrawals'
import { exceedsAvailableNet } from '@/lib/withdrawals'
import type { ScreenProps } from '@/navigation/types'

function DecisionFooter({ withdrawal }: { withdrawal: WithdrawalWithNet }) {
  const approval = useApproveWithdrawal()
  const { data: summary } = usePendingSummary()
  const [isRejecting, setIsRejecting] = useState(false)
  const shortfallIdr = summary ? withdrawal.amountIdr - summary.balanceIdr : 0
  return (
    <>
      {exceedsAvailableNet(withdrawal) ? (
        <Notice tone="accent" message={describeAvailableNet(withdrawal)} />
      ) : (
        shortfallIdr > 0 && <InsufficientBalanceNotice shortfallIdr={shortfallIdr} />
      )}
      <DecisionButtons
        withdrawal={withdrawal}
        placement="footer"
        exceedsBalance={shortfallIdr > 0}
        onApprove={() => approval.submit(withdrawal)}
        onReject={() => setIsRejecting(true)}
      />
      <RejectWithdrawalSheet
        withdrawal={withdrawal}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
      />
    </>
  )
}

export function WithdrawalDetailScreen({ route }: ScreenProps<'WithdrawalDetail'>) {
  const { t } = useTranslation()
  const { id } = route.params
  const query = useWithdrawal(id)
  return (
    <ScrollingScreen
      key={id}
      title={t('withdrawals.detail.title')}
      query={query}
      footer={query.data?.status === 'pending' && <DecisionFooter withdrawal={query.data} />}
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <CardSkeleton />
            <CardSkeleton lineCount={3} />
          </>
        }
      >
        {(withdrawal) => (
          <>
            <WithdrawalSummary withdrawal={withdrawal} />
            <WithdrawalTimeline withdrawal={withdrawal} />
            <CreatorWithdrawals creatorId={withdrawal.creatorId} excludedId={id} />
          </>
        )}
      </QueryContent>
    </ScrollingScreen>
  )
}
