import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Skeleton } from '@/components/primitives/Skeleton'
import { closeForm } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import { ColumnMappingForm } from './ColumnMappingForm'
import { ReportLoader } from './ReportLoader'

const SKELETON = [0, 1, 2, 3, 4].map((index) => (
  <View key={index} className="gap-2">
    <Skeleton className="h-3 w-1/3" />
    <Skeleton className="h-12" />
  </View>
))

export function ColumnMappingScreen({ route }: ScreenProps<'ColumnMapping'>) {
  const { t } = useTranslation()
  return (
    <ReportLoader id={route.params.id} title={t('reports.mapping.title')} skeleton={SKELETON}>
      {({ report }) => <ColumnMappingForm report={report} onSaved={closeForm} />}
    </ReportLoader>
  )
}
