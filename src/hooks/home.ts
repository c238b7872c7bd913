import type { UseQueryResult } from '@tanstack/react-query'
import { homeApi, type Badges, type HomeSummary } from '@/api/home'
import { useApiQuery } from './useApiQuery'

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  return useApiQuery(homeApi.getSummary())
}

export function useBadges(): Badges | undefined {
  return useApiQuery(homeApi.getBadges()).data
}
