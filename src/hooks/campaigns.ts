import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  campaignsApi,
  type Campaign,
  type CampaignQuote,
  type CampaignTerms,
} from '@/api/campaigns'
import { createQueryOptions, queryClient } from '@/api/query-client'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useDebouncedValue } from './useDebouncedValue'
import { useWrite, type Write } from './useWrite'

export function useCampaigns(status: Campaign['status']): ListQuery<Campaign> {
  return useApiList(campaignsApi.listCampaigns(status))
}

export function useCampaign(id: string): UseQueryResult<Campaign> {
  return useApiQuery(campaignsApi.getCampaign(id))
}

export type LiveQuote = {
  query: UseQueryResult<CampaignQuote>
  /** True if both the reward and the quota are valid. */
  hasBudget: boolean
  /** Undefined while `query` holds the quote for an earlier reward or quota. */
  current?: CampaignQuote
}

/** Quotes while the owner types. Pass 0 for a value that is missing or out of range. */
export function useLiveQuote(rewardIdr: number, quota: number): LiveQuote {
  const debouncedRewardIdr = useDebouncedValue(rewardIdr)
  const debouncedQuota = useDebouncedValue(quota)
  const query = useApiQuery(campaignsApi.getQuote(debouncedRewardIdr, debouncedQuota), {
    enabled: debouncedRewardIdr > 0 && debouncedQuota > 0,
    keepsPreviousData: true,
  })
  const isCurrent = query.data?.rewardIdr === rewardIdr && query.data.quota === quota
  return {
    query,
    hasBudget: rewardIdr > 0 && quota > 0,
    current: isCurrent ? query.data : undefined,
  }
}

/** The next screen must not start from the cached earlier version, which a form would copy. */
function cacheCampaign(campaign: Campaign): void {
  queryClient.setQueryData(
    createQueryOptions(campaignsApi.getCampaign(campaign.id)).queryKey,
    campaign,
  )
}

type DraftCallbacks = {
  /** `isFinal` is false if the PIN sheet follows. */
  onSaved: (isFinal: boolean) => void
  onPublished: (campaign: Campaign) => void
}

type DraftWrites = {
  draftId: string | undefined
  /** Saves the draft. With `quotedTotalIdr`, it then asks for the PIN and publishes. */
  submit: (input: { terms: CampaignTerms; quotedTotalIdr?: number }) => void
  pendingAction: 'save' | 'publish' | undefined
}

export function useDraftWrites(
  initialId: string | undefined,
  { onSaved, onPublished }: DraftCallbacks,
): DraftWrites {
  const { t } = useTranslation()
  // A cancelled PIN leaves a saved draft, which the next attempt updates instead of duplicating.
  const [draftId, setDraftId] = useState(initialId)

  const publish = useWrite({
    request: ({ id, totalIdr }: Campaign) => campaignsApi.publishCampaign(id, totalIdr),
    pin: ({ title, totalIdr }) => ({
      title: t('campaigns.form.publishTitle'),
      amountIdr: totalIdr,
      description: title,
      isPurchase: true,
    }),
    successMessage: () => t('campaigns.form.published'),
    onSuccess(campaign) {
      cacheCampaign(campaign)
      onPublished(campaign)
    },
  })

  const save = useWrite({
    request: ({ terms }: Parameters<DraftWrites['submit']>[0]) =>
      draftId ? campaignsApi.updateDraft(draftId, terms) : campaignsApi.createDraft(terms),
    invalidates: ['/campaigns'],
    onSuccess(draft, { quotedTotalIdr }) {
      cacheCampaign(draft)
      setDraftId(draft.id)
      onSaved(quotedTotalIdr === undefined)
      if (quotedTotalIdr !== undefined) publish.submit({ ...draft, totalIdr: quotedTotalIdr })
    },
  })

  const lastAction = save.input?.quotedTotalIdr === undefined ? 'save' : 'publish'
  const isPending = save.isPending || publish.isPending
  return { draftId, submit: save.submit, pendingAction: isPending ? lastAction : undefined }
}

export function useDeleteDraft(onSuccess: () => void): Write<string> {
  const { t } = useTranslation()
  return useWrite({
    request: campaignsApi.deleteDraft,
    showsErrorInline: true,
    invalidates: ['/campaigns'],
    successMessage: () => t('campaigns.form.deleted'),
    onSuccess,
  })
}

export function useCloseCampaign(): Write<Campaign> {
  const { t } = useTranslation()
  return useWrite({
    request: ({ id }: Campaign) => campaignsApi.closeCampaign(id),
    pin: ({ title, heldIdr }) => ({
      title: t('campaigns.detail.closeTitle'),
      amountIdr: heldIdr,
      description: title,
    }),
    successMessage: ({ refundIdr }) =>
      refundIdr > 0
        ? t('campaigns.detail.closedWithRefund', { refundIdr })
        : t('campaigns.detail.closed'),
  })
}
