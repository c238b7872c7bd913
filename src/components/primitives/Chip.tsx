import { View, type Role } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'

type Props = {
  label: string
  onPress: () => void
  icon?: IconName
  isSelected?: boolean
  isDisabled?: boolean
  role?: Role
}

export function Chip({ label, onPress, icon, isSelected, isDisabled, role }: Props) {
  const color = isSelected ? 'inverseText' : 'text'
  const surfaceClasses = isSelected
    ? 'border-inverseSurface bg-inverseSurface'
    : 'border-border bg-surface'
  return (
    <Pressable
      label={label}
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-touch min-w-touch justify-center ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded border px-3 ${surfaceClasses}`}
      >
        {icon && <Icon name={icon} size="small" color={color} />}
        <Text variant="footnoteStrong" color={color}>
          {label}
        </Text>
      </View>
    </Pressable>
  )
}
