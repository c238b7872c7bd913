import type { UseQueryResult } from '@tanstack/react-query'
import {
  insightsApi,
  type CreatorInsight,
  type InsightKind,
  type InsightSummary,
} from '@/api/insights'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'

export function useInsightSummary(): UseQueryResult<InsightSummary> {
  return useApiQuery(insightsApi.getSummary())
}

export function useInsightsOfKind(kind: InsightKind): ListQuery<CreatorInsight> {
  return useApiList(insightsApi.listKindInsights(kind))
}

export function useInsightsOfCreator(id: string): UseQueryResult<{ insights: CreatorInsight[] }> {
  return useApiQuery(insightsApi.listCreatorInsights(id))
}
