import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import type { Report } from '@/api/reports'
import { Avatar } from '@/components/primitives/Avatar'
import { Button } from '@/components/primitives/Button'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { useUpdatePreview } from '@/hooks/reports'
import { formatDecimal } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'
import { useIsOffline } from '@/stores/connectivity'
import { ReportMonthRow } from './ReportMonthRow'

const SHOWN_FIELDS = ['handle', 'diamonds', 'duration', 'validDays'] as const

type Props = { report: Report }

/** The preview's file, month and columns, each of which can be changed from here. */
export function PreviewSourceCard({ report }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOffline = useIsOffline()
  const update = useUpdatePreview(report.id)
  const isEditable = report.status === 'previewed'
  const isUpload = isEditable && report.origin === 'upload'
  const canChangeMonth = isUpload && report.fileMonth === null && !isOffline
  const mappedHeaders = SHOWN_FIELDS.flatMap(
    (field) => report.headers[report.mapping.columns[field] ?? -1] ?? [],
  )

  function returnToUpload(): void {
    // Without `merge`, the upload screen would lose its `month` parameter.
    navigation.dispatch(StackActions.popTo('ImportReport', undefined, { merge: true }))
  }

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar icon="file-text" />}
        title={report.fileName}
        description={t('reports.rowCount', { count: report.rowCount })}
        trailing={
          isUpload && (
            <Button
              label={t('reports.preview.change')}
              accessibilityLabel={t('reports.preview.changeFile')}
              variant="link"
              className="-my-1"
              onPress={returnToUpload}
            />
          )
        }
      />
      <ReportMonthRow
        month={report.month}
        description={t('reports.preview.rate', { rate: formatDecimal(report.rateIdr) })}
        isLoading={update.isPending}
        onChange={canChangeMonth ? (month) => update.submit({ month }) : undefined}
      />
      <ListRow
        leading={<Avatar icon="columns" />}
        title={t('reports.mapping.title')}
        description={mappedHeaders.join(' · ')}
        descriptionLineCount={3}
        onPress={isEditable ? () => navigateTo('ColumnMapping', { id: report.id }) : undefined}
      />
    </RowGroup>
  )
}
