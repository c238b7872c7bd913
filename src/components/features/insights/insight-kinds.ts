import type { InsightKind } from '@/api/insights'
import type { IconName } from '@/components/primitives/Icon'
import type { Tone } from '@/components/primitives/tones'

export const INSIGHT_APPEARANCES: Record<InsightKind, { icon: IconName; tone: Tone }> = {
  near_level: { icon: 'target', tone: 'neutral' },
  on_pace: { icon: 'activity', tone: 'success' },
  declining: { icon: 'trending-down', tone: 'warning' },
  stopped: { icon: 'video-off', tone: 'warning' },
  rising: { icon: 'trending-up', tone: 'success' },
  top_earner: { icon: 'pie-chart', tone: 'neutral' },
}

/** Reads a route parameter, which a deep link can set to anything. */
export function parseInsightKind(value: string): InsightKind {
  return Object.keys(INSIGHT_APPEARANCES).includes(value) ? (value as InsightKind) : 'near_level'
}
