import { View } from 'react-native'
import { Text } from './Text'
import { TONES, type Tone } from './tones'

type Props = { label: string; tone?: Tone }

export function Badge({ label, tone = 'neutral' }: Props) {
  const { surfaceClass, color } = TONES[tone]
  return (
    <View className={`rounded px-1.5 py-0.5 ${surfaceClass}`}>
      <Text variant="badge" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  )
}
