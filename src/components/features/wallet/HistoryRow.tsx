import { useTranslation } from 'react-i18next'
import type { Transaction } from '@/api/wallet'
import { Avatar } from '@/components/primitives/Avatar'
import { Badge } from '@/components/primitives/Badge'
import { ListRow } from '@/components/primitives/ListRow'
import { usePrivateAmounts } from '@/hooks/usePrivateAmounts'
import { formatTime } from '@/lib/dates'
import { navigateTo } from '@/navigation/navigate'
import { getTransactionAppearance } from './transaction-appearance'

type Props = { transaction: Transaction }

export function HistoryRow({ transaction }: Props) {
  const { t } = useTranslation()
  const formatAmount = usePrivateAmounts()
  const { id, type, status, amountIdr, label, createdAt } = transaction
  const { icon, tone, amountColor, format } = getTransactionAppearance(transaction)
  const title = t(`wallet.types.${type}`)
  const time = formatTime(createdAt)
  const value = formatAmount(amountIdr, format)
  const statusLabel = status === 'success' ? undefined : t(`wallet.statuses.${status}`)
  return (
    <ListRow
      leading={<Avatar icon={icon} tone={tone} />}
      title={title}
      description={label || time}
      value={value}
      valueColor={amountColor}
      valueCaption={label ? time : undefined}
      trailing={statusLabel ? <Badge label={statusLabel} tone={tone} /> : undefined}
      accessibilityLabel={[title, label, time, value, statusLabel].filter(Boolean).join(', ')}
      onPress={() => navigateTo('TransactionDetail', { id })}
    />
  )
}
