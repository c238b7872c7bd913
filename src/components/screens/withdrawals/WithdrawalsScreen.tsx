import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { BatchApproval, WithdrawalTab } from '@/api/withdrawals'
import { BatchFooter } from '@/components/features/withdrawals/BatchFooter'
import { BatchResultSheet } from '@/components/features/withdrawals/BatchResultSheet'
import { useBatchSelection } from '@/components/features/withdrawals/useBatchSelection'
import { WithdrawalRow } from '@/components/features/withdrawals/WithdrawalRow'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Tabs } from '@/components/primitives/Tabs'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useApproveWithdrawals, usePendingSummary, useWithdrawals } from '@/hooks/withdrawals'
import { formatDayLabel } from '@/lib/dates'
import { formatInteger } from '@/lib/format'
import type { ScreenProps } from '@/navigation/types'
import { PendingWithdrawalList } from './PendingWithdrawalList'

const TABS: WithdrawalTab[] = ['pending', 'approved', 'rejected']

export function WithdrawalsScreen({ route, navigation }: ScreenProps<'Withdrawals'>) {
  const { t } = useTranslation()
  const tab = TABS.find((tab) => tab === route.params?.tab) ?? 'pending'
  const withdrawals = useWithdrawals(tab)
  const { data: summary } = usePendingSummary()
  const pending = tab === 'pending' ? (withdrawals.data ?? []) : []
  const selection = useBatchSelection(pending)
  // The write's own `result` is unset for an outcome that arrives after the PIN sheet has closed.
  const [batchResult, setBatchResult] = useState<BatchApproval | null>(null)
  const batchApproval = useApproveWithdrawals((approval) => {
    selection.stopSelecting()
    setBatchResult(approval)
  })

  function getTabLabel(value: WithdrawalTab): string {
    const label = t(`withdrawals.status.${value}`)
    return value === 'pending' && summary?.pendingCount
      ? `${label} · ${formatInteger(summary.pendingCount)}`
      : label
  }

  return (
    <ScreenFrame
      title={t('common.menu.Withdrawals')}
      query={withdrawals}
      actions={
        (selection.isActive || pending.length > 1) && (
          <Button
            label={t(selection.isActive ? 'common.cancel' : 'withdrawals.batch.select')}
            variant="link"
            onPress={selection.isActive ? selection.stopSelecting : selection.startSelecting}
            className="px-2.5"
          />
        )
      }
      footer={
        selection.isActive && (
          <BatchFooter
            selection={selection}
            isApproving={batchApproval.isPending}
            onApprove={() => batchApproval.submit(selection.selected)}
          />
        )
      }
    >
      <View className="px-4 pb-3">
        <Tabs
          options={TABS.map((value) => ({ value, label: getTabLabel(value) }))}
          value={tab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      </View>
      {tab === 'pending' ? (
        <PendingWithdrawalList query={withdrawals} summary={summary} selection={selection} />
      ) : (
        <PagedList
          key={tab}
          query={withdrawals}
          getKey={({ id }) => id}
          getSectionLabel={({ decidedAt, requestedAt }) => formatDayLabel(decidedAt ?? requestedAt)}
          renderItem={(withdrawal) => <WithdrawalRow withdrawal={withdrawal} titleBy="creator" />}
          empty={
            <EmptyState
              icon="arrow-up-right"
              title={t(`withdrawals.empty.${tab}.title`)}
              description={t(`withdrawals.empty.${tab}.description`)}
            />
          }
        />
      )}
      {batchResult && (
        <BatchResultSheet approval={batchResult} onClose={() => setBatchResult(null)} />
      )}
    </ScreenFrame>
  )
}
