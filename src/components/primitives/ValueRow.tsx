import { View } from 'react-native'
import { Divider } from './Divider'
import { Text, type TextColor } from './Text'

type Props = { label: string; value: string; color?: TextColor; isTotal?: boolean }

/** One line of a breakdown. A total is bold and has a rule above it. */
export function ValueRow({ label, value, color, isTotal }: Props) {
  const variant = isTotal ? 'total' : 'body'
  return (
    <View accessible aria-label={`${label}, ${value}`}>
      {isTotal && <Divider isStrong className="my-1.5" />}
      <View className="flex-row justify-between gap-3 py-1">
        <Text variant={variant} color={isTotal ? 'text' : 'textSecondary'} className="flex-1">
          {label}
        </Text>
        <Text variant={variant} color={color} className="max-w-[68%] shrink-0 text-right">
          {value}
        </Text>
      </View>
    </View>
  )
}
