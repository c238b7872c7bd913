import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod/v3'
import inputLimits from '@/api/input-limits.json'
import type { Withdrawal } from '@/api/withdrawals'
import { ReasonField } from '@/components/features/common/ReasonField'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { useRejectWithdrawal } from '@/hooks/withdrawals'
import { createResolver } from '@/lib/form-resolver'
import { createTextRule } from '@/lib/validation'

const PRESET_KEYS = ['amount', 'account', 'duplicate'] as const

const rejectionSchema = z.object({
  reason: createTextRule(inputLimits['post /withdrawals/{id}/reject'].reason),
})

type Props = { withdrawal: Withdrawal; isOpen: boolean; onClose: () => void }

/** Closing keeps the typed reason, so give the sheet the withdrawal's id as its `key`. */
export function RejectWithdrawalSheet({ withdrawal, isOpen, onClose }: Props) {
  const { t } = useTranslation()
  const rejection = useRejectWithdrawal(withdrawal, onClose)
  const form = useForm({
    resolver: createResolver(rejectionSchema),
    defaultValues: { reason: '' },
  })
  const presets = PRESET_KEYS.map((key) => t(`withdrawals.rejection.reasons.${key}`))
  const { displayName, amountIdr } = withdrawal
  return (
    <WriteSheet
      title={t('withdrawals.rejection.title')}
      description={t('withdrawals.rejection.description', { displayName, amountIdr })}
      isOpen={isOpen}
      onClose={onClose}
      write={rejection}
      submitLabel={t('withdrawals.rejection.title')}
      onSubmit={form.handleSubmit(({ reason }) => rejection.submit(reason))}
    >
      <ReasonField form={form} presets={presets} />
    </WriteSheet>
  )
}
