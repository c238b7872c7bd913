import { format } from 'date-fns/format'
import { useContext } from 'react'
import type { DateTimePickerProps } from '@/services/date-time-picker'
import { ColorSchemeContext, tokens, useColors } from '@/tokens/theme'

export function PreviewDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  const { font, size } = tokens.typography.body
  const style = {
    flex: 1,
    minWidth: 0,
    height: 44,
    border: 0,
    background: 'none',
    font: `${size}px ${font}`,
  }
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{ ...style, color: useColors().text, colorScheme: useContext(ColorSchemeContext) }}
    />
  )
}
