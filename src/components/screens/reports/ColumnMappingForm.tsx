import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ColumnMapping, Report, ReportField } from '@/api/reports'
import { DiscardGuard } from '@/components/features/common/DiscardGuard'
import { WriteButton } from '@/components/features/common/WriteButton'
import { ColumnField } from '@/components/features/reports/ColumnField'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { Field } from '@/components/primitives/Field'
import { Notice } from '@/components/primitives/Notice'
import { Text } from '@/components/primitives/Text'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useUpdatePreview } from '@/hooks/reports'

const REQUIRED_FIELDS: ReportField[] = ['handle', 'diamonds', 'duration']
const OTHER_FIELDS: ReportField[] = ['validDays', 'externalId', 'displayName', 'period']
const DURATION_UNITS = ['hours', 'minutes'] as const

type Props = { report: Report; onSaved?: () => void }

export function ColumnMappingForm({ report, onSaved }: Props) {
  const { t } = useTranslation()
  const update = useUpdatePreview(report.id, { onSuccess: onSaved })
  const { control, handleSubmit } = useForm({ defaultValues: report.mapping })
  const isRequired = (field: ReportField): boolean =>
    REQUIRED_FIELDS.includes(field) || report.missingFields.includes(field)

  function findError(field: ReportField, { columns }: ColumnMapping): string | undefined {
    if (columns[field] === null) {
      return isRequired(field) ? t('reports.mapping.required') : undefined
    }
    const useCount = Object.values(columns).filter((index) => index === columns[field]).length
    return useCount > 1 ? t('reports.errors.column_reused') : undefined
  }

  const renderColumnField = (field: ReportField) => (
    <Controller
      key={field}
      control={control}
      name={`columns.${field}`}
      rules={{ validate: (_value, mapping) => findError(field, mapping) }}
      render={({ field: { value, onChange }, fieldState }) => (
        <ColumnField
          report={report}
          field={field}
          isRequired={isRequired(field)}
          columnIndex={value}
          error={fieldState.error?.message}
          onChange={onChange}
        />
      )}
    />
  )

  const missingNames = report.missingFields.map((field) => t(`reports.fields.${field}`)).join(', ')
  return (
    <ScrollingScreen
      title={t('reports.mapping.title')}
      footer={
        <WriteButton
          label={t('reports.mapping.save')}
          variant="accent"
          size="large"
          isLoading={update.isPending}
          onPress={handleSubmit((mapping) => update.submit({ mapping }))}
        />
      }
    >
      {missingNames ? (
        <Notice tone="warning" message={t('reports.mapping.missing', { missingNames })} />
      ) : null}
      <Text color="textSecondary">
        {t('reports.mapping.description', { fileName: report.fileName })}
      </Text>
      {REQUIRED_FIELDS.map(renderColumnField)}
      <Controller
        control={control}
        name="durationUnit"
        render={({ field: { value, onChange } }) => (
          <Field label={t('reports.mapping.unit')}>
            <ChipGroup
              label={t('reports.mapping.unit')}
              layout="wrap"
              options={DURATION_UNITS.map((unit) => ({
                value: unit,
                label: t(`reports.mapping.${unit}`),
              }))}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      />
      {OTHER_FIELDS.map(renderColumnField)}
      <DiscardGuard control={control} />
    </ScrollingScreen>
  )
}
