import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Transaction } from '@/api/wallet'
import { Avatar } from '@/components/primitives/Avatar'
import { Badge } from '@/components/primitives/Badge'
import { Card } from '@/components/primitives/Card'
import { Divider } from '@/components/primitives/Divider'
import { Figure } from '@/components/primitives/Figure'
import { Skeleton } from '@/components/primitives/Skeleton'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'
import { formatDateTime } from '@/lib/dates'
import { getTransactionAppearance, STATUS_TONES } from './transaction-appearance'

type Props = { transaction: Transaction }

export function TransactionReceipt({ transaction }: Props) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  const { type, status, amountIdr, label, createdAt, refId } = transaction
  const { icon, tone, amountColor, format } = getTransactionAppearance(transaction)
  return (
    <Card>
      <View className="items-center gap-1 py-2">
        <Avatar icon={icon} tone={tone} size="large" />
        <Text variant="overline" className="mt-2 text-center">
          {t(`wallet.types.${type}`)}
        </Text>
        <Figure value={formatAmount(amountIdr, format)} color={amountColor} />
        <Badge label={t(`wallet.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <Divider className="my-3" />
      {label ? <ValueRow label={t('wallet.detail.label')} value={label} /> : null}
      <ValueRow label={t('wallet.detail.time')} value={formatDateTime(createdAt)} />
      <Text color="textSecondary" className="pt-1">
        {t('wallet.detail.reference')}
      </Text>
      <Text variant="numeric" selectable>
        {refId}
      </Text>
    </Card>
  )
}

export function TransactionReceiptSkeleton() {
  return (
    <Card className="gap-3">
      <View className="items-center gap-3 py-2">
        <View className="size-14 rounded-full bg-surfaceMuted" />
        <Skeleton className="h-3 w-1/4" />
        <Skeleton className="h-8 w-2/3" />
        <Skeleton className="h-4 w-1/4" />
      </View>
      <Divider />
      <Skeleton className="h-4" />
      <Skeleton className="h-4" />
      <Skeleton className="h-4 w-3/4" />
    </Card>
  )
}
