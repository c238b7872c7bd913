import type { RouteDefinition } from '@/navigation/types'

export type WithdrawalsParams = {
  Withdrawals: undefined
  WithdrawalDetail: { id: string }
  PayBonuses: { month: string }
  Violations: undefined
  AddViolation: { creatorId?: string } | undefined
}

export const withdrawalsRoutes: RouteDefinition[] = []
