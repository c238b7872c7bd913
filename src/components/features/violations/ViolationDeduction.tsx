import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { MonthViolations } from '@/api/violations'
import { QueryContent, type QueryState } from '@/components/features/common/QueryContent'
import { Notice } from '@/components/primitives/Notice'
import { Skeleton } from '@/components/primitives/Skeleton'
import type { ViolationFormValues } from './violation-rules'
import { DeductionField } from './ViolationFields'

type Props = {
  control: Control<ViolationFormValues>
  month: string
  query: QueryState<MonthViolations>
}

/** A new violation's optional deduction, or the reason why `month` allows none. */
export function ViolationDeduction({ control, month, query }: Props) {
  const { t } = useTranslation()

  function renderField({ remainingBonusIdr, overpaymentThresholdIdr }: MonthViolations) {
    if (remainingBonusIdr === null) {
      return <Notice message={t('violations.form.noRecap', { month })} />
    }
    if (remainingBonusIdr === 0) return <Notice message={t('violations.form.noBonus', { month })} />
    return (
      <DeductionField
        control={control}
        name="deductionIdr"
        label={t('violations.form.deduction')}
        remainingBonusIdr={remainingBonusIdr}
        overpaymentThresholdIdr={overpaymentThresholdIdr}
      />
    )
  }

  return (
    <QueryContent query={query} skeleton={<Skeleton className="h-12" />}>
      {renderField}
    </QueryContent>
  )
}
