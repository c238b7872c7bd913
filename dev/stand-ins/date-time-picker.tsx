import { format } from 'date-fns/format'
import { useContext } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/primitives/Icon'
import { Text } from '@/components/primitives/Text'
import { formatDateTime } from '@/lib/dates'
import type { DateTimePickerProps } from '@/services/date-time-picker'
import { ColorSchemeContext } from '@/tokens/theme'

/** Shows the value as Android does, under a transparent input that opens the browser's picker. */
export function PreviewDateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  const colorScheme = useContext(ColorSchemeContext)
  return (
    <View className="min-h-touch flex-1 flex-row items-center justify-between">
      <Text>{formatDateTime(value)}</Text>
      <Icon name="calendar" />
      <input
        type="datetime-local"
        aria-label={label}
        value={format(value, "yyyy-MM-dd'T'HH:mm")}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(new Date(target.value))}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          opacity: 0,
          colorScheme,
        }}
      />
    </View>
  )
}
