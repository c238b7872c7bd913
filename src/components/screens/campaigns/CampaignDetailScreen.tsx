import { useTranslation } from 'react-i18next'
import { SubmissionCardsSkeleton } from '@/components/features/campaigns/SubmissionCard'
import { CardSkeleton, Skeleton } from '@/components/primitives/Skeleton'
import type { ScreenProps } from '@/navigation/types'
import { StoredCampaign } from './StoredCampaign'

export function CampaignDetailScreen({ route }: ScreenProps<'CampaignDetail'>) {
  const { t } = useTranslation()
  return (
    <StoredCampaign
      id={route.params.id}
      loadingTitle={t('campaigns.detail.title')}
      skeleton={
        <>
          <CardSkeleton lineCount={2} />
          <Skeleton className="h-11" />
          <Skeleton className="my-3 h-5 w-3/4" />
          <SubmissionCardsSkeleton />
        </>
      }
    />
  )
}
