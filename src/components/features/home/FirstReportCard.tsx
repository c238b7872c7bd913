import { useTranslation } from 'react-i18next'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Card } from '@/components/primitives/Card'
import { Text } from '@/components/primitives/Text'
import { navigateTo } from '@/navigation/navigate'
import { PlaceholderBars } from './PlaceholderBars'

export function FirstReportCard() {
  const { t } = useTranslation()
  return (
    <Card variant="flush" className="gap-1 p-6">
      <PlaceholderBars className="mb-3" />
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
