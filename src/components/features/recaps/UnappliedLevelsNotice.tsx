import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/primitives/Notice'
import { useBonusLevels } from '@/hooks/bonus-levels'
import { usePreviewRecalculation } from '@/hooks/reports'
import { navigateTo } from '@/navigation/navigate'
import { useIsOffline } from '@/stores/connectivity'

type Props = { month: string }

/** For a month that was calculated without levels: offers to create them, then to apply them. */
export function UnappliedLevelsNotice({ month }: Props) {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const levels = useBonusLevels().data?.levels
  const recalculation = usePreviewRecalculation()
  const action = levels?.length
    ? { label: t('levels.apply'), onPress: () => recalculation.submit(month) }
    : { label: t('levels.setUp'), onPress: () => navigateTo('BonusLevels') }
  return (
    <Notice
      icon="award"
      message={t('recaps.progress.noLevels')}
      action={levels && !isOffline ? action : undefined}
    />
  )
}
