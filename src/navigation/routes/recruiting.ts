import type { TalentTab } from '@/components/features/recruiting/TalentTabs'
import { ShareLinksScreen } from '@/components/screens/recruiting/ShareLinksScreen'
import { TalentPoolScreen } from '@/components/screens/recruiting/TalentPoolScreen'
import { WebsiteSettingsScreen } from '@/components/screens/recruiting/WebsiteSettingsScreen'
import type { RouteDefinition } from '@/navigation/types'

export type RecruitingParams = {
  TalentPool: { tab?: TalentTab } | undefined
  Share: undefined
  WebsiteSettings: undefined
}

export const recruitingRoutes: RouteDefinition[] = [
  { name: 'TalentPool', path: 'talent', component: TalentPoolScreen },
  { name: 'Share', path: 'share', component: ShareLinksScreen },
  { name: 'WebsiteSettings', path: 'share/website', component: WebsiteSettingsScreen },
]
