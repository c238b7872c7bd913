import { useTranslation } from 'react-i18next'
import { campaignsApi, type Campaign, type Rejection, type Submission } from '@/api/campaigns'
import { useApiList, type ListQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

export function useSubmissions(
  campaignId: string,
  status: Submission['status'],
): ListQuery<Submission> {
  return useApiList(campaignsApi.listSubmissions(campaignId, status))
}

export function useApproveSubmissions(campaign: Campaign): Write<Submission[]> {
  const { t } = useTranslation()
  return useWrite({
    request: (batch: Submission[]) => campaignsApi.approveSubmissions(batch.map(({ id }) => id)),
    pin: (batch) => ({
      title: t('campaigns.review.approveTitle', { count: batch.length }),
      amountIdr: campaign.rewardIdr * batch.length,
      description: t('campaigns.review.approveDescription', {
        subject: batch.length === 1 ? batch[0]?.displayName : campaign.title,
      }),
    }),
    successMessage: (_approval, batch) => t('campaigns.review.approved', { count: batch.length }),
  })
}

export function useRejectSubmissions(onSuccess: () => void): Write<Rejection> {
  const { t } = useTranslation()
  return useWrite({
    request: campaignsApi.rejectSubmissions,
    showsErrorInline: true,
    successMessage: (_result, { submissionIds }) =>
      t('campaigns.review.rejected', { count: submissionIds.length }),
    onSuccess,
  })
}
