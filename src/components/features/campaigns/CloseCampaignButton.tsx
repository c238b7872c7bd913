import { useTranslation } from 'react-i18next'
import type { Campaign } from '@/api/campaigns'
import { WriteButton } from '@/components/features/common/WriteButton'
import { useCloseCampaign } from '@/hooks/campaigns'

type Props = { campaign: Campaign }

export function CloseCampaignButton({ campaign }: Props) {
  const { t } = useTranslation()
  const closeCampaign = useCloseCampaign()
  return (
    <WriteButton
      label={t('campaigns.detail.close')}
      size="large"
      isLoading={closeCampaign.isPending}
      onPress={() => closeCampaign.submit(campaign)}
    />
  )
}
