import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Card } from '@/components/primitives/Card'
import { Text } from '@/components/primitives/Text'
import { navigateTo } from '@/navigation/navigate'

const BAR_HEIGHTS = [14, 20, 18, 28, 34, 31, 43, 50]

export function FirstReportCard() {
  const { t } = useTranslation()
  return (
    <Card variant="flush" className="gap-1 p-6">
      <View aria-hidden className="mb-3 flex-row items-end gap-1.5">
        {BAR_HEIGHTS.map((height) => (
          <View key={height} className="flex-1 rounded-t bg-surfaceMuted" style={{ height }} />
        ))}
      </View>
      <Text role="heading" variant="subtitle" className="text-center">
        {t('home.firstRun.title')}
      </Text>
      <Text color="textSecondary" className="text-center">
        {t('home.firstRun.description')}
      </Text>
      <WriteButton
        label={t('home.firstRun.action')}
        icon="upload"
        variant="accent"
        onPress={() => navigateTo('ImportReport')}
        className="mt-3"
      />
    </Card>
  )
}
