import { startOfToday } from 'date-fns/startOfToday'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { EventDetail, EventMetric } from '@/api/events'
import { DiscardGuard } from '@/components/features/common/DiscardGuard'
import { FormDateTimeField, FormTextField } from '@/components/features/common/FormFields'
import { WriteButton } from '@/components/features/common/WriteButton'
import {
  createDefaultValues,
  EVENT_LIMITS,
  eventFormSchema,
} from '@/components/features/events/event-form'
import { PrizeTierFields } from '@/components/features/events/PrizeTierFields'
import { SectionLabel } from '@/components/primitives/SectionLabel'
import { SelectField } from '@/components/primitives/SelectField'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useSaveEvent } from '@/hooks/events'
import { createResolver } from '@/lib/form-resolver'

const METRICS: EventMetric[] = ['diamonds', 'hours']

type Props = { event?: EventDetail; onSaved: (event: EventDetail) => void }

/** Edits `event`, or creates one without it. */
export function EventForm({ event, onSaved }: Props) {
  const { t } = useTranslation()
  const save = useSaveEvent(event?.id, onSaved)
  const { control, handleSubmit, getValues } = useForm({
    resolver: createResolver(eventFormSchema),
    defaultValues: createDefaultValues(event),
  })
  return (
    <ScrollingScreen
      title={t(event ? 'events.edit' : 'events.new')}
      footer={
        <WriteButton
          label={t(event ? 'events.form.save' : 'events.form.create')}
          variant="accent"
          size="large"
          isLoading={save.isPending}
          onPress={handleSubmit((input) => save.submit(input))}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('events.form.name')}
        placeholder={t('events.form.namePlaceholder')}
        maxLength={EVENT_LIMITS.name.maxLength}
      />
      <Controller
        control={control}
        name="metric"
        render={({ field }) => (
          <SelectField
            label={t('events.form.metric')}
            options={METRICS.map((value) => ({ value, label: t(`events.metrics.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormDateTimeField
        control={control}
        name="startAt"
        dependentName="endAt"
        label={t('events.form.startAt')}
        hint={t('events.form.startHint')}
        minimumDate={startOfToday()}
      />
      <FormDateTimeField
        control={control}
        name="endAt"
        label={t('events.form.endAt')}
        minimumDate={startOfToday()}
      />
      <SectionLabel label={t('events.prizes')} />
      <PrizeTierFields control={control} getValues={getValues} />
      <DiscardGuard control={control} />
    </ScrollingScreen>
  )
}
