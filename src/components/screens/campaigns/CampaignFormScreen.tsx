import { useTranslation } from 'react-i18next'
import { CardSkeleton } from '@/components/primitives/Skeleton'
import { PendingScreen } from '@/components/sections/PendingScreen'
import { useCampaign } from '@/hooks/campaigns'
import type { ScreenProps } from '@/navigation/types'
import { CampaignEditor } from './CampaignEditor'

function StoredDraftEditor({ id }: { id: string }) {
  const { t } = useTranslation()
  const draft = useCampaign(id)
  // The form copies its values once, so it waits for a refetch of an outdated cached draft.
  if (draft.data && (draft.isFetchedAfterMount || !draft.isFetching))
    return <CampaignEditor draft={draft.data} />
  return (
    <PendingScreen
      title={t('campaigns.form.editDraft')}
      query={{ ...draft, data: undefined }}
      skeleton={<CardSkeleton lineCount={6} />}
    />
  )
}

export function CampaignFormScreen({ route }: ScreenProps<'CampaignForm'>) {
  const id = route.params?.id
  return id ? <StoredDraftEditor key={id} id={id} /> : <CampaignEditor />
}
