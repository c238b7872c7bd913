import { randomUUID } from 'expo-crypto'
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture'
import { Platform } from 'react-native'

const MAX_BLUR_INTENSITY = 1

export type AppSwitcher = { hideContent: () => Promise<void> }

export const deviceAppSwitcher: AppSwitcher = {
  // Android takes its snapshot before JavaScript can draw a cover. Its secure-window flag blanks
  // the snapshot, and blocks screenshots as well. A recreated activity loses the flag, and the
  // library ignores a key that it has seen.
  hideContent: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(randomUUID()),
}
