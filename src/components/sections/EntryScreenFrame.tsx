import type { ReactNode } from 'react'
import { BackHandler, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useBackButton } from '@/hooks/useBackButton'

type Props = { children: ReactNode }

/** The frame of a screen outside the navigator, such as Sign in. It covers whatever is under it. */
export function EntryScreenFrame({ children }: Props) {
  const insets = useSafeAreaInsets()
  useBackButton(BackHandler.exitApp)
  return (
    <View className="absolute inset-0 bg-background" style={{ paddingTop: insets.top }}>
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 16 }}
      >
        <View className="grow gap-4 px-6">{children}</View>
      </KeyboardAwareScrollView>
    </View>
  )
}
