import { addDays } from 'date-fns/addDays'
import { endOfDay } from 'date-fns/endOfDay'
import { startOfMinute } from 'date-fns/startOfMinute'
import i18next from 'i18next'
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod/v3'
import type { Campaign } from '@/api/campaigns'
import inputLimits from '@/api/input-limits.json'
import { useLiveQuote, type LiveQuote } from '@/hooks/campaigns'
import { createResolver } from '@/lib/form-resolver'
import { formatRupiah } from '@/lib/format'
import { createNumberRule, createTextRule } from '@/lib/validation'
import { CAMPAIGN_TYPES } from './campaign-types'

const DEFAULT_DURATION_DAYS = 14
const limits = inputLimits['post /campaigns']

const campaignSchema = z.object({
  type: z.enum(CAMPAIGN_TYPES),
  title: createTextRule(limits.title),
  brief: createTextRule(limits.brief),
  rewardIdr: createNumberRule(limits.rewardIdr, formatRupiah),
  quota: createNumberRule(limits.quota),
  deadline: z
    .date()
    .refine(
      (deadline) => deadline.getTime() > Date.now(),
      () => ({ message: i18next.t('campaigns.errors.deadline_passed') }),
    )
    .transform((deadline) => deadline.toISOString()),
})

type Values = z.input<typeof campaignSchema>
type Terms = z.output<typeof campaignSchema>
export type CampaignControl = Control<Values, unknown, Terms>

export function useCampaignForm(draft?: Campaign): UseFormReturn<Values, unknown, Terms> {
  return useForm({
    resolver: createResolver(campaignSchema),
    defaultValues: {
      type: draft?.type ?? 'clipper',
      title: draft?.title ?? '',
      brief: draft?.brief ?? '',
      rewardIdr: draft?.rewardIdr ?? null,
      quota: draft?.quota ?? null,
      deadline: draft
        ? new Date(draft.deadline)
        : startOfMinute(endOfDay(addDays(new Date(), DEFAULT_DURATION_DAYS))),
    },
  })
}

/** The caller renders on each change of the reward or the quota, so it must not be the screen. */
export function useFormQuote(control: CampaignControl): LiveQuote {
  const [rewardIdr, quota] = useWatch({ control, name: ['rewardIdr', 'quota'] })
  const { shape } = campaignSchema
  return useLiveQuote(
    shape.rewardIdr.safeParse(rewardIdr).data ?? 0,
    shape.quota.safeParse(quota).data ?? 0,
  )
}
