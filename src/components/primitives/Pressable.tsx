import { Pressable as NativePressable, type PressableProps } from 'react-native'

type Props = Omit<PressableProps, 'style'> & {
  /** What a screen reader says. */
  label: string
}

export function Pressable({ label, role = 'button', className = '', ...props }: Props) {
  return (
    <NativePressable
      role={role}
      aria-label={label}
      className={`active:opacity-60 ${className}`}
      {...props}
    />
  )
}
