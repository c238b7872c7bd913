import type { RouteDefinition } from '@/navigation/types'

export type RecapsParams = {
  Recap: { month?: string } | undefined
  CreatorBonus: { month: string; creatorId: string }
  Creators: { insight?: string } | undefined
  CreatorProfile: { id: string }
}

export const recapsRoutes: RouteDefinition[] = []
