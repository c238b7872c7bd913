import { BonusLevelsScreen } from '@/components/screens/levels/BonusLevelsScreen'
import type { RouteDefinition } from '@/navigation/types'

export type InsightsParams = {
  BonusLevels: undefined
}

export const insightsRoutes: RouteDefinition[] = [
  { name: 'BonusLevels', path: 'bonus-levels', component: BonusLevelsScreen },
]
