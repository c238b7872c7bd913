import { Text as NativeText, type TextProps } from 'react-native'

const VARIANT_CLASSES = {
  amount: 'font-amount text-amount',
  title: 'font-title text-title',
  subtitle: 'font-subtitle text-subtitle',
  total: 'font-total text-total',
  body: 'font-body text-body',
  bodyStrong: 'font-bodyStrong text-bodyStrong',
  footnote: 'font-footnote text-footnote',
  footnoteStrong: 'font-footnoteStrong text-footnoteStrong',
  overline: 'font-overline text-overline uppercase',
  numeric: 'font-numeric text-numeric',
  badge: 'font-badge text-badge uppercase',
}

const COLOR_CLASSES = {
  text: 'text-text',
  textSecondary: 'text-textSecondary',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  success: 'text-success',
  warning: 'text-warning',
  inverseSurface: 'text-inverseSurface',
  inverseText: 'text-inverseText',
  inverseTextSecondary: 'text-inverseTextSecondary',
}

export type TextVariant = keyof typeof VARIANT_CLASSES
export type TextColor = keyof typeof COLOR_CLASSES

type Props = TextProps & { variant?: TextVariant; color?: TextColor }

export function Text({ variant = 'body', color, className = '', ...props }: Props) {
  const colorClass = COLOR_CLASSES[color ?? (variant === 'overline' ? 'textSecondary' : 'text')]
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      className={`${VARIANT_CLASSES[variant]} ${colorClass} ${className}`}
      {...props}
    />
  )
}
