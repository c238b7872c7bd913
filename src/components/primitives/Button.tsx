import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Spinner } from './Spinner'
import { Text, type TextColor } from './Text'

const VARIANTS = {
  accent: { classes: 'bg-accent px-4', color: 'onAccent' },
  solid: { classes: 'bg-inverseSurface px-4', color: 'inverseText' },
  outline: { classes: 'border border-borderStrong px-4', color: 'text' },
  link: { classes: '', color: 'accent' },
  solidOnInverse: { classes: 'bg-inverseText px-2', color: 'inverseSurface' },
  outlineOnInverse: { classes: 'border border-inverseTextSecondary px-2', color: 'inverseText' },
} satisfies Record<string, { classes: string; color: TextColor }>

const SIZE_CLASSES = { medium: 'min-h-touch', large: 'min-h-[52px]' }

export type ButtonProps = {
  label: string
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  size?: keyof typeof SIZE_CLASSES
  icon?: IconName
  isDisabled?: boolean
  isLoading?: boolean
  className?: string
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'outline',
  size = 'medium',
  icon,
  isDisabled,
  isLoading,
  className = '',
}: ButtonProps) {
  const { classes, color } = VARIANTS[variant]
  return (
    <Pressable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={`min-w-touch flex-row items-center justify-center gap-2 rounded py-1 ${classes} ${SIZE_CLASSES[size]} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  )
}
