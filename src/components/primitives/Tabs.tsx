import { ScrollView, View } from 'react-native'
import type { ChoiceProps } from './option'
import { Pressable } from './Pressable'
import { Text } from './Text'

export function Tabs<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View>
      <View className="absolute inset-x-0 bottom-0 h-px bg-border" />
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-6"
      >
        {options.map((option) => {
          const isSelected = option.value === value
          return (
            <Pressable
              key={String(option.value)}
              role="tab"
              label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className={`min-h-touch min-w-touch items-center justify-center border-b-2 ${isSelected ? 'border-accent' : 'border-transparent'}`}
            >
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </Pressable>
          )
        })}
      </ScrollView>
    </View>
  )
}
