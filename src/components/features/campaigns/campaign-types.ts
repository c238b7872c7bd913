import type { Campaign } from '@/api/campaigns'
import type { IconName } from '@/components/primitives/Icon'

export const CAMPAIGN_TYPE_ICONS: Record<Campaign['type'], IconName> = {
  clipper: 'film',
  comment: 'message-circle',
  story: 'smartphone',
  endorsement: 'star',
}

export const CAMPAIGN_TYPES = ['clipper', 'comment', 'story', 'endorsement'] as const
