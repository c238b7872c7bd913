import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { PendingSummary, Withdrawal, WithdrawalWithNet } from '@/api/withdrawals'
import { AvatarCardsSkeleton } from '@/components/features/common/AvatarCardsSkeleton'
import { InsufficientBalanceNotice } from '@/components/features/common/InsufficientBalanceNotice'
import { DecisionButtons } from '@/components/features/withdrawals/DecisionButtons'
import { PendingWithdrawalCard } from '@/components/features/withdrawals/PendingWithdrawalCard'
import { RejectWithdrawalSheet } from '@/components/features/withdrawals/RejectWithdrawalSheet'
import type { BatchSelection } from '@/components/features/withdrawals/useBatchSelection'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Skeleton } from '@/components/primitives/Skeleton'
import { PagedList } from '@/components/sections/PagedList'
import type { ListQuery } from '@/hooks/useApiQuery'
import { useApproveWithdrawal } from '@/hooks/withdrawals'
import { exceedsAvailableNet, sumWithdrawals } from '@/lib/withdrawals'
import { navigateTo } from '@/navigation/navigate'

type Props = {
  query: ListQuery<WithdrawalWithNet>
  summary?: PendingSummary
  selection: BatchSelection
}

export function PendingWithdrawalList({ query, summary, selection }: Props) {
  const { t } = useTranslation()
  const approval = useApproveWithdrawal()
  const [rejection, setRejection] = useState<{ withdrawal: Withdrawal; isOpen: boolean }>()
  const approvable = (query.data ?? []).filter((withdrawal) => !exceedsAvailableNet(withdrawal))
  const shortfallIdr = summary ? sumWithdrawals(approvable) - summary.balanceIdr : 0

  const renderCard = (withdrawal: WithdrawalWithNet): ReactElement =>
    selection.isActive ? (
      <PendingWithdrawalCard
        withdrawal={withdrawal}
        selection={selection.getItemState(withdrawal)}
        onPress={() => selection.toggleItem(withdrawal)}
      />
    ) : (
      <PendingWithdrawalCard
        withdrawal={withdrawal}
        onPress={() => navigateTo('WithdrawalDetail', { id: withdrawal.id })}
        actions={
          <DecisionButtons
            withdrawal={withdrawal}
            placement="card"
            onApprove={() => approval.submit(withdrawal)}
            onReject={() => setRejection({ withdrawal, isOpen: true })}
          />
        }
      />
    )

  return (
    <>
      <PagedList
        query={query}
        layout="cards"
        getKey={({ id }) => id}
        renderItem={renderCard}
        header={
          shortfallIdr > 0 && (
            <InsufficientBalanceNotice
              shortfallIdr={shortfallIdr}
              tone="warning"
              message={t('withdrawals.pendingShortfall', { shortfallIdr })}
            />
          )
        }
        skeleton={
          <AvatarCardsSkeleton>
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="h-11" />
          </AvatarCardsSkeleton>
        }
        empty={
          <EmptyState
            icon="check"
            tone="success"
            title={t('withdrawals.empty.pending.title')}
            description={t('withdrawals.empty.pending.description')}
          />
        }
      />
      {rejection && (
        <RejectWithdrawalSheet
          key={rejection.withdrawal.id}
          {...rejection}
          onClose={() => setRejection({ ...rejection, isOpen: false })}
        />
      )}
    </>
  )
}
