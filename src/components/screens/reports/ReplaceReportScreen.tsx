import { useTranslation } from 'react-i18next'
import { WriteButton } from '@/components/features/common/WriteButton'
import { getChangeSection, NetChangeRow } from '@/components/features/reports/NetChangeRow'
import { ReplacementSummary } from '@/components/features/reports/ReplacementSummary'
import { EmptyState } from '@/components/primitives/EmptyState'
import { CardSkeleton, RowsSkeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useConfirmReport, useNetChanges, useUpdatePreview } from '@/hooks/reports'
import type { ScreenProps } from '@/navigation/types'
import { ReportLoader, type LoadedReport } from './ReportLoader'

const CHANGES_SKELETON = <RowsSkeleton rowCount={4} hasAvatar={false} />

function ReplaceReport({ report, query }: LoadedReport) {
  const { t } = useTranslation()
  const { id, month, blocker, replacement } = report
  const changes = useNetChanges(id)
  const update = useUpdatePreview(id)
  const confirm = useConfirmReport(report)
  const footer = (
    <>
      <Text variant="footnote" color="textSecondary">
        {blocker ? t(`reports.errors.${blocker}`, { month }) : t('reports.replace.hint', { month })}
      </Text>
      <WriteButton
        label={t(`reports.replace.submit.${report.origin}`)}
        variant="accent"
        size="large"
        isDisabled={blocker !== null || update.isPending}
        isLoading={confirm.isPending}
        onPress={() => confirm.submit({ replaceExisting: replacement !== null })}
      />
    </>
  )
  return (
    <ScreenFrame title={t('reports.replace.title')} query={query} footer={footer}>
      <PagedList
        query={changes}
        getKey={(change) => change.creatorId}
        getSectionLabel={(change) => t(`reports.change.sections.${getChangeSection(change)}`)}
        renderItem={(change) => <NetChangeRow change={change} />}
        header={
          replacement && (
            <ReplacementSummary
              report={report}
              replacement={replacement}
              isUpdating={update.isPending}
              onTermsChange={(termsSource) => update.submit({ termsSource })}
            />
          )
        }
        skeleton={CHANGES_SKELETON}
        empty={
          <EmptyState
            icon="check"
            tone="success"
            title={t('reports.replace.unchangedTitle')}
            description={t('reports.replace.unchangedDescription')}
          />
        }
      />
    </ScreenFrame>
  )
}

export function ReplaceReportScreen({ route }: ScreenProps<'ReplaceReport'>) {
  const { t } = useTranslation()
  return (
    <ReportLoader
      id={route.params.id}
      title={t('reports.replace.title')}
      skeleton={
        <>
          <CardSkeleton lineCount={4} />
          {CHANGES_SKELETON}
        </>
      }
    >
      {(loaded) => <ReplaceReport {...loaded} />}
    </ReportLoader>
  )
}
