import { useTranslation } from 'react-i18next'
import type { WalletSummary } from '@/api/wallet'
import { BalanceCard } from '@/components/features/common/BalanceCard'
import { WriteButton } from '@/components/features/common/WriteButton'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'
import { navigateTo } from '@/navigation/navigate'

type Props = { summary: WalletSummary }

export function WalletBalance({ summary }: Props) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  return (
    <BalanceCard
      balanceIdr={summary.balanceIdr}
      caption={t('wallet.owed', { amount: formatAmount(summary.owedIdr) })}
      actions={
        <WriteButton
          label={t('common.topUp')}
          icon="plus"
          variant="solidOnInverse"
          onPress={() => navigateTo('TopUp')}
          className="flex-1"
        />
      }
    />
  )
}
