import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NewPinSteps } from '@/components/features/pin/NewPinSteps'
import { PinStep } from '@/components/features/pin/PinStep'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useChangePin } from '@/hooks/account'
import type { ScreenProps } from '@/navigation/types'

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>) {
  const { t } = useTranslation()
  const changePin = useChangePin(navigation.goBack)
  const [currentPin, setCurrentPin] = useState<string | null>(null)

  function acceptCurrentPin(pin: string): void {
    changePin.reset()
    setCurrentPin(pin)
  }

  return (
    <ScrollingScreen title={t('pin.change')}>
      {currentPin === null || changePin.error ? (
        <PinStep
          title={t('pin.current.title')}
          description={t('pin.current.description')}
          onComplete={acceptCurrentPin}
          isBusy={false}
          errorMessage={changePin.error?.code === 'pin_locked' ? undefined : changePin.errorMessage}
        />
      ) : (
        <NewPinSteps
          onConfirm={(newPin) => changePin.submit({ currentPin, newPin })}
          isBusy={changePin.isPending}
        />
      )}
    </ScrollingScreen>
  )
}
