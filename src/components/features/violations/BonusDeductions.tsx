import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { MonthViolations, Violation } from '@/api/violations'
import { QueryContent } from '@/components/features/common/QueryContent'
import { WriteButton } from '@/components/features/common/WriteButton'
import { RowGroup } from '@/components/primitives/RowGroup'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { useMonthViolations, useReverseDeduction } from '@/hooks/violations'
import { AttachDeductionButton } from './AttachDeductionButton'
import { ViolationRow } from './ViolationRow'

type Props = { creatorId: string; displayName: string; month: string }

/** The month's violations, each with the way to restore or add its cut. Nothing if there is none. */
export function BonusDeductions({ creatorId, displayName, month }: Props) {
  const { t } = useTranslation()
  const query = useMonthViolations(creatorId, month)
  const reversal = useReverseDeduction(displayName)

  function renderAction(
    violation: Violation,
    { remainingBonusIdr, overpaymentThresholdIdr }: MonthViolations,
  ): ReactNode {
    if (violation.reversedAt) return null
    if (violation.deductionIdr > 0) {
      return (
        <WriteButton
          label={t('violations.reversal.title')}
          accessibilityLabel={`${t('violations.reversal.title')}, ${violation.note}`}
          variant="link"
          onPress={() => reversal.submit(violation)}
        />
      )
    }
    if (!remainingBonusIdr) return null
    return (
      <AttachDeductionButton
        violation={violation}
        displayName={displayName}
        remainingBonusIdr={remainingBonusIdr}
        overpaymentThresholdIdr={overpaymentThresholdIdr}
      />
    )
  }

  if (query.isLoading) return null
  return (
    <QueryContent query={query} skeleton={null}>
      {(data) =>
        data.violations.length > 0 && (
          <>
            <SectionLabel label={t('violations.monthTitle', { month })} />
            <RowGroup>
              {data.violations.map((violation) => (
                <ViolationRow
                  key={violation.id}
                  violation={violation}
                  action={renderAction(violation, data)}
                />
              ))}
            </RowGroup>
          </>
        )
      }
    </QueryContent>
  )
}
