import { useTranslation } from 'react-i18next'
import { CampaignCard, CampaignCardsSkeleton } from '@/components/features/campaigns/CampaignCard'
import { WriteButton } from '@/components/features/common/WriteButton'
import { EmptyState } from '@/components/primitives/EmptyState'
import { Tabs } from '@/components/primitives/Tabs'
import { PagedList } from '@/components/sections/PagedList'
import { ScreenFrame } from '@/components/sections/ScreenFrame'
import { useCampaigns } from '@/hooks/campaigns'
import { navigateTo } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'

const STATUSES = ['published', 'draft', 'closed'] as const

export function CampaignsScreen({ route, navigation }: ScreenProps<'Campaigns'>) {
  const { t } = useTranslation()
  const status = STATUSES.find((status) => status === route.params?.status) ?? 'published'
  const campaigns = useCampaigns(status)
  return (
    <ScreenFrame
      title={t('common.menu.Campaigns')}
      query={campaigns}
      footer={
        <WriteButton
          label={t('campaigns.newCampaign')}
          icon="plus"
          variant="accent"
          size="large"
          onPress={() => navigateTo('CampaignForm')}
        />
      }
    >
      <PagedList
        query={campaigns}
        layout="cards"
        getKey={(campaign) => campaign.id}
        renderItem={(campaign) => <CampaignCard campaign={campaign} />}
        header={
          <Tabs
            options={STATUSES.map((value) => ({ value, label: t(`campaigns.list.${value}.name`) }))}
            value={status}
            onChange={(status) => navigation.setParams({ status })}
          />
        }
        skeleton={<CampaignCardsSkeleton />}
        empty={
          <EmptyState
            icon="film"
            title={t(`campaigns.list.${status}.emptyTitle`)}
            description={t(`campaigns.list.${status}.emptyDescription`)}
          />
        }
      />
    </ScreenFrame>
  )
}
