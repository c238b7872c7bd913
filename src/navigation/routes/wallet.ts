import type { RouteDefinition } from '@/navigation/types'

export type WalletParams = {
  Wallet: { month?: string } | undefined
  TransactionDetail: { id: string }
  TopUp: { amountIdr?: number } | undefined
}

export const walletRoutes: RouteDefinition[] = []
