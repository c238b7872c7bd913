import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod/v3'
import { creatorsApi } from '@/api/creators'
import { DiscardGuard } from '@/components/features/common/DiscardGuard'
import { FormTextField } from '@/components/features/common/FormFields'
import { QueryContent } from '@/components/features/common/QueryContent'
import { WriteButton } from '@/components/features/common/WriteButton'
import { CreatorField, type ChosenCreator } from '@/components/features/violations/CreatorField'
import {
  createDeductionRule,
  violationSchema,
} from '@/components/features/violations/violation-rules'
import { CategoryField, DeductionField } from '@/components/features/violations/ViolationFields'
import { Notice } from '@/components/primitives/Notice'
import { SelectField } from '@/components/primitives/SelectField'
import { Skeleton } from '@/components/primitives/Skeleton'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useOwner } from '@/hooks/account'
import { useApiQuery } from '@/hooks/useApiQuery'
import { useAddViolation, useMonthViolations } from '@/hooks/violations'
import { formatMonth, shiftMonth } from '@/lib/dates'
import { createResolver } from '@/lib/form-resolver'
import { closeForm } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

const SELECTABLE_MONTH_COUNT = 12

export function AddViolationScreen({ route }: ScreenProps<'AddViolation'>) {
  const { t } = useTranslation()
  const { currentMonth } = useOwner().agency
  const presetId = route.params?.creatorId ?? ''
  const { data: presetCreator } = useApiQuery(creatorsApi.getProfile(presetId), {
    enabled: presetId !== '',
  })
  const [chosenCreator, setChosenCreator] = useState<ChosenCreator>()
  const creator = chosenCreator ?? presetCreator
  const [month, setMonth] = useState(currentMonth)
  const monthViolations = useMonthViolations(creator?.id ?? '', month)
  const addition = useAddViolation(creator?.displayName ?? '', closeForm)

  const deductionRule = createDeductionRule(monthViolations.data?.remainingBonusIdr ?? 0)
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: createResolver(
      violationSchema.extend({ deductionIdr: deductionRule.or(z.literal(0).nullable()) }),
    ),
    defaultValues: { category: 'content', note: '', deductionIdr: null },
  })

  // A deduction belongs to one creator's bonus of one month, so it is cleared when either changes.
  const clearDeduction = (): void => setValue('deductionIdr', null, { shouldValidate: true })
  const submitForm = handleSubmit((values) => {
    if (creator) addition.submit({ ...values, creatorId: creator.id, month })
  })
  const months = Array.from({ length: SELECTABLE_MONTH_COUNT }, (_, index) =>
    shiftMonth(currentMonth, -index),
  )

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
      {creator && (
        <QueryContent query={monthViolations} skeleton={<Skeleton className="h-12" />}>
          {({ remainingBonusIdr, overpaymentThresholdIdr }) =>
            remainingBonusIdr ? (
              <DeductionField
                control={control}
                name="deductionIdr"
                label={t('violations.form.deduction')}
                remainingBonusIdr={remainingBonusIdr}
                overpaymentThresholdIdr={overpaymentThresholdIdr}
              />
            ) : (
              <Notice
                message={t(
                  `violations.form.${remainingBonusIdr === null ? 'noRecap' : 'noBonus'}`,
                  { month },
                )}
              />
            )
          }
        </QueryContent>
      )}
      <DiscardGuard control={control} />
    </ScrollingScreen>
  )
}
