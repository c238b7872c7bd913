import type { RouteDefinition } from '@/navigation/types'

export type PromotionsParams = {
  Promotions: undefined
  PromotionForm: { title?: string } | undefined
  PromotionDetail: { id: string }
}

export const promotionsRoutes: RouteDefinition[] = []
