import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CodeField } from 'react-native-confirmation-code-field'
import { useAnnouncement } from '@/components/primitives/useAnnouncement'

export const PIN_LENGTH = 6

type Props = { digitCount: number; isActive: boolean }

/** Shows how many digits are entered. The digits themselves never reach a native text field. */
export function PinCells({ digitCount, isActive }: Props) {
  const { t } = useTranslation()
  const label = t('pin.progress', { digitCount })
  useAnnouncement(digitCount > 0 ? label : undefined)
  return (
    <View accessible aria-label={label} pointerEvents="none">
      <CodeField
        aria-hidden
        editable={false}
        textInputStyle={{ opacity: 0 }}
        cellCount={PIN_LENGTH}
        value={'•'.repeat(digitCount)}
        rootStyle={{ justifyContent: 'center', gap: 8 }}
        renderCell={({ index, symbol }) => (
          <View
            key={index}
            className={`h-[52px] max-w-touch flex-1 items-center justify-center rounded ${isActive && index === digitCount ? 'border-2 border-accent' : 'border border-borderStrong'}`}
          >
            {symbol ? <View className="size-2.5 rounded-full bg-text" /> : null}
          </View>
        )}
      />
    </View>
  )
}
