import type { RouteDefinition } from '@/navigation/types'

export type CampaignsParams = {
  Campaigns: undefined
  CampaignDetail: { id: string }
}

export const campaignsRoutes: RouteDefinition[] = []
