import { useForm, useWatch, Watch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { DiscardGuard } from '@/components/features/common/DiscardGuard'
import { FormNumberField, FormTextField } from '@/components/features/common/FormFields'
import { QueryContent } from '@/components/features/common/QueryContent'
import { WriteButton } from '@/components/features/common/WriteButton'
import { BannerField } from '@/components/features/promotions/BannerField'
import { DAY_LIMITS, promotionFormSchema } from '@/components/features/promotions/promotion-form'
import { PromotionCost } from '@/components/features/promotions/PromotionCost'
import { Notice } from '@/components/primitives/Notice'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { usePromotionQuote, useSubmitPromotion } from '@/hooks/promotions'
import { useBannerDraft } from '@/hooks/useBannerDraft'
import { createResolver } from '@/lib/form-resolver'
import { navigateTo, replaceWith } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

const DEFAULT_DAYS = 7

export function PromotionFormScreen({ route }: ScreenProps<'PromotionForm'>) {
  const { t } = useTranslation()
  const { control, handleSubmit, getValues, trigger, formState } = useForm({
    resolver: createResolver(promotionFormSchema),
    mode: 'onTouched',
    defaultValues: {
      title: route.params?.title ?? '',
      targetUrl: route.params?.targetUrl ?? '',
      days: DEFAULT_DAYS,
    },
  })
  const enteredDays = useWatch({ control, name: 'days' })
  const days = promotionFormSchema.shape.days.safeParse(enteredDays).data
  const banner = useBannerDraft()
  const quoteQuery = usePromotionQuote(days)
  const quote = quoteQuery.data?.days === days ? quoteQuery.data : undefined
  const shortfallIdr = quote?.shortfallIdr ?? 0
  const submission = useSubmitPromotion(({ id }) => replaceWith('PromotionDetail', { id }))

  async function generateBanner(): Promise<void> {
    if (!(await trigger('title', { shouldFocus: true }))) return
    Keyboard.dismiss()
    banner.generateImage(getValues('title').trim())
  }

  const submitForm = handleSubmit((values) => {
    if (banner.image && quote) {
      submission.submit({ ...values, imageId: banner.image.id, costIdr: quote.costIdr })
    }
  })

  return (
    <ScrollingScreen
      title={t('promotions.form.title')}
      footer={
        <>
          {shortfallIdr > 0 && (
            <Notice
              tone="accent"
              message={t('errors.insufficient_balance', { shortfallIdr })}
              action={{
                label: t('common.topUp'),
                onPress: () => navigateTo('TopUp', { amountIdr: shortfallIdr }),
              }}
            />
          )}
          <WriteButton
            label={t(banner.phase ? 'promotions.form.waitingForBanner' : 'promotions.form.submit')}
            variant="accent"
            size="large"
            isDisabled={
              shortfallIdr > 0 || banner.phase !== undefined || (days !== undefined && !quote)
            }
            isLoading={submission.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('promotions.form.titleField')}
        placeholder={t('promotions.form.titleExample')}
      />
      <Watch
        control={control}
        name="title"
        render={(title) => (
          <BannerField
            draft={banner}
            title={title}
            isRequiredErrorShown={formState.isSubmitted}
            onGenerate={generateBanner}
          />
        )}
      />
      <FormTextField
        control={control}
        name="targetUrl"
        label={t('promotions.form.targetUrl')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormNumberField
        control={control}
        name="days"
        label={t('promotions.form.days')}
        hint={t('promotions.form.daysHint', DAY_LIMITS)}
      />
      {days !== undefined && (
        <QueryContent query={quoteQuery} skeleton={<CardSkeleton lineCount={1} />}>
          {(data) => <PromotionCost quote={data} />}
        </QueryContent>
      )}
      <DiscardGuard control={control} hasOtherChanges={banner.image !== undefined} />
    </ScrollingScreen>
  )
}
