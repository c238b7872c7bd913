import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormTextField } from '@/components/features/common/FormFields'
import { WriteButton } from '@/components/features/common/WriteButton'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { Text } from '@/components/primitives/Text'
import { useAddViolation, useMonthViolations } from '@/hooks/violations'
import { formatMonth } from '@/lib/dates'
import { createResolver } from '@/lib/form-resolver'
import { createDeductionRule, violationSchema } from './violation-rules'
import { CategoryField, DeductionField } from './ViolationFields'

type Props = {
  creatorId: string
  displayName: string
  month: string
  bonusIdr: number
  deductionIdr: number
}

export function CutBonusButton({ creatorId, displayName, month, bonusIdr, deductionIdr }: Props) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const { data: monthViolations } = useMonthViolations(creatorId, month)
  const remainingBonusIdr = bonusIdr - deductionIdr
  const { control, handleSubmit, reset } = useForm({
    resolver: createResolver(
      violationSchema.extend({ deductionIdr: createDeductionRule(remainingBonusIdr) }),
    ),
    defaultValues: { deductionIdr: null, category: 'other', note: '' },
  })
  const cut = useAddViolation(displayName, () => {
    setIsOpen(false)
    reset()
  })

  return (
    <>
      {remainingBonusIdr === 0 && (
        <Text variant="footnote" color="textSecondary" className="text-center">
          {t(bonusIdr === 0 ? 'violations.cut.noBonus' : 'violations.cut.fullyCut')}
        </Text>
      )}
      <WriteButton
        label={t('violations.cut.title')}
        icon="scissors"
        size="large"
        isDisabled={remainingBonusIdr === 0}
        onPress={() => setIsOpen(true)}
      />
      <WriteSheet
        title={t('violations.cut.title')}
        description={`${displayName} · ${formatMonth(month)}`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        write={cut}
        submitLabel={t('violations.cut.submit')}
        onSubmit={handleSubmit((values) => cut.submit({ ...values, creatorId, month }))}
      >
        <DeductionField
          control={control}
          name="deductionIdr"
          label={t('violations.cut.amount')}
          remainingBonusIdr={remainingBonusIdr}
          overpaymentThresholdIdr={monthViolations?.overpaymentThresholdIdr}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('violations.cut.reason')}
          hint={t('violations.form.noteHint')}
        />
        <CategoryField control={control} name="category" />
      </WriteSheet>
    </>
  )
}
