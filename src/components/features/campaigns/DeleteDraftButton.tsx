import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { WriteSheet } from '@/components/features/common/WriteSheet'
import { IconButton } from '@/components/primitives/IconButton'
import { useDeleteDraft } from '@/hooks/campaigns'
import { replaceWith } from '@/navigation/navigate'
import { useIsOffline } from '@/stores/connectivity'

type Props = { draftId: string }

export function DeleteDraftButton({ draftId }: Props) {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const [isConfirming, setIsConfirming] = useState(false)
  const deleteDraft = useDeleteDraft(() => {
    setIsConfirming(false)
    replaceWith('Campaigns', { status: 'draft' })
  })
  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('campaigns.form.deleteDraft')}
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <WriteSheet
        title={t('campaigns.form.deleteTitle')}
        description={t('campaigns.form.deleteDescription')}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        write={deleteDraft}
        submitLabel={t('campaigns.form.delete')}
        onSubmit={() => deleteDraft.submit(draftId)}
      />
    </>
  )
}
