import {
  Platform,
  Pressable as NativePressable,
  type PressableProps,
  type Role,
} from 'react-native'

/** iOS has no trait for these roles, so VoiceOver would read such a control as plain text. */
const UNSUPPORTED_ROLES: Role[] = Platform.OS === 'ios' ? ['tab', 'menuitem'] : []

type Props = Omit<PressableProps, 'style'> & {
  /** What a screen reader says. */
  label: string
}

export function Pressable({ label, role = 'button', className = '', ...props }: Props) {
  return (
    <NativePressable
      role={UNSUPPORTED_ROLES.includes(role) ? 'button' : role}
      aria-label={label}
      className={`active:opacity-60 ${className}`}
      {...props}
    />
  )
}
