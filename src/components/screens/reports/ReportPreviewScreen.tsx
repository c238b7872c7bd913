import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { ReportRow, RowFilter } from '@/api/reports'
import { PreviewFooter } from '@/components/features/reports/PreviewFooter'
import { PreviewNotices } from '@/components/features/reports/PreviewNotices'
import { PreviewSourceCard } from '@/components/features/reports/PreviewSourceCard'
import { PreviewTableHead, PreviewTableRow } from '@/components/features/reports/PreviewTable'
import { ResolveRowSheet } from '@/components/features/reports/ResolveRowSheet'
import { ChipGroup } from '@/components/primitives/ChipGroup'
import { EmptyState } from '@/components/primitives/EmptyState'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useReportRows } from '@/hooks/reports'
import type { ScreenProps } from '@/navigation/types'
import { ColumnMappingForm } from './ColumnMappingForm'
import { ReportLoader, type LoadedReport } from './ReportLoader'

const FILTERS: RowFilter[] = ['all', 'ready', 'problems']
const TABLE_SKELETON = <RowsSkeleton hasAvatar={false} />

function ReportPreview({ report, query }: LoadedReport) {
  const { t } = useTranslation()
  const [filter, setFilter] = useState<RowFilter>('all')
  const [selectedRow, setSelectedRow] = useState<ReportRow | null>(null)
  const rows = useReportRows(report.id, filter)
  const { rowCount, skippedRowCount } = report
  const counts = { all: rowCount, ready: rowCount - skippedRowCount, problems: skippedRowCount }
  const emptyKey = filter === 'problems' ? 'noProblems' : 'noReadyRows'

  const renderRow = (row: ReportRow) => (
    <>
      {row === rows.data?.[0] && <PreviewTableHead />}
      <PreviewTableRow
        row={row}
        isLast={row === rows.data?.at(-1)}
        onResolve={report.status === 'previewed' ? setSelectedRow : undefined}
      />
    </>
  )

  return (
    <ScreenFrame
      title={t(`reports.preview.titles.${report.origin}`)}
      query={query}
      footer={<PreviewFooter report={report} />}
    >
      <PagedList
        query={rows}
        layout="bare"
        getKey={(row) => String(row.rowNumber)}
        renderItem={renderRow}
        header={
          <>
            <PreviewSourceCard report={report} />
            <PreviewNotices report={report} />
            <ChipGroup
              label={t('reports.filters.label')}
              options={FILTERS.map((value) => ({
                value,
                label: t(`reports.filters.${value}`, { rowCount: counts[value] }),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        skeleton={TABLE_SKELETON}
        empty={
          <EmptyState
            icon={filter === 'problems' ? 'check' : 'users'}
            tone={filter === 'problems' ? 'success' : 'neutral'}
            title={t(`reports.preview.${emptyKey}.title`)}
            description={t(`reports.preview.${emptyKey}.description`)}
          />
        }
      />
      {selectedRow && (
        <ResolveRowSheet
          reportId={report.id}
          row={selectedRow}
          onClose={() => setSelectedRow(null)}
        />
      )}
    </ScreenFrame>
  )
}

export function ReportPreviewScreen({ route }: ScreenProps<'ReportPreview'>) {
  const { t } = useTranslation()
  return (
    <ReportLoader
      id={route.params.id}
      title={t('common.importReport')}
      skeleton={
        <>
          <RowsSkeleton rowCount={3} />
          {TABLE_SKELETON}
        </>
      }
    >
      {(loaded) =>
        loaded.report.blocker === 'columns_missing' ? (
          <ColumnMappingForm report={loaded.report} />
        ) : (
          <ReportPreview {...loaded} />
        )
      }
    </ReportLoader>
  )
}
