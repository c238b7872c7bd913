import { CashFlowScreen } from '@/components/screens/wallet/CashFlowScreen'
import { TopUpFormScreen } from '@/components/screens/wallet/TopUpFormScreen'
import { TransactionDetailScreen } from '@/components/screens/wallet/TransactionDetailScreen'
import { WalletOverviewScreen } from '@/components/screens/wallet/WalletOverviewScreen'
import type { RouteDefinition } from '@/navigation/types'

export type WalletParams = {
  Wallet: { month?: string } | undefined
  TransactionDetail: { id: string }
  TopUp: { amountIdr?: number } | undefined
  CashFlow: { month: string }
}

export const walletRoutes: RouteDefinition[] = [
  { name: 'Wallet', path: 'wallet', component: WalletOverviewScreen },
  { name: 'TransactionDetail', path: 'transactions/:id', component: TransactionDetailScreen },
  { name: 'TopUp', path: 'wallet/top-up', component: TopUpFormScreen },
  { name: 'CashFlow', path: 'wallet/cash-flow/:month', component: CashFlowScreen },
]
