import { useTranslation } from 'react-i18next'
import type { Report, ReportField } from '@/api/reports'
import { SelectField } from '@/components/primitives/SelectField'

const NO_COLUMN = 'none'

type Props = {
  report: Report
  field: ReportField
  isRequired: boolean
  columnIndex: number | null
  error: string | undefined
  onChange: (columnIndex: number | null) => void
}

/** Chooses the column that feeds `field`, and shows an example value from it. */
export function ColumnField({ report, field, isRequired, columnIndex, error, onChange }: Props) {
  const { t } = useTranslation()
  const fieldName = t(`reports.fields.${field}`)
  const columnOptions = report.headers.map((header, index) => ({
    value: String(index),
    label: header || t('reports.mapping.unnamedColumn', { number: index + 1 }),
  }))
  const emptyLabel = t(isRequired ? 'reports.mapping.choose' : 'reports.mapping.notUsed')
  const optionalKey =
    field === 'validDays' ? 'reports.mapping.conditional' : 'reports.mapping.optional'
  const sampleValue = report.sampleValues[columnIndex ?? -1]
  return (
    <SelectField
      label={isRequired ? fieldName : t(optionalKey, { field: fieldName })}
      options={[{ value: NO_COLUMN, label: emptyLabel }, ...columnOptions]}
      value={String(columnIndex ?? NO_COLUMN)}
      onChange={(value) => onChange(value === NO_COLUMN ? null : Number(value))}
      hint={sampleValue ? t('reports.mapping.example', { sampleValue }) : undefined}
      error={error}
    />
  )
}
