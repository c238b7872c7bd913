import type { Campaign } from '@/api/campaigns'
import { CampaignDetailScreen } from '@/components/screens/campaigns/CampaignDetailScreen'
import { CampaignFormScreen } from '@/components/screens/campaigns/CampaignFormScreen'
import { CampaignsScreen } from '@/components/screens/campaigns/CampaignsScreen'
import type { RouteDefinition } from '@/navigation/types'

export type CampaignsParams = {
  Campaigns: { status?: Campaign['status'] } | undefined
  CampaignDetail: { id: string }
  CampaignForm: { id?: string } | undefined
}

export const campaignsRoutes: RouteDefinition[] = [
  { name: 'Campaigns', path: 'campaigns', component: CampaignsScreen },
  { name: 'CampaignDetail', path: 'campaigns/:id', component: CampaignDetailScreen },
  { name: 'CampaignForm', path: 'campaign-form/:id?', component: CampaignFormScreen },
]
