import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { ApiError, describeError } from '@/api/errors'
import { PurchaseWarning } from '@/components/features/wallet/PurchaseWarning'
import { Button } from '@/components/primitives/Button'
import { Figure } from '@/components/primitives/Figure'
import { IconButton } from '@/components/primitives/IconButton'
import { SheetPanel } from '@/components/primitives/SheetPanel'
import { Spinner } from '@/components/primitives/Spinner'
import { Text } from '@/components/primitives/Text'
import { useAnnouncement } from '@/components/primitives/useAnnouncement'
import { useBackButton } from '@/hooks/useBackButton'
import { usePinAuthorisation } from '@/hooks/usePinAuthorisation'
import { formatRupiah } from '@/lib/format'
import type { PinPrompt, PinSummary } from '@/stores/pin-prompt'
import { PinPad } from './PinPad'

function ActionSummary({ title, amountIdr, description }: PinSummary) {
  const { t } = useTranslation()
  const amount = amountIdr === undefined ? undefined : formatRupiah(amountIdr)
  useAnnouncement([title, amount, t('pin.enter')].filter(Boolean).join(', '))
  return (
    <View className="items-center gap-0.5">
      <Text role="heading" variant={amount ? 'overline' : 'title'} className="px-8 text-center">
        {title}
      </Text>
      {amount ? <Figure value={amount} /> : null}
      {description ? (
        <Text color="textSecondary" numberOfLines={3} className="text-center">
          {description}
        </Text>
      ) : null}
    </View>
  )
}

function UnknownOutcome({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  useAnnouncement(t('pin.outcome.unknownTitle'))
  return (
    <View role="alert" className="gap-2 pt-4">
      <Spinner size="large" />
      <Text variant="subtitle" className="mt-2 text-center">
        {t('pin.outcome.unknownTitle')}
      </Text>
      <Text color="textSecondary" className="text-center">
        {t('pin.outcome.unknownDescription')}
      </Text>
      <Button label={t('pin.outcome.checkLater')} size="large" onPress={onClose} className="mt-4" />
    </View>
  )
}

type Props = { prompt: PinPrompt }

export function PinSheet({ prompt }: Props) {
  const { t } = useTranslation()
  const { state, submitPin } = usePinAuthorisation(prompt)
  const { summary } = prompt
  const isSending = state.phase === 'sending'
  // The pad shows a lock as a countdown, which ends by itself.
  const error =
    state.phase === 'entering' && state.error?.code !== 'pin_locked' ? state.error : undefined

  function cancelPrompt(): void {
    if (!isSending) prompt.reject(new ApiError(0, 'cancelled'))
  }
  useBackButton(cancelPrompt)

  return (
    <View className="absolute inset-0">
      <SheetPanel label={t('pin.enter')} onClose={cancelPrompt}>
        <ScrollView bounces={false} contentContainerClassName="gap-4 px-4 pt-7">
          <ActionSummary {...summary} />
          {summary.isPurchase && summary.amountIdr !== undefined && (
            <PurchaseWarning amountIdr={summary.amountIdr} />
          )}
          {state.phase === 'unknown' ? (
            <UnknownOutcome onClose={cancelPrompt} />
          ) : (
            <PinPad
              onComplete={submitPin}
              isBusy={isSending}
              errorMessage={error && describeError(error)}
            />
          )}
        </ScrollView>
        <IconButton
          icon="x"
          label={t('common.cancel')}
          onPress={cancelPrompt}
          isDisabled={isSending}
          className="absolute right-1 top-1"
        />
      </SheetPanel>
    </View>
  )
}
