import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { QuoteNotice } from '@/components/features/common/QuoteNotice'
import { WriteButton } from '@/components/features/common/WriteButton'
import { useFormQuote, type CampaignControl } from './campaign-form'

type Props = {
  control: CampaignControl
  pendingAction: 'save' | 'publish' | undefined
  onSave: () => void
  /** `quotedTotalIdr` is undefined if the reward or the quota is invalid. */
  onPublish: (quotedTotalIdr: number | undefined) => void
}

export function PublishActions({ control, pendingAction, onSave, onPublish }: Props) {
  const { t } = useTranslation()
  const quote = useFormQuote(control)
  // Without a budget, Publish stays enabled so that a tap marks the missing fields.
  const isBlocked = quote.hasBudget && (!quote.current || quote.current.shortfallIdr > 0)
  return (
    <>
      {quote.hasBudget && <QuoteNotice query={quote.query} />}
      <View className="flex-row gap-2">
        <WriteButton
          label={t('campaigns.form.saveDraft')}
          size="large"
          isLoading={pendingAction === 'save'}
          isDisabled={pendingAction === 'publish'}
          onPress={onSave}
          className="flex-1"
        />
        <WriteButton
          label={t('campaigns.form.publish')}
          variant="accent"
          size="large"
          isLoading={pendingAction === 'publish'}
          isDisabled={isBlocked || pendingAction === 'save'}
          onPress={() => onPublish(quote.current?.totalIdr)}
          className="flex-1"
        />
      </View>
    </>
  )
}
