import { PromotionDetailScreen } from '@/components/screens/promotions/PromotionDetailScreen'
import { PromotionFormScreen } from '@/components/screens/promotions/PromotionFormScreen'
import { PromotionListScreen } from '@/components/screens/promotions/PromotionListScreen'
import type { RouteDefinition } from '@/navigation/types'

export type PromotionsParams = {
  Promotions: undefined
  PromotionForm: { title?: string; targetUrl?: string } | undefined
  PromotionDetail: { id: string }
}

export const promotionsRoutes: RouteDefinition[] = [
  { name: 'Promotions', path: 'promotions', component: PromotionListScreen },
  { name: 'PromotionForm', path: 'promotions/new', component: PromotionFormScreen },
  { name: 'PromotionDetail', path: 'promotions/:id', component: PromotionDetailScreen },
]
