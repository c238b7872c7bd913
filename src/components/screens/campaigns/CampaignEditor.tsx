import { useTranslation } from 'react-i18next'
import type { Campaign } from '@/api/campaigns'
import { useCampaignForm } from '@/components/features/campaigns/campaign-form'
import { CampaignFields } from '@/components/features/campaigns/CampaignFields'
import { CostBreakdown } from '@/components/features/campaigns/CostBreakdown'
import { DeleteDraftButton } from '@/components/features/campaigns/DeleteDraftButton'
import { PublishActions } from '@/components/features/campaigns/PublishActions'
import { DiscardGuard } from '@/components/features/common/DiscardGuard'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useDraftWrites } from '@/hooks/campaigns'
import { showToast } from '@/lib/toast'
import { navigateTo, replaceWith } from '@/navigation/navigate'

type Props = { draft?: Campaign }

export function CampaignEditor({ draft }: Props) {
  const { t } = useTranslation()
  const { control, handleSubmit, getValues, reset } = useCampaignForm(draft)
  const { draftId, submit, pendingAction } = useDraftWrites(draft?.id, {
    onSaved(isFinal) {
      reset(getValues())
      if (!isFinal) return
      showToast({ tone: 'success', message: t('campaigns.form.draftSaved') })
      replaceWith('Campaigns', { status: 'draft' })
    },
    onPublished({ id, status }) {
      // Going back from the campaign then shows the tab that lists it.
      replaceWith('Campaigns', { status })
      navigateTo('CampaignDetail', { id })
    },
  })

  function publishForm(quotedTotalIdr: number | undefined): void {
    void handleSubmit((terms) => {
      if (quotedTotalIdr !== undefined) submit({ terms, quotedTotalIdr })
    })()
  }

  return (
    <ScrollingScreen
      title={t(draftId ? 'campaigns.form.editDraft' : 'campaigns.newCampaign')}
      actions={draftId ? <DeleteDraftButton draftId={draftId} /> : null}
      footer={
        <PublishActions
          control={control}
          pendingAction={pendingAction}
          onSave={handleSubmit((terms) => submit({ terms }))}
          onPublish={publishForm}
        />
      }
    >
      <CampaignFields control={control} />
      <CostBreakdown control={control} />
      <DiscardGuard control={control} />
    </ScrollingScreen>
  )
}
