import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

export type ToastOptions = {
  tone: 'success' | 'error' | 'info'
  message: string
  action?: { label: string; onPress: () => void }
}

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message)
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: options.tone === 'success' ? 3000 : 7000,
  })
}
