import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { invalidateQueries } from '@/api/query-client'
import {
  walletApi,
  type CashFlow,
  type StartedTopUp,
  type Transaction,
  type TransactionDetail,
  type TransactionFilters,
  type WalletSummary,
} from '@/api/wallet'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

const POLL_INTERVAL_MS = 2500

export function useWalletSummary(): UseQueryResult<WalletSummary> {
  return useApiQuery(walletApi.getSummary())
}

export function useCashFlow(month: string): UseQueryResult<CashFlow> {
  return useApiQuery(walletApi.getCashFlow(month))
}

export function useTransactionHistory(filters: TransactionFilters): ListQuery<Transaction> {
  return useApiList(walletApi.listTransactions(filters))
}

/** Polls a pending top-up, and refreshes the balance and the history once it has an outcome. */
export function useTransactionDetail(id: string): UseQueryResult<TransactionDetail> {
  const query = useApiQuery(walletApi.getTransaction(id), {
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  })
  const topUpStatus = query.data?.topup ? query.data.status : undefined
  useEffect(() => {
    if (topUpStatus && topUpStatus !== 'pending') void invalidateQueries()
  }, [topUpStatus])
  return query
}

export function useIsTopUpUnavailable(): boolean {
  return useApiQuery(walletApi.getTopUpAvailability()).data?.isAvailable === false
}

export function useStartTopUp(onSuccess: (topUp: StartedTopUp) => void): Write<number> {
  const { t } = useTranslation()
  return useWrite({
    request: walletApi.startTopUp,
    pin: (amountIdr) => ({
      title: t('wallet.topUp.pinTitle'),
      description: t('wallet.topUp.pinDescription'),
      amountIdr,
    }),
    onSuccess,
  })
}
