import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { WithdrawalWithNet } from '@/api/withdrawals'
import { RowAvatar } from '@/components/features/creators/RowAvatar'
import { Card } from '@/components/primitives/Card'
import { CheckMark } from '@/components/primitives/CheckMark'
import { Pressable } from '@/components/primitives/Pressable'
import { Text } from '@/components/primitives/Text'
import { formatRelativeTime } from '@/lib/dates'
import { formatRupiah } from '@/lib/format'
import { describeRecipient, exceedsAvailableNet } from '@/lib/withdrawals'
import { describeAvailableNet } from './describe-available-net'

type Props = {
  withdrawal: WithdrawalWithNet
  onPress: () => void
  /** Makes the card a checkbox. */
  selection?: { isSelected: boolean; isDisabled: boolean }
  actions?: ReactNode
}

export function PendingWithdrawalCard({ withdrawal, onPress, selection, actions }: Props) {
  const amount = formatRupiah(withdrawal.amountIdr)
  const age = formatRelativeTime(withdrawal.requestedAt)
  const availableNet = describeAvailableNet(withdrawal)
  return (
    <Card variant="flush">
      <Pressable
        role={selection ? 'checkbox' : 'button'}
        label={[describeRecipient(withdrawal), amount, age, availableNet].join(', ')}
        aria-checked={selection?.isSelected}
        disabled={selection?.isDisabled}
        onPress={onPress}
        className="gap-2 px-4 pb-3 pt-4"
      >
        <View className="flex-row items-center gap-3">
          {selection ? (
            <View
              className={`size-10 items-center justify-center ${selection.isDisabled ? 'opacity-40' : ''}`}
            >
              <CheckMark isChecked={selection.isSelected} />
            </View>
          ) : (
            <RowAvatar name={withdrawal.displayName} />
          )}
          <View className="flex-1">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="bodyStrong" numberOfLines={2} className="shrink">
                {withdrawal.displayName}
              </Text>
              <Text variant="subtitle">{amount}</Text>
            </View>
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="footnote" color="textSecondary" numberOfLines={2} className="shrink">
                {withdrawal.bankLabel}
              </Text>
              <Text variant="footnote" color="textSecondary">
                {age}
              </Text>
            </View>
          </View>
        </View>
        <Text
          variant="footnote"
          color={exceedsAvailableNet(withdrawal) ? 'accent' : 'textSecondary'}
        >
          {availableNet}
        </Text>
      </Pressable>
      {actions ? <View className="px-4 pb-4">{actions}</View> : null}
    </Card>
  )
}
