import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod/v3'
import inputLimits from '@/api/input-limits.json'
import { DiscardGuard } from '@/components/features/common/DiscardGuard'
import { FormTextField } from '@/components/features/common/FormFields'
import { FormSkeleton } from '@/components/features/common/FormSkeleton'
import { QueryContent } from '@/components/features/common/QueryContent'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Notice } from '@/components/primitives/Notice'
import { RowGroup } from '@/components/primitives/RowGroup'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { SwitchRow } from '@/components/primitives/SwitchRow'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useSaveWebsite, useWebsite } from '@/hooks/recruiting'
import { createResolver } from '@/lib/form-resolver'
import { createTextRule } from '@/lib/validation'
import { closeForm } from '@/navigation/navigate'

const SWITCH_NAMES = ['showsBonusLevels', 'showsEvents'] as const

const settingsSchema = z.object({
  introduction: createTextRule(inputLimits['put /website'].introduction),
  showsBonusLevels: z.boolean(),
  showsEvents: z.boolean(),
})

export function WebsiteSettingsScreen() {
  const { t } = useTranslation()
  const website = useWebsite()
  const saveWebsite = useSaveWebsite(closeForm)
  const { control, handleSubmit } = useForm({
    resolver: createResolver(settingsSchema),
    defaultValues: { introduction: '', showsBonusLevels: false, showsEvents: false },
    values: settingsSchema.safeParse(website.data).data,
    resetOptions: { keepDirtyValues: true },
  })
  return (
    <ScrollingScreen
      title={t('recruiting.website.title')}
      query={website}
      footer={
        website.data && (
          <WriteButton
            label={t('recruiting.website.save')}
            variant="accent"
            size="large"
            isLoading={saveWebsite.isPending}
            onPress={handleSubmit((settings) => saveWebsite.submit(settings))}
          />
        )
      }
    >
      <QueryContent
        query={website}
        skeleton={
          <>
            <FormSkeleton fieldCount={1} />
            <RowsSkeleton rowCount={SWITCH_NAMES.length} hasAvatar={false} />
          </>
        }
      >
        {() => (
          <>
            <FormTextField
              control={control}
              name="introduction"
              label={t('recruiting.website.introduction')}
              hint={t('recruiting.website.introductionHint')}
              multiline
            />
            <RowGroup>
              {SWITCH_NAMES.map((name) => (
                <Controller
                  key={name}
                  control={control}
                  name={name}
                  render={({ field }) => (
                    <SwitchRow
                      title={t(`recruiting.website.${name}.title`)}
                      description={t(`recruiting.website.${name}.description`)}
                      isOn={field.value}
                      onChange={field.onChange}
                    />
                  )}
                />
              ))}
            </RowGroup>
            <Notice icon="lock" message={t('recruiting.website.privacyNote')} />
          </>
        )}
      </QueryContent>
      <DiscardGuard control={control} />
    </ScrollingScreen>
  )
}
