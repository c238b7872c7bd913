import type { RouteDefinition } from '@/navigation/types'

export type RecruitingParams = {
  TalentPool: { tab?: 'applicants' } | undefined
  Share: undefined
}

export const recruitingRoutes: RouteDefinition[] = []
