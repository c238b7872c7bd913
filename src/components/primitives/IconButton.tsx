import { View } from 'react-native'
import type { ColorName } from '@/tokens/theme'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Spinner } from './Spinner'

type Props = {
  icon: IconName
  label: string
  onPress: () => void
  color?: ColorName
  hasDot?: boolean
  isDisabled?: boolean
  isLoading?: boolean
  className?: string
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  hasDot,
  isDisabled,
  isLoading,
  className = '',
}: Props) {
  return (
    <Pressable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={`size-touch items-center justify-center ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading ? <Spinner color={color} /> : <Icon name={icon} size="large" color={color} />}
      {hasDot && <View className="absolute right-2.5 top-2.5 size-2 rounded-full bg-accent" />}
    </Pressable>
  )
}
