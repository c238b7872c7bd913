import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { tokens } from '@/tokens/theme'
import { useIsInForeground } from './useIsInForeground'

// `SlideInDown` ends at the first layout's position, even if the content has changed height since.
const ENTERING_ANIMATION = FadeInDown.duration(tokens.motion.sheetDurationMs)

type Props = { label: string; onClose: () => void; children: ReactNode }

/** A scrim and a panel that rises over it. Reanimated skips the animation under reduced motion. */
export function SheetPanel({ label, onClose, children }: Props) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  // The blur in the iOS app switcher lies under a modal.
  const opacity = useIsInForeground() ? 1 : 0
  return (
    <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: insets.top }}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onClose}
        className="min-h-touch flex-1"
      />
      <Animated.View entering={ENTERING_ANIMATION} style={{ flexShrink: 1 }}>
        <View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          className="shrink rounded-t border-t border-border bg-surface"
          style={{ opacity, paddingBottom: Math.max(insets.bottom, 16) }}
        >
          {children}
        </View>
      </Animated.View>
    </View>
  )
}
