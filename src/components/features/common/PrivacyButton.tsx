import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/primitives/IconButton'
import { setPreferences, usePreferencesStore } from '@/stores/preferences'
import type { ColorName } from '@/tokens/theme'

type Props = { color?: ColorName; className?: string }

export function PrivacyButton(props: Props) {
  const { t } = useTranslation()
  const isPrivacyModeOn = usePreferencesStore((state) => state.isPrivacyModeOn)
  return (
    <IconButton
      icon={isPrivacyModeOn ? 'eye-off' : 'eye'}
      label={t(isPrivacyModeOn ? 'common.showAmounts' : 'common.hideAmounts')}
      onPress={() => setPreferences({ isPrivacyModeOn: !isPrivacyModeOn })}
      {...props}
    />
  )
}
