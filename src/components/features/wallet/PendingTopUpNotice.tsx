import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/primitives/Notice'
import { useTransactionDetail } from '@/hooks/wallet'
import { navigateTo } from '@/navigation/navigate'

type Props = { id: string }

/** Polls the top-up, so that one left unfinished resolves without being opened. */
export function PendingTopUpNotice({ id }: Props) {
  const { t } = useTranslation()
  if (useTransactionDetail(id).data?.status !== 'pending') return null
  return (
    <Notice
      tone="warning"
      icon="clock"
      message={t('wallet.topUp.pendingNotice')}
      action={{
        label: t('wallet.topUp.view'),
        onPress: () => navigateTo('TransactionDetail', { id }),
      }}
    />
  )
}
