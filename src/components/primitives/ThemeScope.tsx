import { vars } from 'nativewind'
import { useMemo, type ReactNode } from 'react'
import { View } from 'react-native'
import { useColors } from '@/tokens/theme'

type Props = { children: ReactNode }

/** Defines the variables behind Tailwind's colour classes. The root and each modal need one. */
export function ThemeScope({ children }: Props) {
  const colors = useColors()
  const variables = useMemo(
    () =>
      vars(Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]))),
    [colors],
  )
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  )
}
