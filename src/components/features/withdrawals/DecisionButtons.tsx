import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { WithdrawalWithNet } from '@/api/withdrawals'
import { WriteButton } from '@/components/features/common/WriteButton'
import { exceedsAvailableNet } from '@/lib/withdrawals'

type Props = {
  withdrawal: WithdrawalWithNet
  placement: 'card' | 'footer'
  exceedsBalance?: boolean
  onApprove: () => void
  onReject: () => void
}

export function DecisionButtons({
  withdrawal,
  placement,
  exceedsBalance,
  onApprove,
  onReject,
}: Props) {
  const { t } = useTranslation()
  const { displayName, amountIdr } = withdrawal
  const size = placement === 'footer' ? 'large' : 'medium'
  return (
    <View className="flex-row gap-2">
      <WriteButton
        label={t('withdrawals.reject')}
        accessibilityLabel={t('withdrawals.rejectFor', { displayName, amountIdr })}
        size={size}
        onPress={onReject}
        className="flex-1"
      />
      <WriteButton
        label={t('withdrawals.approve')}
        accessibilityLabel={t('withdrawals.approveFor', { displayName, amountIdr })}
        variant={placement === 'footer' ? 'accent' : 'solid'}
        size={size}
        isDisabled={exceedsAvailableNet(withdrawal) || exceedsBalance}
        onPress={onApprove}
        className="flex-1"
      />
    </View>
  )
}
