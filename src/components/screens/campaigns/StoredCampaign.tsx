import type { ReactNode } from 'react'
import { PendingScreen } from '@/components/sections/PendingScreen'
import { useCampaign } from '@/hooks/campaigns'
import { CampaignEditor } from './CampaignEditor'
import { CampaignReview } from './CampaignReview'

type Props = { id: string; loadingTitle: string; skeleton: ReactNode }

/** Loads the campaign `id`. Its current status, not the route, selects the form or the review. */
export function StoredCampaign({ id, loadingTitle, skeleton }: Props) {
  const query = useCampaign(id)
  const campaign = query.data
  if (!campaign) return <PendingScreen title={loadingTitle} query={query} skeleton={skeleton} />
  if (campaign.status === 'draft') return <CampaignEditor key={id} draft={campaign} />
  return <CampaignReview key={`${id}:${campaign.status}`} campaign={campaign} query={query} />
}
