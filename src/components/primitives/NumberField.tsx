import { formatInteger } from '@/lib/format'
import { Text } from './Text'
import { TextField, type TextFieldProps } from './TextField'

const MAX_DIGIT_COUNT = 15

export type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> & {
  value: number | null
  onChange: (value: number | null) => void
  isRupiah?: boolean
}

/**
 * Reads the digits of `text`, without the decimals of a pasted `1.250.000,00`, `1,250,000.00` or
 * `1250000.00`. `1.250.00` is what a backspace leaves of `1.250.000`, so it keeps every digit.
 */
function parseInteger(text: string): number | null {
  const digits = text
    .replace(/,\d{1,2}\s*$/, '')
    .replace(/(\d{4}|,\d{3})\.\d{1,2}\s*$/, '$1')
    .replace(/\D/g, '')
    .slice(0, MAX_DIGIT_COUNT)
  return digits ? Number(digits) : null
}

/** A whole number, grouped in thousands while it is typed. */
export function NumberField({ value, onChange, isRupiah, ...props }: NumberFieldProps) {
  return (
    <TextField
      inputMode="numeric"
      leading={isRupiah && <Text color="textSecondary">Rp</Text>}
      value={value === null ? '' : formatInteger(value)}
      onChangeText={(text) => onChange(parseInteger(text))}
      {...props}
    />
  )
}
