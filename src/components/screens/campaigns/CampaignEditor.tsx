import { useTranslation } from 'react-i18next'
import type { Campaign } from '@/api/campaigns'
import { useCampaignForm, useFormQuote } from '@/components/features/campaigns/campaign-form'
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
  const quote = useFormQuote(control)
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

  return (
    <ScrollingScreen
      title={t(draftId ? 'campaigns.form.editDraft' : 'campaigns.newCampaign')}
      actions={draftId ? <DeleteDraftButton draftId={draftId} /> : null}
      footer={
        <PublishActions
          quote={quote}
          pendingAction={pendingAction}
          onSave={handleSubmit((terms) => submit({ terms }))}
          onPublish={handleSubmit((terms) => {
            if (quote.current) submit({ terms, quotedTotalIdr: quote.current.totalIdr })
          })}
        />
      }
    >
      <CampaignFields control={control} />
      <CostBreakdown quote={quote} />
      <DiscardGuard control={control} />
    </ScrollingScreen>
  )
}
