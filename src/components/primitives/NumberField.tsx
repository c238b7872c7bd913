import { formatInteger } from '@/lib/format'
import { Text } from './Text'
import { TextField, type TextFieldProps } from './TextField'

const MAX_DIGIT_COUNT = 15

export type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> & {
  value: number | null
  onChange: (value: number | null) => void
  isRupiah?: boolean
}

/** Reads the digits of `text`. A pasted `1.250.000,00` has a decimal part, which is not rupiah. */
function parseInteger(text: string): number | null {
  const digits = text
    .replace(/,\d{1,2}\s*$/, '')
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
