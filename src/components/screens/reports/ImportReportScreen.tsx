import { useTranslation } from 'react-i18next'
import { reportsApi } from '@/api/reports'
import { WriteButton } from '@/components/features/common/WriteButton'
import { MissingLevelsNotice } from '@/components/features/levels/MissingLevelsNotice'
import { ReportMonthRow } from '@/components/features/reports/ReportMonthRow'
import { UploadCard } from '@/components/features/reports/UploadCard'
import { Avatar } from '@/components/primitives/Avatar'
import { Button } from '@/components/primitives/Button'
import { Icon } from '@/components/primitives/Icon'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { Spinner } from '@/components/primitives/Spinner'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useReportUpload } from '@/hooks/useReportUpload'
import { useShareDownload } from '@/hooks/useShareDownload'
import { parseMonthParam } from '@/lib/months'
import { navigateTo } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

export function ImportReportScreen({ route, navigation }: ScreenProps<'ImportReport'>) {
  const { t } = useTranslation()
  const upload = useReportUpload()
  const download = useShareDownload()
  const month = parseMonthParam(route.params?.month)
  const setMonth = (month: string | undefined): void => navigation.setParams({ month })

  function shareTemplate(): void {
    const baseName = t('reports.template.fileName')
    download.submit({ request: reportsApi.getTemplate(), baseName, extension: 'xlsx' })
  }

  const footer = upload.isPending ? (
    <Button label={t('reports.upload.cancel')} size="large" onPress={upload.cancel} />
  ) : (
    <WriteButton
      label={t('reports.upload.choose')}
      icon="upload"
      variant="accent"
      size="large"
      onPress={() => void upload.pickAndSubmit(month)}
    />
  )
  return (
    <ScrollingScreen title={t('common.importReport')} footer={footer}>
      <UploadCard upload={upload} onMonthChange={setMonth} />
      {!upload.isPending && (
        <>
          <MissingLevelsNotice />
          <RowGroup>
            <ReportMonthRow
              month={month}
              description={t(month ? 'reports.month.chosenHint' : 'reports.month.automaticHint')}
              offersAutomatic
              onChange={setMonth}
            />
          </RowGroup>
          <RowGroup>
            <ListRow
              leading={<Avatar icon="grid" />}
              title={t('reports.template.title')}
              description={t('reports.template.description')}
              trailing={download.isPending ? <Spinner /> : <Icon name="share" />}
              onPress={shareTemplate}
            />
            <ListRow
              leading={<Avatar icon="clock" />}
              title={t('reports.history.title')}
              description={t('reports.history.description')}
              onPress={() => navigateTo('ImportHistory')}
            />
          </RowGroup>
        </>
      )}
    </ScrollingScreen>
  )
}
