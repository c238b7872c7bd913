import { useTranslation } from 'react-i18next'
import type { TransactionDetail } from '@/api/wallet'
import { WriteButton } from '@/components/features/common/WriteButton'
import { Button } from '@/components/primitives/Button'
import { useBrowser } from '@/hooks/useBrowser'
import { replaceWith } from '@/navigation/navigate'

type Props = { transaction: TransactionDetail; onDone: () => void }

/** The next step for a top-up. After a mismatch the owner has paid, so it offers no new payment. */
export function TopUpAction({ transaction: { status, amountIdr, topup }, onDone }: Props) {
  const { t } = useTranslation()
  const { openCheckout } = useBrowser()
  const checkoutUrl = topup?.checkoutUrl
  if (status === 'pending' && checkoutUrl) {
    return (
      <WriteButton
        label={t('wallet.topUp.continue')}
        icon="external-link"
        variant="accent"
        size="large"
        onPress={() => openCheckout(checkoutUrl)}
      />
    )
  }
  if (status === 'failed' && topup?.failureReason !== 'amount_mismatch') {
    return (
      <WriteButton
        label={t('wallet.topUp.again')}
        variant="accent"
        size="large"
        onPress={() => replaceWith('TopUp', { amountIdr })}
      />
    )
  }
  return <Button label={t('common.done')} variant="solid" size="large" onPress={onDone} />
}
