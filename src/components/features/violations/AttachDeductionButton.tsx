import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod/v3'
import type { Violation } from '@/api/violations'
import { WriteButton } from '@/components/features/common/WriteButton'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { useAttachDeduction } from '@/hooks/violations'
import { createResolver } from '@/lib/form-resolver'
import { createDeductionRule } from './violation-rules'
import { DeductionField } from './ViolationFields'

type Props = {
  violation: Violation
  displayName: string
  remainingBonusIdr: number
  overpaymentThresholdIdr: number | null
}

export function AttachDeductionButton({ violation, displayName, ...limits }: Props) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const attachment = useAttachDeduction(violation, displayName, () => setIsOpen(false))
  const { control, handleSubmit } = useForm({
    resolver: createResolver(
      z.object({ deductionIdr: createDeductionRule(limits.remainingBonusIdr) }),
    ),
    defaultValues: { deductionIdr: null },
  })
  return (
    <>
      <WriteButton
        label={t('violations.attach')}
        accessibilityLabel={`${t('violations.attach')}, ${violation.note}`}
        variant="link"
        onPress={() => setIsOpen(true)}
      />
      <WriteSheet
        title={t('violations.attach')}
        description={`${displayName} · ${violation.note}`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        write={attachment}
        submitLabel={t('violations.cut.submit')}
        onSubmit={handleSubmit(({ deductionIdr }) => attachment.submit(deductionIdr))}
      >
        <DeductionField
          control={control}
          name="deductionIdr"
          label={t('violations.cut.amount')}
          {...limits}
        />
      </WriteSheet>
    </>
  )
}
