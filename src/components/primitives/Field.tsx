import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

export type FieldProps = { label: string; hint?: string; error?: string; className?: string }

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`)
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="overline" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="footnote" color="accent">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="footnote" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

type BoxProps = { hasError?: boolean; isFocused?: boolean; children: ReactNode }

/** The outlined box of an input. */
export function FieldBox({ hasError, isFocused, children }: BoxProps) {
  const borderClass = hasError ? 'border-accent' : isFocused ? 'border-text' : 'border-borderStrong'
  return (
    <View
      className={`min-h-12 flex-row items-center gap-2 rounded border bg-surface px-3 ${borderClass}`}
    >
      {children}
    </View>
  )
}
