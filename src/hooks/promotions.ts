import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import {
  promotionsApi,
  type LiveBanner,
  type NewPromotion,
  type Promotion,
  type PromotionQuote,
} from '@/api/promotions'
import { useApiList, useApiQuery, type ListQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

const CAROUSEL_BANNER_COUNT = 8

export function usePromotions(): ListQuery<Promotion> {
  return useApiList(promotionsApi.listPromotions())
}

export function usePromotion(id: string): UseQueryResult<Promotion> {
  return useApiQuery(promotionsApi.getPromotion(id))
}

export function usePromotionQuote(days: number | undefined): UseQueryResult<PromotionQuote> {
  return useApiQuery(promotionsApi.getQuote(days ?? 0), {
    enabled: days !== undefined,
    keepsPreviousData: true,
  })
}

export function useLiveBanners(): LiveBanner[] {
  return useApiQuery(promotionsApi.listLiveBanners(CAROUSEL_BANNER_COUNT)).data?.items ?? []
}

export function useSubmitPromotion(onSuccess: (promotion: Promotion) => void): Write<NewPromotion> {
  const { t } = useTranslation()
  return useWrite({
    request: promotionsApi.submitPromotion,
    pin: ({ title, days, costIdr }) => ({
      title: t('promotions.form.pinTitle'),
      description: `${title} · ${t('promotions.days', { count: days })}`,
      amountIdr: costIdr,
      isPurchase: true,
    }),
    successMessage: () => t('promotions.form.submitted'),
    onSuccess,
  })
}

export function useCancelPromotion(onSuccess: () => void): Write<string> {
  const { t } = useTranslation()
  return useWrite({
    request: promotionsApi.cancelPromotion,
    showsErrorInline: true,
    successMessage: ({ costIdr }) => t('promotions.cancel.done', { costIdr }),
    onSuccess,
  })
}
