import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod/v3'
import type { Submission } from '@/api/campaigns'
import inputLimits from '@/api/input-limits.json'
import { ReasonField } from '@/components/features/common/ReasonField'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { useRejectSubmissions } from '@/hooks/submissions'
import { createResolver } from '@/lib/form-resolver'
import { createTextRule } from '@/lib/validation'

const PRESET_KEYS = ['offBrief', 'brokenLink', 'quotaFull'] as const

const rejectionSchema = z.object({
  reason: createTextRule(inputLimits['post /submissions/reject'].reason),
})

type Props = { batch: Submission[]; onClose: () => void }

export function RejectSubmissionsSheet({ batch, onClose }: Props) {
  const { t } = useTranslation()
  const reject = useRejectSubmissions(onClose)
  const form = useForm({
    resolver: createResolver(rejectionSchema),
    defaultValues: { reason: '' },
  })
  const presets = PRESET_KEYS.map((key) => t(`campaigns.review.presets.${key}`))
  const submissionIds = batch.map(({ id }) => id)
  return (
    <WriteSheet
      title={t('campaigns.review.rejectTitle', { count: batch.length })}
      description={t('campaigns.review.rejectDescription', {
        count: batch.length,
        name: batch[0]?.displayName,
      })}
      isOpen
      onClose={onClose}
      write={reject}
      submitLabel={t('campaigns.review.reject')}
      onSubmit={form.handleSubmit((values) => reject.submit({ ...values, submissionIds }))}
    >
      <ReasonField form={form} presets={presets} />
    </WriteSheet>
  )
}
