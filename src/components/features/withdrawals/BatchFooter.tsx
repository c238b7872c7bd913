import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Button } from '@/components/primitives/Button'
import { Text } from '@/components/primitives/Text'
import { useBackButton } from '@/hooks/useBackButton'
import { formatRupiah } from '@/lib/format'
import { sumWithdrawals } from '@/lib/withdrawals'
import { MAX_BATCH_SIZE, type BatchSelection } from './useBatchSelection'

function BackButtonHandler({ onPress }: { onPress: () => void }) {
  useBackButton(onPress)
  return null
}

type Props = { selection: BatchSelection; isApproving: boolean; onApprove: () => void }

export function BatchFooter({ selection, isApproving, onApprove }: Props) {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const count = selection.selected.length
  return (
    <>
      {isFocused && !isApproving && <BackButtonHandler onPress={selection.stopSelecting} />}
      <View className="-my-2 flex-row items-center justify-between gap-3">
        <Button
          label={t(selection.isAllSelected ? 'common.clear' : 'withdrawals.batch.selectAll')}
          variant="link"
          onPress={selection.toggleAll}
        />
        {count > 0 ? (
          <Text variant="total">{formatRupiah(sumWithdrawals(selection.selected))}</Text>
        ) : (
          <Text color="textSecondary" className="shrink">
            {t('withdrawals.batch.hint')}
          </Text>
        )}
      </View>
      {count === MAX_BATCH_SIZE && (
        <Text variant="footnote" color="textSecondary">
          {t('withdrawals.batch.limit', { maxCount: MAX_BATCH_SIZE })}
        </Text>
      )}
      <WriteButton
        label={count > 0 ? t('withdrawals.batch.title', { count }) : t('withdrawals.approve')}
        variant="accent"
        size="large"
        isDisabled={count === 0}
        isLoading={isApproving}
        onPress={onApprove}
      />
    </>
  )
}
