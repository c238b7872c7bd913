import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { WithdrawalWithNet } from '@/api/withdrawals'
import { Avatar } from '@/components/primitives/Avatar'
import { Card } from '@/components/primitives/Card'
import { Figure } from '@/components/primitives/Figure'
import { ListRow } from '@/components/primitives/ListRow'
import { RowGroup } from '@/components/primitives/RowGroup'
import { Text } from '@/components/primitives/Text'
import { ValueRow } from '@/components/primitives/ValueRow'
import { formatRupiah } from '@/lib/format'
import { navigateTo } from '@/navigation/navigate'
import { WithdrawalStatusBadge } from './WithdrawalStatusBadge'

type Props = { withdrawal: WithdrawalWithNet }

/** The amount, the recipient, and what the creator has available. */
export function WithdrawalSummary({ withdrawal }: Props) {
  const { t } = useTranslation()
  const { amountIdr, availableNetIdr, bonusMonth, displayName, status } = withdrawal
  const remainingIdr = availableNetIdr - amountIdr
  return (
    <>
      <Card variant="inverse">
        <View className="mb-1 flex-row items-center justify-between gap-3">
          <Text variant="overline" color="inverseTextSecondary" className="shrink">
            {bonusMonth
              ? t('withdrawals.bonusOf', { month: bonusMonth })
              : t('withdrawals.detail.amount')}
          </Text>
          <WithdrawalStatusBadge status={status} />
        </View>
        <Figure value={formatRupiah(amountIdr)} color="inverseText" />
        <Text color="inverseTextSecondary">
          {t('withdrawals.detail.destination', {
            bankLabel: withdrawal.bankLabel ?? t('withdrawals.platformAccount'),
          })}
        </Text>
      </Card>
      <RowGroup>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          description={`@${withdrawal.handle}`}
          onPress={() => navigateTo('CreatorProfile', { id: withdrawal.creatorId })}
        />
        <View className="py-3">
          <ValueRow
            label={t('withdrawals.detail.availableNet')}
            value={formatRupiah(availableNetIdr)}
            color={availableNetIdr < 0 ? 'accent' : undefined}
          />
          {status === 'pending' && (
            <>
              <ValueRow
                label={t('withdrawals.detail.thisRequest')}
                value={formatRupiah(-amountIdr)}
              />
              <ValueRow
                label={t('withdrawals.detail.remaining')}
                value={formatRupiah(remainingIdr)}
                color={remainingIdr < 0 ? 'accent' : undefined}
                isTotal
              />
            </>
          )}
        </View>
      </RowGroup>
    </>
  )
}
