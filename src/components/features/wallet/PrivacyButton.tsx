import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/primitives/IconButton'
import { setPreferences, usePreferencesStore } from '@/stores/preferences'

/** The privacy switch for the title bar of a wallet screen that has no `BalanceCard`. */
export function PrivacyButton() {
  const { t } = useTranslation()
  const isPrivacyModeOn = usePreferencesStore((state) => state.isPrivacyModeOn)
  return (
    <IconButton
      icon={isPrivacyModeOn ? 'eye-off' : 'eye'}
      label={t(isPrivacyModeOn ? 'common.showAmounts' : 'common.hideAmounts')}
      onPress={() => setPreferences({ isPrivacyModeOn: !isPrivacyModeOn })}
    />
  )
}
