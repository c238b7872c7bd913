import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { NewPinSteps } from '@/components/features/pin/NewPinSteps'
import { Button } from '@/components/primitives/Button'
import { Text } from '@/components/primitives/Text'
import { EntryScreenFrame } from '@/components/sections/EntryScreenFrame'
import { useSetPin } from '@/hooks/account'
import { useServices } from '@/services/services'
import { endSession } from '@/session/session'

export function SetPinScreen() {
  const { t } = useTranslation()
  const { tokenStore } = useServices()
  const setPin = useSetPin()
  return (
    <EntryScreenFrame>
      <View className="min-h-14 flex-row items-center justify-between">
        <Text role="heading" variant="title">
          {t('pin.set')}
        </Text>
        <Button
          label={t('account.signOut')}
          variant="link"
          onPress={() => endSession(tokenStore)}
        />
      </View>
      <NewPinSteps
        onConfirm={setPin.submit}
        isBusy={setPin.isPending}
        errorMessage={setPin.errorMessage}
      />
    </EntryScreenFrame>
  )
}
