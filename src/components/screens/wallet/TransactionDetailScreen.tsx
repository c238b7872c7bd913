import { useTranslation } from 'react-i18next'
import { PrivacyButton } from '@/components/features/common/PrivacyButton'
import { QueryContent } from '@/components/features/common/QueryContent'
import { TopUpAction } from '@/components/features/wallet/TopUpAction'
import { TopUpStatus } from '@/components/features/wallet/TopUpStatus'
import { TransactionCause } from '@/components/features/wallet/TransactionCause'
import {
  TransactionReceipt,
  TransactionReceiptSkeleton,
} from '@/components/features/wallet/TransactionReceipt'
import { ScrollingScreen } from '@/components/sections/ScrollingScreen'
import { useTransactionDetail } from '@/hooks/wallet'
import type { ScreenProps } from '@/navigation/types'

export function TransactionDetailScreen({ route, navigation }: ScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation()
  const query = useTransactionDetail(route.params.id)
  return (
    <ScrollingScreen
      title={t('wallet.detail.title')}
      query={query}
      actions={<PrivacyButton />}
      footer={
        query.data?.topup && <TopUpAction transaction={query.data} onDone={navigation.goBack} />
      }
    >
      <QueryContent query={query} skeleton={<TransactionReceiptSkeleton />}>
        {(transaction) => (
          <>
            <TransactionReceipt transaction={transaction} />
            {transaction.topup ? (
              <TopUpStatus
                key={transaction.id}
                status={transaction.status}
                topUp={transaction.topup}
              />
            ) : (
              <TransactionCause transaction={transaction} />
            )}
          </>
        )}
      </QueryContent>
    </ScrollingScreen>
  )
}
