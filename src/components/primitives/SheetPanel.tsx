import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import Animated, { SlideInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { tokens } from '@/tokens/theme'

const ENTERING_ANIMATION = SlideInDown.duration(tokens.motion.sheetDurationMs)

type Props = { label: string; onClose: () => void; children: ReactNode }

/** A scrim and a panel that slides up over it. Reanimated skips the slide under reduced motion. */
export function SheetPanel({ label, onClose, children }: Props) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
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
          className="shrink rounded-t bg-surface"
          style={{ paddingBottom: Math.max(insets.bottom, 16) }}
        >
          {children}
        </View>
      </Animated.View>
    </View>
  )
}
