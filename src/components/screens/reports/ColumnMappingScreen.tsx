import { useTranslation } from 'react-i18next'
import { FormSkeleton } from '@/components/features/common/FormSkeleton'
import { closeForm } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import { ColumnMappingForm } from './ColumnMappingForm'
import { ReportLoader } from './ReportLoader'

export function ColumnMappingScreen({ route }: ScreenProps<'ColumnMapping'>) {
  const { t } = useTranslation()
  return (
    <ReportLoader
      id={route.params.id}
      title={t('reports.mapping.title')}
      skeleton={<FormSkeleton fieldCount={5} />}
    >
      {({ report }) => <ColumnMappingForm report={report} onSaved={closeForm} />}
    </ReportLoader>
  )
}
