import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Report } from '@/api/reports'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Card } from '@/components/primitives/Card'
import { Notice } from '@/components/primitives/Notice'
import { Text } from '@/components/primitives/Text'
import { useAddCreators } from '@/hooks/reports'

type Props = { report: Report }

export function PreviewNotices({ report }: Props) {
  const { t } = useTranslation()
  const addCreators = useAddCreators(report.id)
  const count = report.unknownCreatorCount
  return (
    <>
      {report.isProvisional && <Notice tone="warning" message={t('reports.provisional')} />}
      {count > 0 && report.status === 'previewed' && (
        <Card variant="rows" className="flex-row items-center gap-3 py-2">
          <View className="flex-1">
            <Text>{t('reports.unknown.count', { count })}</Text>
          </View>
          <WriteButton
            label={t('reports.unknown.addAll', { count })}
            variant="solid"
            isLoading={addCreators.isPending}
            onPress={() => addCreators.submit(undefined)}
          />
        </Card>
      )}
    </>
  )
}
