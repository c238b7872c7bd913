import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import {
  recruitingApi,
  type Application,
  type Prospect,
  type ProspectFilter,
  type Website,
  type WebsiteSettings,
} from '@/api/recruiting'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

export function useWebsite(): UseQueryResult<Website> {
  return useApiQuery(recruitingApi.getWebsite())
}

export function useSaveWebsite(onSuccess: () => void): Write<WebsiteSettings> {
  const { t } = useTranslation()
  return useWrite({
    request: recruitingApi.saveWebsite,
    invalidates: ['/website'],
    successMessage: () => t('recruiting.website.saved'),
    onSuccess,
  })
}

export function useApplications(): ListQuery<Application> {
  return useApiList(recruitingApi.listApplications())
}

export function useDeleteApplication(onSuccess: () => void): Write<string> {
  const { t } = useTranslation()
  return useWrite({
    request: recruitingApi.deleteApplication,
    showsErrorInline: true,
    successMessage: () => t('recruiting.applicants.deleted'),
    onSuccess,
  })
}

export function useProspects(filter: ProspectFilter): ListQuery<Prospect> {
  return useApiList(recruitingApi.listProspects(filter), { keepsPreviousData: true })
}

export function useInviteProspect(): Write<Prospect, { invitedAt: string }> {
  const { t } = useTranslation()
  return useWrite({
    request: ({ id }: Prospect) => recruitingApi.inviteProspect(id),
    invalidates: ['/prospects'],
    successMessage: (_result, { maskedHandle }) =>
      t('recruiting.talent.inviteSent', { maskedHandle }),
  })
}
