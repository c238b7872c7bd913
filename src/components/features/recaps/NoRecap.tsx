import { useTranslation } from 'react-i18next'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'
import { navigateTo } from '@/navigation/navigate'

type Props = { month: string }

export function NoRecap({ month }: Props) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="file-text"
      title={t('recaps.empty.title', { month })}
      description={t('recaps.empty.description')}
    >
      <Button
        variant="accent"
        size="large"
        icon="upload"
        label={t('common.importReport')}
        onPress={() => navigateTo('ImportReport', { month })}
      />
      <Button label={t('recaps.bonusLevels')} onPress={() => navigateTo('BonusLevels')} />
    </EmptyState>
  )
}
