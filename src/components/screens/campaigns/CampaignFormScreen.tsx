import { useTranslation } from 'react-i18next'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { PendingScreen } from '@/components/sections/PendingScreen'
import { useCampaign } from '@/hooks/campaigns'
import type { ScreenProps } from '@/navigation/types'
import { CampaignEditor } from './CampaignEditor'

function StoredDraftEditor({ id }: { id: string }) {
  const { t } = useTranslation()
  const draft = useCampaign(id)
  if (draft.data) return <CampaignEditor draft={draft.data} />
  return (
    <PendingScreen
      title={t('campaigns.form.editDraft')}
      query={draft}
      skeleton={<CardSkeleton lineCount={6} />}
    />
  )
}

export function CampaignFormScreen({ route }: ScreenProps<'CampaignForm'>) {
  const id = route.params?.id
  return id ? <StoredDraftEditor key={id} id={id} /> : <CampaignEditor />
}
