import {
  useController,
  useWatch,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { VIOLATION_CATEGORIES, type ViolationCategory } from '@/api/violations'
import { FormNumberField } from '@/components/features/common/FormFields'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { Field } from '@/components/primitives/Field'
import { Notice } from '@/components/primitives/Notice'

type Binding<Values extends FieldValues, Value, Output> = {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, Value>
}

export function CategoryField<Values extends FieldValues, Output>(
  binding: Binding<Values, ViolationCategory, Output>,
) {
  const { t } = useTranslation()
  const { field } = useController(binding)
  const label = t('violations.form.category')
  return (
    <Field label={label}>
      <ChipGroup<ViolationCategory>
        label={label}
        layout="wrap"
        options={VIOLATION_CATEGORIES.map((value) => ({
          value,
          label: t(`violations.categories.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  )
}

type DeductionProps = {
  label: string
  remainingBonusIdr: number
  overpaymentThresholdIdr?: number | null
}

/** The amount of a cut, with a warning if the creator has already been paid that money. */
export function DeductionField<Values extends FieldValues, Output>({
  label,
  remainingBonusIdr,
  overpaymentThresholdIdr,
  ...binding
}: Binding<Values, number | null, Output> & DeductionProps) {
  const { t } = useTranslation()
  const amountIdr: number = useWatch(binding) ?? 0
  const isOverpaying =
    amountIdr > (overpaymentThresholdIdr ?? Infinity) && amountIdr <= remainingBonusIdr
  return (
    <>
      <FormNumberField
        {...binding}
        label={label}
        hint={t('violations.cut.limit', { remainingBonusIdr })}
        isRupiah
      />
      {isOverpaying && <Notice tone="warning" message={t('violations.cut.overpayment')} />}
    </>
  )
}
