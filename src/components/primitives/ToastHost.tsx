import { View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { hideToast, useToastFooterStore, type ToastOptions } from '@/lib/toast'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'

const BOTTOM_MARGIN = 12
const NO_ANIMATION = { type: 'timing', duration: 0 } as const

const ICONS: Record<ToastOptions['tone'], IconName> = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'info',
}

function ToastMessage({ tone, message, action }: ToastOptions) {
  const color = tone === 'error' ? 'onAccent' : 'inverseText'
  return (
    <View
      className={`mx-4 min-h-12 flex-row items-center gap-3 self-stretch rounded px-4 ${tone === 'error' ? 'bg-accent' : 'bg-inverseSurface'}`}
    >
      <Icon name={ICONS[tone]} color={color} />
      <Text color={color} className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Pressable
          label={action.label}
          className="min-h-touch min-w-touch justify-center"
          onPress={() => {
            hideToast()
            action.onPress()
          }}
        >
          <Text variant="total" color={color} className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastMessage {...props} />,
}

/** Toasts appear above the keyboard and the visible screen's footer. */
export function ToastHost() {
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const footerHeight = useToastFooterStore((state) => state.footer?.height ?? 0)
  // The library avoids the keyboard only on iOS, and not the footer above it.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0"
      style={{ bottom: Math.max(keyboardHeight, insets.bottom) + footerHeight }}
    >
      {/* Without `type`, an empty default toast is mounted for screen readers to find. */}
      <Toast
        type="message"
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={BOTTOM_MARGIN}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        avoidKeyboard={false}
      />
    </View>
  )
}
