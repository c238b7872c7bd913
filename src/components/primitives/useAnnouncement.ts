import { useEffect, useEffectEvent } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/**
 * Has the screen reader speak `message` when `key` changes. Neither platform speaks a view because
 * of its `alert` role, and iOS has no live regions.
 */
export function useAnnouncement(message: string | undefined, key: unknown = message): void {
  const announceMessage = useEffectEvent(() => {
    if (!message) return
    // Without `queue`, each VoiceOver announcement interrupts the previous one.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
    } else AccessibilityInfo.announceForAccessibility(message)
  })
  useEffect(() => announceMessage(), [key])
}
