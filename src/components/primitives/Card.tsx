import { View, type ViewProps } from 'react-native'

const VARIANT_CLASSES = {
  padded: 'border border-border bg-surface p-4',
  /** For rows, which have their own vertical padding. */
  rows: 'border border-border bg-surface px-4',
  flush: 'overflow-hidden border border-border bg-surface',
  inverse: 'bg-inverseSurface p-4',
}

type Props = ViewProps & { variant?: keyof typeof VARIANT_CLASSES }

export function Card({ variant = 'padded', className = '', ...props }: Props) {
  return <View className={`rounded ${VARIANT_CLASSES[variant]} ${className}`} {...props} />
}
