import type { RouteDefinition } from '@/navigation/types'

export type InsightsParams = {
  BonusLevels: undefined
  Assistant: { threadId?: string } | undefined
}

export const insightsRoutes: RouteDefinition[] = []
