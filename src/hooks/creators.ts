import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import {
  creatorsApi,
  type Creator,
  type CreatorChanges,
  type CreatorFilters,
  type CreatorListItem,
  type CreatorMonth,
  type CreatorProfile,
  type Roster,
} from '@/api/creators'
import { invalidateQueries } from '@/api/query-client'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

export function useCreators(filters: CreatorFilters, enabled = true): ListQuery<CreatorListItem> {
  return useApiList(creatorsApi.listCreators(filters), { enabled, keepsPreviousData: true })
}

export function useRoster(): UseQueryResult<Roster> {
  return useApiQuery(creatorsApi.getRoster())
}

/** The query is disabled while `id` is empty. */
export function useCreatorProfile(id: string): UseQueryResult<CreatorProfile> {
  return useApiQuery(creatorsApi.getProfile(id), { enabled: id !== '' })
}

export function useCreatorMonths(id: string): ListQuery<CreatorMonth> {
  return useApiList(creatorsApi.listMonths(id))
}

export function useSetCreatorUgc(id: string): Write<boolean, Creator> {
  return useWrite({
    request: (ugcEnabled: boolean) => creatorsApi.updateCreator(id, { ugcEnabled }),
    // The write stays pending until the refetch ends, so that the switch does not flip back.
    onSuccess: () => invalidateQueries(),
    invalidates: [],
  })
}

export function useChangeCreatorStatus(
  id: string,
  onSuccess: () => void,
): Write<CreatorChanges, Creator> {
  const { t } = useTranslation()
  return useWrite({
    request: (changes: CreatorChanges) => creatorsApi.updateCreator(id, changes),
    showsErrorInline: true,
    successMessage: ({ displayName, status }) =>
      t(`creators.${status === 'active' ? 'activate' : 'deactivate'}.done`, { displayName }),
    onSuccess,
  })
}

export function useSetInactiveUgc(onSuccess: () => void): Write<boolean> {
  const { t } = useTranslation()
  return useWrite({
    request: creatorsApi.setInactiveUgc,
    showsErrorInline: true,
    successMessage: ({ changedCount }, ugcEnabled) =>
      t(`creators.inactiveUgc.${ugcEnabled ? 'enable' : 'disable'}.done`, { count: changedCount }),
    onSuccess,
  })
}
