import { Picker } from '@react-native-picker/picker'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { useColors } from '@/tokens/theme'
import { Button } from './Button'
import { findOptionLabel, type ChoiceProps } from './option'
import { Pressable } from './Pressable'
import { Sheet } from './Sheet'

type Props<Value> = ChoiceProps<Value> & {
  label: string
  /** Screen readers skip `children`, so repeat here any text of theirs besides the value. */
  description?: string
  className?: string
  children: ReactNode
}

function renderItems({ options }: Pick<ChoiceProps<string>, 'options'>): ReactNode {
  return options.map((option) => <Picker.Item key={option.value} {...option} />)
}

function WheelSelect<Value extends string>({
  label,
  description,
  options,
  value,
  onChange,
  className,
  children,
}: Props<Value>) {
  const { t } = useTranslation()
  const colors = useColors()
  const [draftValue, setDraftValue] = useState<Value | null>(null)

  function confirmDraft(): void {
    setDraftValue(null)
    onChange(draftValue ?? value)
  }

  return (
    <>
      <Pressable
        label={label}
        aria-valuetext={findOptionLabel({ options, value })}
        accessibilityHint={description}
        onPress={() => setDraftValue(value)}
        className={className}
      >
        {children}
      </Pressable>
      <Sheet
        title={label}
        isOpen={draftValue !== null}
        onClose={() => setDraftValue(null)}
        footer={
          <Button label={t('common.done')} variant="solid" size="large" onPress={confirmDraft} />
        }
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={draftValue ?? value}
          onValueChange={setDraftValue}
          itemStyle={{ color: colors.text }}
        >
          {renderItems({ options })}
        </Picker>
      </Sheet>
    </>
  )
}

/** An invisible picker lies over `children`, takes the tap and opens the system's own dialog. */
function DialogSelect<Value extends string>({
  label,
  description,
  options,
  value,
  onChange,
  className,
  children,
}: Props<Value>) {
  return (
    <View className={className}>
      <View aria-hidden>{children}</View>
      <Picker
        aria-label={label}
        // Android's picker drops every `aria-*` prop.
        accessibilityLabel={[label, findOptionLabel({ options, value }), description]
          .filter(Boolean)
          .join(', ')}
        prompt={label}
        selectedValue={value}
        onValueChange={(newValue) => onChange(newValue)}
        // TalkBack skips a view whose opacity is 0. This one rounds to an alpha of 0 when drawn.
        style={[StyleSheet.absoluteFill, { opacity: 0.001 }]}
      >
        {renderItems({ options })}
      </Picker>
    </View>
  )
}

/** Opens the platform's picker when `children` is tapped. Inside a sheet, use `ChipGroup`. */
export const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect
