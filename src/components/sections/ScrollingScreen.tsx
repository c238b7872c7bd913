import { useState } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame'
import { useRefreshControl } from './useRefreshControl'

/** The space under a focused field's cursor, for the rest of its box and its error. */
const FIELD_CLEARANCE = 56

/** A screen of stacked cards or fields. With a `query`, it can be pulled to refresh. */
export function ScrollingScreen({ children, ...frameProps }: ScreenFrameProps) {
  const insets = useSafeAreaInsets()
  const refreshControl = useRefreshControl()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <ScreenFrame {...frameProps} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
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
