import { useTranslation } from 'react-i18next'
import { CardSkeleton, RowsSkeleton } from '@/components/primitives/Skeleton'
import { PendingScreen } from '@/components/sections/PendingScreen'
import { useCampaign } from '@/hooks/campaigns'
import type { ScreenProps } from '@/navigation/types'
import { CampaignEditor } from './CampaignEditor'
import { CampaignReview } from './CampaignReview'

export function CampaignDetailScreen({ route }: ScreenProps<'CampaignDetail'>) {
  const { t } = useTranslation()
  const query = useCampaign(route.params.id)
  const campaign = query.data
  if (campaign?.status === 'draft') return <CampaignEditor key={campaign.id} draft={campaign} />
  if (campaign) {
    return (
      <CampaignReview key={`${campaign.id}:${campaign.status}`} campaign={campaign} query={query} />
    )
  }
  return (
    <PendingScreen
      title={t('campaigns.detail.title')}
      query={query}
      skeleton={
        <>
          <CardSkeleton lineCount={2} />
          <RowsSkeleton rowCount={3} />
        </>
      }
    />
  )
}
