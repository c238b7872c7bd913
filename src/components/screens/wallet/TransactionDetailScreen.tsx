import { useTranslation } from 'react-i18next'
import { QueryContent } from '@/components/features/common/QueryContent'
import { PrivacyButton } from '@/components/features/wallet/PrivacyButton'
import { TopUpAction } from '@/components/features/wallet/TopUpAction'
import { TopUpStatus } from '@/components/features/wallet/TopUpStatus'
import { TransactionCause } from '@/components/features/wallet/TransactionCause'
import { TransactionReceipt } from '@/components/features/wallet/TransactionReceipt'
import { CardSkeleton } from '@/components/primitives/Skeleton'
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
      <QueryContent query={query} skeleton={<CardSkeleton lineCount={4} />}>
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
