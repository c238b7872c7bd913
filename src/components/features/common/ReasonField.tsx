import { useWatch, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { FormTextField } from './FormFields'

type Props = {
  form: Pick<UseFormReturn<{ reason: string }>, 'control' | 'setValue'>
  presets: string[]
}

function PresetChips({ form, presets }: Props) {
  const { t } = useTranslation()
  const selectedPreset = useWatch({
    control: form.control,
    name: 'reason',
    compute: (reason) => (presets.includes(reason) ? reason : ''),
  })
  return (
    <ChipGroup
      label={t('common.commonReasons')}
      layout="wrap"
      options={presets.map((preset) => ({ value: preset, label: preset }))}
      value={selectedPreset}
      onChange={(preset) => form.setValue('reason', preset, { shouldValidate: true })}
    />
  )
}

/** The reason for a rejection, which the owner picks from `presets` or types. */
export function ReasonField({ form, presets }: Props) {
  const { t } = useTranslation()
  return (
    <>
      <PresetChips form={form} presets={presets} />
      <FormTextField control={form.control} name="reason" label={t('common.reason')} multiline />
    </>
  )
}
