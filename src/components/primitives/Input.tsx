import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { tokens, useColors } from '@/tokens/theme'
import { FieldBox } from './Field'

export type InputProps = Omit<TextInputProps, 'className'> & {
  label: string
  hasError?: boolean
  leading?: ReactNode
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

/** A text input without a visible label. */
export function Input({
  label,
  hasError,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <FieldBox hasError={hasError} isFocused={isFocused}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={1.6}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        // No line height: on iOS it pushes a single-line input's text off centre.
        style={{ fontSize: tokens.typography.body.size }}
        className={`min-w-0 flex-1 py-3 font-body text-text outline-none ${props.multiline ? 'min-h-24' : ''}`}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      {trailing}
    </FieldBox>
  )
}
