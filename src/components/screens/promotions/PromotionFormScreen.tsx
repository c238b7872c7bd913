import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { DiscardGuard } from '@/components/features/common/DiscardGuard'
import { FormNumberField, FormTextField } from '@/components/features/common/FormFields'
import { BannerField } from '@/components/features/promotions/BannerField'
import { OutdatedBannerNotice } from '@/components/features/promotions/OutdatedBannerNotice'
import { DAY_LIMITS, usePromotionForm } from '@/components/features/promotions/promotion-form'
import { PromotionCost } from '@/components/features/promotions/PromotionCost'
import { PromotionFormFooter } from '@/components/features/promotions/PromotionFormFooter'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useSubmitPromotion } from '@/hooks/promotions'
import { useBannerDraft } from '@/hooks/useBannerDraft'
import { replaceWith } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

export function PromotionFormScreen({ route }: ScreenProps<'PromotionForm'>) {
  const { t } = useTranslation()
  const { control, handleSubmit, getValues, trigger, formState } = usePromotionForm(route.params)
  const banner = useBannerDraft()
  const submission = useSubmitPromotion(({ id }) => replaceWith('PromotionDetail', { id }))

  async function generateBanner(): Promise<void> {
    if (!(await trigger('title', { shouldFocus: true }))) return
    Keyboard.dismiss()
    banner.generateImage(getValues('title').trim())
  }

  function submitForm(costIdr: number | undefined): void {
    void handleSubmit((terms) => {
      // A missing banner's error would be out of view while a lower field has the keyboard.
      Keyboard.dismiss()
      if (banner.image && costIdr !== undefined) {
        submission.submit({ ...terms, imageId: banner.image.id, costIdr })
      }
    })()
  }

  return (
    <ScrollingScreen
      title={t('promotions.form.title')}
      footer={
        <PromotionFormFooter
          control={control}
          isBannerPending={banner.phase !== undefined}
          isSubmitting={submission.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('promotions.form.titleField')}
        placeholder={t('promotions.form.titleExample')}
      />
      <BannerField
        draft={banner}
        isRequiredErrorShown={formState.isSubmitted}
        onGenerate={generateBanner}
      />
      {banner.image?.title && !banner.phase ? (
        <OutdatedBannerNotice control={control} bannerTitle={banner.image.title} />
      ) : null}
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
      <PromotionCost control={control} />
      <DiscardGuard control={control} hasOtherChanges={banner.image !== undefined} />
    </ScrollingScreen>
  )
}
