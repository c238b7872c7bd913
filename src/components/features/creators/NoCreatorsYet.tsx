import { useTranslation } from 'react-i18next'
import { Button } from '@/components/primitives/Button'
import { EmptyState } from '@/components/primitives/EmptyState'
import { navigateTo } from '@/navigation/navigate'

export function NoCreatorsYet() {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="users"
      title={t('creators.empty.title')}
      description={t('creators.empty.description')}
    >
      <Button
        variant="accent"
        size="large"
        icon="upload"
        label={t('common.importReport')}
        onPress={() => navigateTo('ImportReport')}
      />
      <Button
        icon="user-plus"
        label={t('common.menu.TalentPool')}
        onPress={() => navigateTo('TalentPool')}
      />
    </EmptyState>
  )
}
