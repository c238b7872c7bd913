import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import {
  withdrawalsApi,
  type BatchApproval,
  type BonusPreview,
  type CreatorPayout,
  type CreatorWithdrawalPage,
  type PendingSummary,
  type Withdrawal,
  type WithdrawalTab,
  type WithdrawalWithNet,
} from '@/api/withdrawals'
import { playHaptic } from '@/lib/haptics'
import { describeRecipient, sumWithdrawals } from '@/lib/withdrawals'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

const RECENT_WITHDRAWAL_COUNT = 5

export function useWithdrawals(tab: WithdrawalTab): ListQuery<WithdrawalWithNet> {
  return useApiList(withdrawalsApi.listWithdrawals(tab))
}

export function usePendingSummary(): UseQueryResult<PendingSummary> {
  return useApiQuery(withdrawalsApi.getPendingSummary())
}

export function useWithdrawal(id: string): UseQueryResult<WithdrawalWithNet> {
  return useApiQuery(withdrawalsApi.getWithdrawal(id))
}

export function useRecentWithdrawals(creatorId: string): UseQueryResult<CreatorWithdrawalPage> {
  return useApiQuery(withdrawalsApi.listCreatorWithdrawals(creatorId, RECENT_WITHDRAWAL_COUNT))
}

export function useWithdrawalHistory(creatorId: string): ListQuery<Withdrawal> {
  return useApiList(withdrawalsApi.listCreatorWithdrawals(creatorId))
}

export function useApproveWithdrawal(): Write<Withdrawal> {
  const { t } = useTranslation()
  return useWrite({
    request: ({ id }: Withdrawal) => withdrawalsApi.approveWithdrawal(id),
    pin: (withdrawal) => ({
      title: t('withdrawals.approval.title'),
      amountIdr: withdrawal.amountIdr,
      description: describeRecipient(withdrawal),
    }),
    successMessage: ({ amountIdr, displayName }) =>
      t('withdrawals.approval.done', { amountIdr, displayName }),
  })
}

export function useApproveWithdrawals(
  onSuccess: (approval: BatchApproval) => void,
): Write<Withdrawal[]> {
  const { t } = useTranslation()
  return useWrite({
    request: (batch: Withdrawal[]) => withdrawalsApi.approveWithdrawals(batch.map(({ id }) => id)),
    pin: (batch) => ({
      title: t('withdrawals.batch.title', { count: batch.length }),
      amountIdr: sumWithdrawals(batch),
      description: batch.map(({ displayName }) => displayName).join(', '),
    }),
    onSuccess(approval) {
      playHaptic(approval.results.some(({ refusal }) => refusal) ? 'error' : 'success')
      onSuccess(approval)
    },
  })
}

export function useRejectWithdrawal(withdrawal: Withdrawal, onSuccess: () => void): Write<string> {
  const { t } = useTranslation()
  return useWrite({
    request: (reason: string) => withdrawalsApi.rejectWithdrawal(withdrawal.id, reason),
    pin: (reason) => ({
      title: t('withdrawals.rejection.title'),
      amountIdr: withdrawal.amountIdr,
      description: `${withdrawal.displayName} · ${reason}`,
    }),
    showsErrorInline: true,
    successMessage: ({ displayName }) => t('withdrawals.rejection.done', { displayName }),
    onSuccess,
  })
}

export function useBonusPreview(month: string): UseQueryResult<BonusPreview> {
  return useApiQuery(withdrawalsApi.previewBonuses(month))
}

export function useCreatorPayouts(month: string): ListQuery<CreatorPayout> {
  return useApiList(withdrawalsApi.listCreatorPayouts(month))
}

export function usePayBonuses(month: string, onSuccess: () => void): Write<BonusPreview> {
  const { t } = useTranslation()
  return useWrite({
    request: ({ totalIdr }: BonusPreview) => withdrawalsApi.payBonuses(month, totalIdr),
    pin: ({ totalIdr, creatorCount }) => ({
      title: t('withdrawals.bonuses.title'),
      amountIdr: totalIdr,
      description: t('withdrawals.bonuses.recipients', { month, count: creatorCount }),
    }),
    successMessage: ({ totalIdr, creatorCount }) =>
      t('withdrawals.bonuses.done', { totalIdr, count: creatorCount }),
    onSuccess,
  })
}
