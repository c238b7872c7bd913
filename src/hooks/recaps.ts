import type { UseQueryResult } from '@tanstack/react-query'
import {
  recapsApi,
  type BonusDetail,
  type RecapFilters,
  type RecapList,
  type RecapRow,
} from '@/api/recaps'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'

/** Reads every month's totals at once, so that switching months is instant and works offline. */
export function useRecaps(): UseQueryResult<RecapList> {
  return useApiQuery(recapsApi.listRecaps())
}

export function useRecapRows(month: string, filters: RecapFilters): ListQuery<RecapRow> {
  return useApiList(recapsApi.listRows(month, filters), { keepsPreviousData: true })
}

export function useBonusDetail(month: string, creatorId: string): UseQueryResult<BonusDetail> {
  return useApiQuery(recapsApi.getBonusDetail(month, creatorId))
}
