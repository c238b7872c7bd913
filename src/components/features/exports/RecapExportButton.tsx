import { useTranslation } from 'react-i18next'
import { exportsApi } from '@/api/exports'
import { WorkbookButton } from './WorkbookButton'

type Props = { month: string }

export function RecapExportButton({ month }: Props) {
  const { t } = useTranslation()
  return (
    <WorkbookButton
      label={t('exports.exportRecap')}
      baseName={`${t('exports.fileNames.recap')}-${month}`}
      request={exportsApi.getRecapWorkbook(month)}
    />
  )
}
