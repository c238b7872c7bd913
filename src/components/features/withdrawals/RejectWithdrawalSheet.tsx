import { useForm, Watch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod/v3'
import inputLimits from '@/api/input-limits.json'
import type { Withdrawal } from '@/api/withdrawals'
import { FormTextField } from '@/components/features/common/FormFields'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { useRejectWithdrawal } from '@/hooks/withdrawals'
import { createResolver } from '@/lib/form-resolver'
import { createTextRule } from '@/lib/validation'

const COMMON_REASONS = ['amount', 'account', 'duplicate'] as const

const rejectionSchema = z.object({
  reason: createTextRule(inputLimits['post /withdrawals/{id}/reject'].reason),
})

type Props = { withdrawal: Withdrawal; isOpen: boolean; onClose: () => void }

/** Closing keeps the typed reason, so give the sheet the withdrawal's id as its `key`. */
export function RejectWithdrawalSheet({ withdrawal, isOpen, onClose }: Props) {
  const { t } = useTranslation()
  const rejection = useRejectWithdrawal(withdrawal, onClose)
  const { control, handleSubmit, setValue } = useForm({
    resolver: createResolver(rejectionSchema),
    defaultValues: { reason: '' },
  })
  const { displayName, amountIdr } = withdrawal
  return (
    <WriteSheet
      title={t('withdrawals.rejection.title')}
      description={t('withdrawals.rejection.description', { displayName, amountIdr })}
      isOpen={isOpen}
      onClose={onClose}
      write={rejection}
      submitLabel={t('withdrawals.rejection.title')}
      onSubmit={handleSubmit(({ reason }) => rejection.submit(reason))}
    >
      <FormTextField control={control} name="reason" label={t('withdrawals.reason')} multiline />
      <Watch
        control={control}
        name="reason"
        render={(typedReason) => (
          <ChipGroup
            label={t('withdrawals.rejection.commonReasons')}
            layout="wrap"
            options={COMMON_REASONS.map((key) => {
              const label = t(`withdrawals.rejection.reasons.${key}`)
              return { label, value: label }
            })}
            value={typedReason}
            onChange={(reason) => setValue('reason', reason, { shouldValidate: true })}
          />
        )}
      />
    </WriteSheet>
  )
}
