import { ActivityIndicator } from 'react-native'
import { useColors, type ColorName } from '@/tokens/theme'

type Props = { color?: ColorName; size?: 'small' | 'large' }

export function Spinner({ color = 'textSecondary', size }: Props) {
  return <ActivityIndicator color={useColors()[color]} size={size} />
}
