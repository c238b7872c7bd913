import type { WithdrawalTab } from '@/api/withdrawals'
import { AddViolationScreen } from '@/components/screens/violations/AddViolationScreen'
import { ViolationsScreen } from '@/components/screens/violations/ViolationsScreen'
import { PayBonusesScreen } from '@/components/screens/withdrawals/PayBonusesScreen'
import { WithdrawalDetailScreen } from '@/components/screens/withdrawals/WithdrawalDetailScreen'
import { WithdrawalHistoryScreen } from '@/components/screens/withdrawals/WithdrawalHistoryScreen'
import { WithdrawalsScreen } from '@/components/screens/withdrawals/WithdrawalsScreen'
import type { RouteDefinition } from '@/navigation/types'

export type WithdrawalsParams = {
  Withdrawals: { tab?: WithdrawalTab } | undefined
  WithdrawalDetail: { id: string }
  WithdrawalHistory: { creatorId: string }
  PayBonuses: { month: string }
  Violations: undefined
  AddViolation: { creatorId?: string } | undefined
}

export const withdrawalsRoutes: RouteDefinition[] = [
  { name: 'Withdrawals', path: 'withdrawals', component: WithdrawalsScreen },
  { name: 'WithdrawalDetail', path: 'withdrawals/:id', component: WithdrawalDetailScreen },
  {
    name: 'WithdrawalHistory',
    path: 'creators/:creatorId/withdrawals',
    component: WithdrawalHistoryScreen,
  },
  { name: 'PayBonuses', path: 'pay-bonuses/:month', component: PayBonusesScreen },
  { name: 'Violations', path: 'violations', component: ViolationsScreen },
  { name: 'AddViolation', path: 'violations/new', component: AddViolationScreen },
]
