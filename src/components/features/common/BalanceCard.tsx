import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/primitives/Card'
import { Figure } from '@/components/primitives/Figure'
import { IconButton } from '@/components/primitives/IconButton'
import { Text } from '@/components/primitives/Text'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'
import { setPreferences, usePreferencesStore } from '@/stores/preferences'

type Props = { balanceIdr: number; caption?: string; actions: ReactNode }

export function BalanceCard({ balanceIdr, caption, actions }: Props) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  const isPrivacyModeOn = usePreferencesStore((state) => state.isPrivacyModeOn)
  return (
    <Card variant="inverse">
      <Text variant="overline" color="inverseTextSecondary" className="mb-1">
        {t('common.activeBalance')}
      </Text>
      <Figure value={formatAmount(balanceIdr)} color="inverseText" />
      {caption ? (
        <Text variant="footnote" color="inverseTextSecondary">
          {caption}
        </Text>
      ) : null}
      <View className="mt-3 flex-row gap-2">{actions}</View>
      <IconButton
        icon={isPrivacyModeOn ? 'eye-off' : 'eye'}
        label={t(isPrivacyModeOn ? 'common.showAmounts' : 'common.hideAmounts')}
        color="inverseText"
        onPress={() => setPreferences({ isPrivacyModeOn: !isPrivacyModeOn })}
        className="absolute right-1 top-0.5"
      />
    </Card>
  )
}
