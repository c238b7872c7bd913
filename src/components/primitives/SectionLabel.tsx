import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from './Text'

type Props = { label: string; action?: ReactNode }

export function SectionLabel({ label, action }: Props) {
  return (
    <View className={`flex-row items-center justify-between gap-3 ${action ? '-my-2' : 'pt-1'}`}>
      <Text role="heading" variant="overline" className="shrink">
        {label}
      </Text>
      {action}
    </View>
  )
}
