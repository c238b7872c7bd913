import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Notice } from '@/components/primitives/Notice'
import type { LiveQuote } from '@/hooks/campaigns'
import { navigateTo } from '@/navigation/navigate'

type Props = {
  quote: LiveQuote
  pendingAction: 'save' | 'publish' | undefined
  onSave: () => void
  onPublish: () => void
}

export function PublishActions({ quote, pendingAction, onSave, onPublish }: Props) {
  const { t } = useTranslation()
  const shortfallIdr = quote.hasBudget ? (quote.query.data?.shortfallIdr ?? 0) : 0
  // Without a budget, Publish stays enabled so that a tap marks the missing fields.
  const isBlocked = quote.hasBudget && (!quote.current || shortfallIdr > 0)
  return (
    <>
      {shortfallIdr > 0 && (
        <Notice
          tone="accent"
          message={t('errors.insufficient_balance', { shortfallIdr })}
          action={{
            label: t('common.topUp'),
            onPress: () => navigateTo('TopUp', { amountIdr: shortfallIdr }),
          }}
        />
      )}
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
          onPress={onPublish}
          className="flex-1"
        />
      </View>
    </>
  )
}
