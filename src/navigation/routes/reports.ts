import type { RouteDefinition } from '@/navigation/types'

export type ReportsParams = {
  ImportReport: { month?: string } | undefined
  ImportHistory: undefined
}

export const reportsRoutes: RouteDefinition[] = []
