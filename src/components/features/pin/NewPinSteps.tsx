import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PinStep } from './PinStep'

type Props = { onConfirm: (pin: string) => void; isBusy: boolean; errorMessage?: string }

/** Asks for a new PIN twice. */
export function NewPinSteps({ onConfirm, isBusy, errorMessage }: Props) {
  const { t } = useTranslation()
  const [firstPin, setFirstPin] = useState<string | null>(null)
  const [isMismatch, setIsMismatch] = useState(false)

  function handlePin(pin: string): void {
    setIsMismatch(firstPin !== null && pin !== firstPin)
    setFirstPin(firstPin === null ? pin : null)
    if (pin === firstPin) onConfirm(pin)
  }

  const step = firstPin === null && !isBusy ? 'choose' : 'repeat'
  const firstStepError = isMismatch ? t('pin.mismatch') : errorMessage
  return (
    <PinStep
      title={t(`pin.${step}.title`)}
      description={t(`pin.${step}.description`)}
      onComplete={handlePin}
      isBusy={isBusy}
      errorMessage={step === 'choose' ? firstStepError : undefined}
    />
  )
}
