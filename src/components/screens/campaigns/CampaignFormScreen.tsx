import { useTranslation } from 'react-i18next'
import { FormSkeleton } from '@/components/features/common/FormSkeleton'
import type { ScreenProps } from '@/navigation/types'
import { CampaignEditor } from './CampaignEditor'
import { StoredCampaign } from './StoredCampaign'

export function CampaignFormScreen({ route }: ScreenProps<'CampaignForm'>) {
  const { t } = useTranslation()
  const id = route.params?.id
  if (!id) return <CampaignEditor />
  return (
    <StoredCampaign
      id={id}
      loadingTitle={t('campaigns.form.editDraft')}
      skeleton={<FormSkeleton fieldCount={5} />}
    />
  )
}
