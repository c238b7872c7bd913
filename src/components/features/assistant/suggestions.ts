import type { IconName } from '@/components/primitives/Icon'

export const SUGGESTIONS = [
  { topic: 'campaigns', icon: 'film' },
  { topic: 'recruiting', icon: 'user-plus' },
  { topic: 'strategy', icon: 'compass' },
  { topic: 'calls', icon: 'phone' },
] as const satisfies { topic: string; icon: IconName }[]
