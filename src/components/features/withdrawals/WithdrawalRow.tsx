import { useTranslation } from 'react-i18next'
import type { Withdrawal } from '@/api/withdrawals'
import { RowAvatar } from '@/components/features/creators/RowAvatar'
import { ListRow } from '@/components/primitives/ListRow'
import { formatDateTime } from '@/lib/dates'
import { formatRupiah } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'
import { WithdrawalStatusBadge } from './WithdrawalStatusBadge'

type Props = {
  withdrawal: Withdrawal
  /** A list of one creator's withdrawals titles its rows by date. */
  titleBy: 'creator' | 'date'
}

export function WithdrawalRow({ withdrawal, titleBy }: Props) {
  const { t } = useTranslation()
  const { id, displayName, status, bonusMonth, reason, bankLabel } = withdrawal
  const title = titleBy === 'creator' ? displayName : formatDateTime(withdrawal.requestedAt)
  const origin = bonusMonth ? t('withdrawals.bonusOf', { month: bonusMonth }) : bankLabel
  const description = reason ?? origin ?? undefined
  const amount = formatRupiah(withdrawal.amountIdr)
  return (
    <ListRow
      leading={titleBy === 'creator' && <RowAvatar name={displayName} />}
      title={title}
      description={description}
      value={amount}
      trailing={<WithdrawalStatusBadge status={status} />}
      accessibilityLabel={[title, amount, t(`withdrawals.status.${status}`), description]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigateTo('WithdrawalDetail', { id })}
    />
  )
}
