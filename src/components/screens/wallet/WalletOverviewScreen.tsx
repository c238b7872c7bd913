import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TransactionFilters } from '@/api/wallet'
import { BalanceCard, BalanceCardSkeleton } from '@/components/features/common/BalanceCard'
import { QueryContent } from '@/components/features/common/QueryContent'
import { WalletExportButton } from '@/components/features/exports/WalletExportButton'
import { HistoryFilters } from '@/components/features/wallet/HistoryFilters'
import { HistoryRow } from '@/components/features/wallet/HistoryRow'
import { PendingTopUpNotice } from '@/components/features/wallet/PendingTopUpNotice'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'
import { useTransactionHistory, useWalletSummary } from '@/hooks/wallet'
import { formatDayLabel } from '@/lib/dates'
import { parseMonthParam } from '@/lib/months'
import type { ScreenProps } from '@/navigation/types'

export function WalletOverviewScreen({ route, navigation }: ScreenProps<'Wallet'>) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  // The month is a route parameter, so that another screen can open the history of one.
  const month = parseMonthParam(route.params?.month)
  const [otherFilters, setOtherFilters] = useState<TransactionFilters>({})
  const filters = { ...otherFilters, month }
  const summary = useWalletSummary()
  const history = useTransactionHistory(filters)
  const pendingTopUp = history.data?.find((transaction) => transaction.status === 'pending')
  const isFiltered = Object.values(filters).some(Boolean)
  // When nothing has loaded, the list's error or offline state is the only one shown.
  const isBalanceShown =
    summary.data !== undefined || history.data !== undefined || summary.isFetching

  function changeFilters(newFilters: TransactionFilters): void {
    setOtherFilters(newFilters)
    navigation.setParams({ month: newFilters.month })
  }

  return (
    <ScreenFrame
      title={t('common.menu.Wallet')}
      query={summary}
      actions={<WalletExportButton month={month} />}
    >
      <PagedList
        query={history}
        getKey={(transaction) => transaction.id}
        getSectionLabel={(transaction) => formatDayLabel(transaction.createdAt)}
        renderItem={(transaction) => <HistoryRow transaction={transaction} />}
        header={
          <>
            {isBalanceShown && (
              <QueryContent query={summary} skeleton={<BalanceCardSkeleton hasCaption />}>
                {({ balanceIdr, owedIdr }) => (
                  <BalanceCard
                    balanceIdr={balanceIdr}
                    caption={t('wallet.owed', { amount: formatAmount(owedIdr) })}
                  />
                )}
              </QueryContent>
            )}
            {pendingTopUp && <PendingTopUpNotice id={pendingTopUp.id} />}
            <HistoryFilters filters={filters} onChange={changeFilters} />
          </>
        }
        empty={
          isFiltered ? (
            <EmptyState
              icon="filter"
              title={t('wallet.noMatches.title')}
              description={t('wallet.noMatches.description')}
            >
              <Button label={t('wallet.noMatches.clear')} onPress={() => changeFilters({})} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="credit-card"
              title={t('wallet.empty.title')}
              description={t('wallet.empty.description')}
            />
          )
        }
      />
    </ScreenFrame>
  )
}
