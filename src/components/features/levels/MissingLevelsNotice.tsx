import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/primitives/Notice'
import { useBonusLevels } from '@/hooks/bonus-levels'
import { navigateTo } from '@/navigation/navigate'

/** Offers to create the level table before an import. Renders nothing if the agency has one. */
export function MissingLevelsNotice() {
  const { t } = useTranslation()
  if (useBonusLevels().data?.levels.length !== 0) return null
  return (
    <Notice
      icon="award"
      message={t('levels.missing')}
      action={{ label: t('levels.setUp'), onPress: () => navigateTo('BonusLevels') }}
    />
  )
}
