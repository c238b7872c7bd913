import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { reportsApi, type ReportVersion } from '@/api/reports'
import { WriteButton } from '@/components/features/common/WriteButton'
import { VersionRow } from '@/components/features/reports/VersionRow'
import { VersionSheet } from '@/components/features/reports/VersionSheet'
import { EmptyState } from '@/components/primitives/EmptyState'
import { RowsSkeleton } from '@/components/primitives/Skeleton'
import { Spinner } from '@/components/primitives/Spinner'
import { Text } from '@/components/primitives/Text'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useReportVersions } from '@/hooks/reports'
import { useShareDownload } from '@/hooks/useShareDownload'
import { formatMonth } from '@/lib/dates'
import { navigateTo } from '@/navigation/navigate'

export function ImportHistoryScreen() {
  const { t } = useTranslation()
  const versions = useReportVersions()
  const download = useShareDownload()
  const [selectedVersion, setSelectedVersion] = useState<ReportVersion | null>(null)

  function shareFile({ id, fileName }: ReportVersion): void {
    setSelectedVersion(null)
    download.submit({
      request: reportsApi.getFile(id),
      baseName: fileName.replace(/\.\w+$/, ''),
      extension: /\.xls\w?$/i.test(fileName) ? 'xlsx' : 'csv',
    })
  }

  return (
    <ScreenFrame
      title={t('reports.history.title')}
      query={versions}
      actions={
        download.isPending && (
          <View className="px-2.5">
            <Spinner />
          </View>
        )
      }
    >
      <PagedList
        query={versions}
        getKey={(version) => version.id}
        getSectionLabel={(version) => formatMonth(version.month)}
        renderItem={(version) => (
          <VersionRow version={version} onPress={() => setSelectedVersion(version)} />
        )}
        header={
          Boolean(versions.data?.length) && (
            <Text variant="footnote" color="textSecondary">
              {t('reports.history.netNote')}
            </Text>
          )
        }
        skeleton={<RowsSkeleton hasAvatar={false} />}
        empty={
          <EmptyState
            icon="clock"
            title={t('reports.history.emptyTitle')}
            description={t('reports.history.emptyDescription')}
          >
            <WriteButton
              label={t('common.importReport')}
              icon="upload"
              onPress={() => navigateTo('ImportReport')}
            />
          </EmptyState>
        }
      />
      {selectedVersion && (
        <VersionSheet
          version={selectedVersion}
          onShare={() => shareFile(selectedVersion)}
          onClose={() => setSelectedVersion(null)}
        />
      )}
    </ScreenFrame>
  )
}
