import type { Prospect } from '@/api/recruiting'
import type { IconName } from '@/components/primitives/Icon'

export const CATEGORY_ICONS: Record<Prospect['category'], IconName> = {
  music: 'music',
  dance: 'activity',
  gaming: 'crosshair',
  talk: 'mic',
  beauty: 'feather',
  comedy: 'smile',
  cooking: 'coffee',
  education: 'book-open',
  other: 'user',
}

export const CATEGORIES = Object.keys(CATEGORY_ICONS) as Prospect['category'][]

export const FOLLOWER_BANDS: Prospect['followerBand'][] = [
  'under_1k',
  '1k_10k',
  '10k_100k',
  '100k_1m',
  'over_1m',
]
