import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DiscardGuard } from '@/components/features/common/DiscardGuard'
import { FormTextField } from '@/components/features/common/FormFields'
import { WriteButton } from '@/components/features/common/WriteButton'
import { CreatorField, type ChosenCreator } from '@/components/features/violations/CreatorField'
import {
  createOptionalDeductionRule,
  violationSchema,
} from '@/components/features/violations/violation-rules'
import { ViolationDeduction } from '@/components/features/violations/ViolationDeduction'
import { CategoryField } from '@/components/features/violations/ViolationFields'
import { Notice } from '@/components/primitives/Notice'
import { SelectField } from '@/components/primitives/SelectField'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useOwner } from '@/hooks/account'
import { useCreatorProfile } from '@/hooks/creators'
import { useAddViolation, useMonthViolations } from '@/hooks/violations'
import { formatMonth } from '@/lib/dates'
import { createResolver } from '@/lib/form-resolver'
import { listRecentMonths } from '@/lib/months'
import { closeForm } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

const SELECTABLE_MONTH_COUNT = 12

export function AddViolationScreen({ route }: ScreenProps<'AddViolation'>) {
  const { t } = useTranslation()
  const { currentMonth } = useOwner().agency
  const { data: presetCreator } = useCreatorProfile(route.params?.creatorId ?? '')
  const [chosenCreator, setChosenCreator] = useState<ChosenCreator>()
  const creator = chosenCreator ?? presetCreator
  const [month, setMonth] = useState(currentMonth)
  const monthViolations = useMonthViolations(creator?.id ?? '', month)
  const addition = useAddViolation(creator?.displayName ?? '', closeForm)

  const deductionRule = createOptionalDeductionRule(monthViolations.data?.remainingBonusIdr ?? 0)
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: createResolver(violationSchema.extend({ deductionIdr: deductionRule })),
    defaultValues: { category: 'content', note: '', deductionIdr: null },
  })

  // A deduction belongs to one creator's bonus of one month, so it is cleared when either changes.
  const clearDeduction = (): void => setValue('deductionIdr', null, { shouldValidate: true })
  const submitForm = handleSubmit((values) => {
    if (creator) addition.submit({ ...values, creatorId: creator.id, month })
  })
  const months = listRecentMonths(currentMonth, SELECTABLE_MONTH_COUNT)

  return (
    <ScrollingScreen
      title={t('violations.form.title')}
      footer={
        <>
          {addition.errorMessage ? <Notice tone="accent" message={addition.errorMessage} /> : null}
          <WriteButton
            label={t('violations.form.submit')}
            variant="accent"
            size="large"
            isLoading={addition.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <CreatorField
        creator={creator}
        error={formState.isSubmitted && !creator ? t('violations.form.creatorRequired') : undefined}
        onSelect={(newCreator) => {
          setChosenCreator(newCreator)
          clearDeduction()
        }}
      />
      <SelectField
        label={t('violations.form.month')}
        options={months.map((value) => ({ value, label: formatMonth(value) }))}
        value={month}
        onChange={(newMonth) => {
          setMonth(newMonth)
          clearDeduction()
        }}
      />
      <CategoryField control={control} name="category" />
      <FormTextField
        control={control}
        name="note"
        label={t('violations.form.note')}
        hint={t('violations.form.noteHint')}
        multiline
      />
      {creator && <ViolationDeduction control={control} month={month} query={monthViolations} />}
      <DiscardGuard control={control} />
    </ScrollingScreen>
  )
}
