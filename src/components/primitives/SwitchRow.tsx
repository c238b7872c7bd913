import { View } from 'react-native'
import { Pressable } from './Pressable'
import { Text } from './Text'

export type SwitchRowProps = {
  title: string
  description?: string
  isOn: boolean
  onChange: (isOn: boolean) => void
  isDisabled?: boolean
}

export function SwitchRow({ title, description, isOn, onChange, isDisabled }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      label={title}
      accessibilityHint={description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className="min-h-14 flex-row items-center gap-3 py-3"
    >
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        {description && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      <View
        className={`w-[50px] rounded-full p-0.5 ${isOn ? 'items-end bg-inverseSurface' : 'items-start bg-borderStrong'} ${isDisabled ? 'opacity-40' : ''}`}
      >
        <View className="size-[26px] rounded-full bg-surface" />
      </View>
    </Pressable>
  )
}
