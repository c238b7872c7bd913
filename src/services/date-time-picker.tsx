import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import type { ComponentType } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { Icon } from '@/components/primitives/Icon'
import { Pressable } from '@/components/primitives/Pressable'
import { Text } from '@/components/primitives/Text'
import { formatDateTime } from '@/lib/dates'
import { useColors } from '@/tokens/theme'

export type DateTimePickerProps = {
  label: string
  value: Date
  minimumDate?: Date
  onChange: (value: Date) => void
}

function IosPicker({ label, value, minimumDate, onChange }: DateTimePickerProps) {
  const { i18n } = useTranslation()
  const colors = useColors()
  return (
    <View className="flex-1 items-start">
      <NativePicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        locale={i18n.language}
        accentColor={colors.accent}
        value={value}
        minimumDate={minimumDate}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  )
}

/** Android has no combined picker, so the date dialog leads to the time dialog. */
function AndroidPicker({ label, value, minimumDate, onChange }: DateTimePickerProps) {
  const pickTime = (date: Date): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: date,
      onValueChange: (_event, time) => onChange(time),
    })
  const pickDate = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onValueChange: (_event, date) => pickTime(date),
    })
  return (
    <Pressable
      label={`${label}, ${formatDateTime(value)}`}
      onPress={pickDate}
      className="min-h-touch flex-1 flex-row items-center justify-between"
    >
      <Text>{formatDateTime(value)}</Text>
      <Icon name="calendar" />
    </Pressable>
  )
}

export const DeviceDateTimePicker: ComponentType<DateTimePickerProps> =
  Platform.OS === 'ios' ? IosPicker : AndroidPicker
