import { CreatorProfileScreen } from '@/components/screens/creators/CreatorProfileScreen'
import { CreatorsScreen } from '@/components/screens/creators/CreatorsScreen'
import { CreatorBonusScreen } from '@/components/screens/recaps/CreatorBonusScreen'
import { RecapScreen } from '@/components/screens/recaps/RecapScreen'
import type { RouteDefinition } from '@/navigation/types'

export type RecapsParams = {
  Recap: { month?: string } | undefined
  CreatorBonus: { month: string; creatorId: string }
  Creators: { insight?: string } | undefined
  CreatorProfile: { id: string }
}

export const recapsRoutes: RouteDefinition[] = [
  { name: 'Recap', path: 'recap/:month?', component: RecapScreen },
  { name: 'CreatorBonus', path: 'recap/:month/creators/:creatorId', component: CreatorBonusScreen },
  { name: 'Creators', path: 'creators', component: CreatorsScreen },
  { name: 'CreatorProfile', path: 'creators/:id', component: CreatorProfileScreen },
]
