import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Icon } from '@/components/primitives/Icon'
import { Pressable } from '@/components/primitives/Pressable'
import { Text } from '@/components/primitives/Text'

type Props = { onDigit: (digit: string) => void; onDelete: () => void; isDisabled: boolean }

export const PinKeypad = memo(function PinKeypad({ onDigit, onDelete, isDisabled }: Props) {
  const { t } = useTranslation()
  const keyClasses = `w-1/3 items-center justify-center rounded active:bg-surfaceMuted ${useWindowDimensions().height < 700 ? 'h-12' : 'h-[60px]'}`
  return (
    <View className={`flex-row flex-wrap justify-end ${isDisabled ? 'opacity-40' : ''}`}>
      {[...'1234567890'].map((digit) => (
        <Pressable
          key={digit}
          label={digit}
          disabled={isDisabled}
          onPress={() => onDigit(digit)}
          className={keyClasses}
        >
          <Text variant="title">{digit}</Text>
        </Pressable>
      ))}
      <Pressable
        label={t('pin.deleteDigit')}
        disabled={isDisabled}
        onPress={onDelete}
        className={keyClasses}
      >
        <Icon name="delete" size="large" />
      </Pressable>
    </View>
  )
})
