import { useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Spinner } from '@/components/primitives/Spinner'
import { Text } from '@/components/primitives/Text'
import { useAnnouncement } from '@/components/primitives/useAnnouncement'
import { useSecondsUntil } from '@/hooks/useSecondsUntil'
import { formatCountdown } from '@/lib/format'
import { playHaptic } from '@/lib/haptics'
import { useIsOffline } from '@/stores/connectivity'
import { usePinLockStore } from '@/stores/pin-lock'
import { PIN_LENGTH, PinCells } from './PinCells'
import { PinKeypad } from './PinKeypad'

type Props = { onComplete: (pin: string) => void; isBusy: boolean; errorMessage?: string }

/** Six cells, a message line and the keypad. It empties itself after the sixth digit. */
export function PinPad({ onComplete, isBusy, errorMessage }: Props) {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const lockSeconds = useSecondsUntil(usePinLockStore((state) => state.unlockTime))
  // The digits are in a ref so that taps within one frame all count and the keypad stays memoised.
  const pin = useRef('')
  const [digitCount, setDigitCount] = useState(0)

  const changePin = useCallback(
    (newPin: string) => {
      playHaptic('selection')
      const isComplete = newPin.length === PIN_LENGTH
      pin.current = isComplete ? '' : newPin
      setDigitCount(pin.current.length)
      if (isComplete) onComplete(newPin)
    },
    [onComplete],
  )
  const addDigit = useCallback((digit: string) => changePin(pin.current + digit), [changePin])
  const deleteDigit = useCallback(() => changePin(pin.current.slice(0, -1)), [changePin])

  useEffect(() => {
    if (errorMessage) playHaptic('error')
  }, [errorMessage])

  const lockMessage =
    lockSeconds > 0 ? t('pin.locked', { countdown: formatCountdown(lockSeconds) }) : undefined
  const blockingMessage = lockMessage ?? (isOffline ? t('errors.offline') : undefined)
  const isDisabled = isBusy || blockingMessage !== undefined
  // The key leaves out the countdown, which changes every second.
  useAnnouncement(blockingMessage ?? errorMessage, blockingMessage !== undefined || errorMessage)
  return (
    <View>
      <PinCells digitCount={isBusy ? PIN_LENGTH : digitCount} isActive={!isDisabled} />
      <View className="min-h-touch justify-center px-4">
        {isBusy ? (
          <Spinner />
        ) : (
          <Text role="alert" variant="footnote" color="accent" className="text-center">
            {blockingMessage ?? errorMessage}
          </Text>
        )}
      </View>
      <PinKeypad onDigit={addDigit} onDelete={deleteDigit} isDisabled={isDisabled} />
    </View>
  )
}
