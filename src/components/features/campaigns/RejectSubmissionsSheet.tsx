import { useForm, Watch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod/v3'
import type { Submission } from '@/api/campaigns'
import inputLimits from '@/api/input-limits.json'
import { FormTextField } from '@/components/features/common/FormFields'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { ChipGroup } from '@/components/primitives/ChipGroup'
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
  const { control, handleSubmit, setValue } = useForm({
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
      onSubmit={handleSubmit((values) => reject.submit({ ...values, submissionIds }))}
    >
      <Watch
        control={control}
        name="reason"
        compute={(reason) => (presets.includes(reason) ? reason : '')}
        render={(selectedPreset) => (
          <ChipGroup
            label={t('campaigns.review.commonReasons')}
            layout="wrap"
            options={presets.map((preset) => ({ value: preset, label: preset }))}
            value={selectedPreset}
            onChange={(preset) => setValue('reason', preset, { shouldValidate: true })}
          />
        )}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('campaigns.review.reason')}
        multiline
      />
    </WriteSheet>
  )
}
