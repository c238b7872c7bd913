import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'
import { create } from 'zustand'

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

export const hideToast = (): void => Toast.hide()

type Footer = { height: number }

/** The visible screen's footer, which toasts appear above. */
export const useToastFooterStore = create<{ footer: Footer | null }>(() => ({ footer: null }))

/** Keeps toasts above a footer of `height` until the returned function is called. */
export function registerFooter(height: number): () => void {
  const footer = { height }
  useToastFooterStore.setState({ footer })
  // The next screen can register its footer before this one's is removed.
  return () =>
    useToastFooterStore.setState((state) => (state.footer === footer ? { footer: null } : state))
}
