import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame'
import { useRefreshControl } from './useRefreshControl'

/** Keeps a focused field above the keyboard and the footer that rides on it. */
const KEYBOARD_CLEARANCE = 130

/** A screen of stacked cards or fields. With a `query`, it can be pulled to refresh. */
export function ScrollingScreen({ children, ...frameProps }: ScreenFrameProps) {
  const insets = useSafeAreaInsets()
  const refreshControl = useRefreshControl()
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={frameProps.query && refreshControl}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: 16 + (frameProps.footer ? 0 : insets.bottom),
        }}
      >
        <View className="grow gap-3 px-4">{children}</View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  )
}
